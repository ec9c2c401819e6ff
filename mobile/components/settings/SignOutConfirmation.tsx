import { Confirmation } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { signOut } from '@/store/session/thunks';
import { selectUnsentSummary } from '@/store/session/unsent';

/** Content for a `Sheet`. Warns when signing out would discard unsent items. */
export function SignOutConfirmation({ onCancel }: { onCancel: () => void }) {
  const dispatch = useAppDispatch();
  const unsentSummary = useAppSelector(selectUnsentSummary);
  const [confirmSignOut, busy] = useAsyncAction(() => dispatch(signOut()));
  const actionProps = { busy, cancelLabel: 'Stay signed in', onConfirm: confirmSignOut, onCancel };

  return unsentSummary ? (
    <Confirmation
      {...actionProps}
      danger
      icon="warning"
      title="Not everything is sent"
      message={`Still on this phone: ${unsentSummary}. Signing out deletes whatever hasn’t been sent.`}
      confirmLabel="Sign out anyway"
    />
  ) : (
    <Confirmation
      {...actionProps}
      icon="log-out"
      title="Sign out?"
      message="Your account stays as it is. Sign in again any time."
      confirmLabel="Sign out"
    />
  );
}
