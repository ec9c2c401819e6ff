import { toFailure } from '@/utils/failure';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  busy?: boolean;
  onRetry: () => void;
}

export function ErrorState({ error, busy, onRetry }: ErrorStateProps) {
  const { code, message } = toFailure(error);
  const offline = code === 'unreachable';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline' : 'alert-circle'}
      title={offline ? 'No connection' : 'That didn’t load'}
      message={offline ? 'This will load as soon as you’re back online.' : message}
    >
      <Button variant="secondary" icon="refresh" label="Try again" busy={busy} onPress={onRetry} />
    </EmptyState>
  );
}
