import type { ReactNode } from 'react';
import { isTransient, toFailure } from '@/utils/failure';
import { ErrorState } from './ErrorState';
import { Loading } from './Skeleton';

interface QueryStateProps<Data> {
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  /** Rendered for a 404 response. */
  notFound?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Keeps rendering cached data after a transient failure, but not after a permanent one. */
export function QueryState<Data>({ query, skeleton, notFound, children }: QueryStateProps<Data>): ReactNode {
  const { currentData, error, isFetching, refetch } = query;
  const failure = error === undefined ? undefined : toFailure(error);

  if (currentData !== undefined && (!failure || isTransient(failure))) return children(currentData);
  if (!failure) return <Loading>{skeleton}</Loading>;
  if (failure.code === 'not_found' && notFound) return notFound;
  return <ErrorState error={failure} busy={isFetching} onRetry={refetch} />;
}
