import type { Plan } from '@second-take/contract';
import { useState } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { STORE_UNAVAILABLE } from '@/store/plus/api';
import { selectPendingReceipt } from '@/store/plus/slice';
import { purchasePlan, restorePurchase, verifyReceipt, type CheckoutResult } from '@/store/plus/thunks';
import type { AppThunk } from '@/store/types';

type Operation = 'purchase' | 'restore' | 'retry';

/** Runs one store operation at a time, and closes the screen when it results in a subscription. */
export function useCheckout() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const pendingReceipt = useAppSelector(selectPendingReceipt);
  const [runningOperation, setRunningOperation] = useState<Operation | null>(null);
  const [notice, setNotice] = useState<{ tone: 'info' | 'error'; message: string } | null>(null);

  async function runOperation(operation: Operation, thunk: AppThunk<Promise<CheckoutResult>>) {
    setRunningOperation(operation);
    setNotice(null);
    try {
      const result = await dispatch(thunk);
      if (result.status === 'unchanged') setNotice(result);
      if (result.status === 'subscribed' && navigation.isFocused()) navigation.goBack();
    } catch {
      setNotice({ tone: 'error', message: STORE_UNAVAILABLE.message });
    }
    setRunningOperation(null);
  }

  const isFirstAttempt = runningOperation === 'purchase' || runningOperation === 'restore';
  return {
    runningOperation,
    notice,
    /** A paid receipt whose first verification did not finish. */
    deferredReceipt: isFirstAttempt ? null : pendingReceipt,
    startPurchase: (plan: Plan) => void runOperation('purchase', purchasePlan(plan)),
    startRestore: () => void runOperation('restore', restorePurchase()),
    retryVerification: (receipt: string) => void runOperation('retry', verifyReceipt(receipt)),
  };
}
