import { useAppNavigation } from '@/hooks/useAppNavigation';
import { toFailure } from '@/utils/failure';

/** Returns an error handler that opens Age Gate for `no_account`, and rethrows any other error. */
export function useNoAccountRedirect(email: string) {
  const navigation = useAppNavigation();
  return (error: unknown, code: string): void => {
    if (toFailure(error).code !== 'no_account') throw error;
    navigation.replace('AgeGate', { email, code });
  };
}
