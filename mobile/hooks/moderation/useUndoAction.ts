import { useUndoModerationActionMutation } from '@/store/moderation/api';
import { getErrorMessage } from '@/utils/failure';

export function useUndoAction(actionId: string, onUndone: () => void) {
  const [requestUndo, { isLoading, error }] = useUndoModerationActionMutation();

  async function undoAction() {
    const result = await requestUndo({ params: { id: actionId } });
    if (!result.error) onUndone();
  }

  return { undoAction, isUndoing: isLoading, errorMessage: getErrorMessage(error) };
}
