import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import { selectIsOnline } from '@/store/connection/slice';
import type { AppDispatch, RootState, ThunkExtra } from '@/store/types';
import { getBackoffMs } from '@/utils/backoff';
import { isTransient, toFailure } from '@/utils/failure';

const MAX_RETRY_COUNT = 3;

/** Its `signal` aborts, and `pause`, `delay` and `condition` reject, when the upload is cancelled. */
export type UploadContext = ListenerEffectAPI<RootState, AppDispatch, ThunkExtra>;

/** `message` is shown to the member. */
export class InvalidFileError extends Error {
  readonly canRetry: boolean;

  constructor(message: string, { canRetry } = { canRetry: false }) {
    super(message);
    this.canRetry = canRetry;
  }
}

export async function waitForState(context: UploadContext, predicate: (state: RootState) => boolean) {
  if (!predicate(context.getState())) await context.condition((_, state) => predicate(state));
}

/** Each attempt waits until the server is reachable, so an outage does not use up the retries. */
export async function sendWithRetries<Reply>(context: UploadContext, sendRequest: () => Promise<Reply>) {
  for (let retryCount = 0; ; retryCount++) {
    await waitForState(context, selectIsOnline);
    try {
      return await context.pause(sendRequest());
    } catch (error) {
      const failure = toFailure(error);
      // The upload rate limit resets daily, so it outlasts any backoff.
      const isRetryable = isTransient(failure) && failure.code !== 'too_fast';
      if (!isRetryable || retryCount === MAX_RETRY_COUNT) throw error;
      await context.delay(getBackoffMs(retryCount + 1));
    }
  }
}
