import { useUnblockMemberMutation } from '@/store/safety/api';
import { getErrorMessage } from '@/utils/failure';

export function useUnblockMember(userId: string, onUnblocked: () => void) {
  const [requestUnblock, { isLoading, error }] = useUnblockMemberMutation();

  async function unblockMember() {
    const result = await requestUnblock({ params: { userId } });
    if (!result.error) onUnblocked();
  }

  return { unblockMember, isUnblocking: isLoading, errorMessage: getErrorMessage(error) };
}
