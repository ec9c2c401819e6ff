import { CommonActions } from '@react-navigation/native';
import type { Routes } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBlockMemberMutation } from '@/store/safety/api';
import { getErrorMessage } from '@/utils/failure';

// `Report` is not listed, because it shows its confirmation after the block.
const ROUTES_CLOSED_BY_BLOCK = new Set<keyof Routes>([
  'Chat',
  'DateLogger',
  'MatchModal',
  'MutualYes',
  'ProfileDetail',
  'RateDate',
  'Safety',
]);

/** Blocks `userId`, then removes the screens that show a member from the stack, so that Back cannot return to them. */
export function useBlockMember(userId: string, onBlocked?: () => void) {
  const navigation = useAppNavigation();
  const [requestBlock, { isLoading, isSuccess, error }] = useBlockMemberMutation();

  async function blockMember() {
    const result = await requestBlock({ body: { userId } });
    if (result.error) return;
    onBlocked?.();
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => !ROUTES_CLOSED_BY_BLOCK.has(name));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  return {
    blockMember,
    isBlocking: isLoading,
    isBlocked: isSuccess,
    errorMessage: getErrorMessage(error),
  };
}

export type BlockControl = ReturnType<typeof useBlockMember>;
