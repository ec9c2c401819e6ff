import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button, EmptyState, Screen } from '@/components/ui';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen wideGutters footer={<Button label="Back to the start" onPress={resetErrorBoundary} />}>
      <EmptyState
        icon="film"
        title="Let’s take that again"
        message="Something went wrong in the app. Your profile, matches and messages are safe."
      />
    </Screen>
  );
}

export function AppErrorBoundary({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  // If a cached response caused the render error, it would cause it again.
  const resetCache = () => dispatch(api.util.resetApiState());
  return (
    <ErrorBoundary FallbackComponent={ErrorFallback} onReset={resetCache}>
      {children}
    </ErrorBoundary>
  );
}
