import { useState } from 'react';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { toFailure } from '@/utils/failure';

/** Like `useAsyncAction`, but returns the error message for inline display instead of showing a toast. */
export function useInlineAction(action: () => Promise<unknown>) {
  const [error, setError] = useState<string>();
  const [runAction, busy] = useAsyncAction(async () => {
    setError(undefined);
    await action().catch((cause: unknown) => setError(toFailure(cause).message));
  });
  return [runAction, { busy, error }] as const;
}
