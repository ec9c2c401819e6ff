import { hasPlus, type Plan } from '@second-take/contract';
import { patchMe } from '@/store/me/api';
import { toastShown } from '@/store/toast/slice';
import type { AppThunk } from '@/store/types';
import { isTransient, toFailure } from '@/utils/failure';
import { plusApi } from './api';
import { verificationDeferred, verificationEnded, verificationStarted } from './slice';

/** `pending`: the receipt is stored, and its verification will be retried. */
export type CheckoutResult =
  { status: 'subscribed' | 'pending' } | { status: 'unchanged'; tone: 'info' | 'error'; message: string };

const UNCHANGED_RESULTS = {
  cancelled: { status: 'unchanged', tone: 'info', message: 'Purchase cancelled. You haven’t been charged.' },
  refused: {
    status: 'unchanged',
    tone: 'error',
    message: 'The store declined the payment. Check your payment method and try again.',
  },
  noReceipt: { status: 'unchanged', tone: 'info', message: 'This store account has no purchase to restore.' },
  expired: {
    status: 'unchanged',
    tone: 'info',
    message: 'That subscription has ended. Choose a plan to restart it.',
  },
} satisfies Record<string, CheckoutResult>;

export const verifyReceipt =
  (receipt: string): AppThunk<Promise<CheckoutResult>> =>
  async (dispatch) => {
    dispatch(verificationStarted(receipt));
    const { data: subscription, error } = await dispatch(
      plusApi.endpoints.verifySubscription.initiate({ body: { receipt } }, { track: false }),
    );
    if (error && isTransient(toFailure(error))) {
      dispatch(verificationDeferred());
      return { status: 'pending' };
    }

    dispatch(verificationEnded());
    if (error) return { status: 'unchanged', tone: 'error', message: toFailure(error).message };
    if (!hasPlus(subscription)) return UNCHANGED_RESULTS.expired;
    dispatch(patchMe({ subscription, likesLeft: null }));
    dispatch(toastShown('Plus is on. Enjoy!', 'success'));
    return { status: 'subscribed' };
  };

/** Rejects when the store is unreachable. */
export const purchasePlan =
  (plan: Plan): AppThunk<Promise<CheckoutResult>> =>
  async (dispatch, _, { services: { billing } }) => {
    if (!billing) throw new Error('purchasePlan requires services.billing.');
    const result = await billing.purchase(plan);
    return result.outcome === 'purchased'
      ? dispatch(verifyReceipt(result.receipt))
      : UNCHANGED_RESULTS[result.outcome];
  };

/** Rejects when the store is unreachable. */
export const restorePurchase =
  (): AppThunk<Promise<CheckoutResult>> =>
  async (dispatch, _, { services: { billing } }) => {
    if (!billing) throw new Error('restorePurchase requires services.billing.');
    const receipt = await billing.restore();
    return receipt === null ? UNCHANGED_RESULTS.noReceipt : dispatch(verifyReceipt(receipt));
  };
