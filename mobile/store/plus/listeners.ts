import { isAnyOf } from '@reduxjs/toolkit';
import { reconnected } from '@/store/events';
import { signedIn } from '@/store/session/slice';
import type { RegisterListeners } from '@/store/types';
import { getBackoffMs } from '@/utils/backoff';
import { selectPendingReceipt, selectVerificationFailureCount, verificationDeferred } from './slice';
import { verifyReceipt } from './thunks';

export const registerPlusListeners: RegisterListeners = (startListening) => {
  // Retries the pending receipt: with backoff after a failure, and immediately at launch or on reconnection.
  startListening({
    matcher: isAnyOf(verificationDeferred, signedIn, reconnected),
    async effect(action, listener) {
      listener.cancelActiveListeners();
      if (verificationDeferred.match(action))
        await listener.delay(getBackoffMs(selectVerificationFailureCount(listener.getState())));
      const receipt = selectPendingReceipt(listener.getState());
      if (receipt !== null) await listener.dispatch(verifyReceipt(receipt));
    },
  });
};
