import { useRef, useState } from 'react';
import { useAppDispatch } from '@/store/hooks';
import { toastShown } from '@/store/toast/slice';
import { toFailure } from '@/utils/failure';

/** Wraps `action` as a press handler that ignores concurrent calls and shows errors as a toast. */
export function useAsyncAction<Input extends unknown[]>(action: (...input: Input) => Promise<unknown>) {
  const dispatch = useAppDispatch();
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);

  async function runAction(...input: Input) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await action(...input);
    } catch (error) {
      dispatch(toastShown(toFailure(error).message, 'error'));
    }
    isRunning.current = false;
    setBusy(false);
  }

  return [(...input: Input) => void runAction(...input), busy] as const;
}
