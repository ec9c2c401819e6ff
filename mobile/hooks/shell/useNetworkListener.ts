import { useEffect } from 'react';
import { useServices } from '@/context/services';
import { networkChanged } from '@/store/connection/slice';
import { useAppDispatch } from '@/store/hooks';

export function useNetworkListener(): void {
  const dispatch = useAppDispatch();
  const { subscribeToNetwork } = useServices();
  useEffect(
    () => subscribeToNetwork((hasNetwork) => dispatch(networkChanged(hasNetwork))),
    [dispatch, subscribeToNetwork],
  );
}
