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
  const isOffline = code === 'unreachable';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      title={isOffline ? 'No connection' : 'That didn’t load'}
      message={isOffline ? 'This will load as soon as you’re back online.' : message}
    >
      <Button variant="secondary" icon="refresh" label="Try again" busy={busy} onPress={onRetry} />
    </EmptyState>
  );
}
