import { hasPlus } from '@second-take/contract';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { rewindRequested } from '@/store/deck/rewind';
import { useAppDispatch } from '@/store/hooks';

/** Returns the Rewind handler, which opens Subscription for a member without Plus. */
export function useRewind() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { subscription } = useMe();
  return () => {
    if (hasPlus(subscription)) dispatch(rewindRequested());
    else navigation.navigate('Subscription');
  };
}
