import { Confirmation } from '@/components/ui';
import { useUnmatchMutation } from '@/store/matches/api';
import { getErrorMessage } from '@/utils/failure';
import { isolateBidiText } from '@/utils/text';

interface UnmatchConfirmationProps {
  matchId: string;
  displayName: string;
  onUnmatched: () => void;
  onCancel: () => void;
}

/** Content for a `Sheet`. */
export function UnmatchConfirmation({
  matchId,
  displayName,
  onUnmatched,
  onCancel,
}: UnmatchConfirmationProps) {
  const [unmatch, { isLoading, error }] = useUnmatchMutation();

  async function confirmUnmatch() {
    const result = await unmatch({ params: { id: matchId } });
    if (!result.error) onUnmatched();
  }

  return (
    <Confirmation
      danger
      icon="heart-dislike"
      title={`Unmatch ${isolateBidiText(displayName)}?`}
      message="Your chat disappears for both of you, and you can’t match again."
      confirmLabel="Unmatch"
      busy={isLoading}
      error={getErrorMessage(error)}
      onConfirm={() => void confirmUnmatch()}
      onCancel={onCancel}
    />
  );
}
