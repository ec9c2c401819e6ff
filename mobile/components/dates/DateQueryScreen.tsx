import type { DateEvent } from '@second-take/contract';
import type { ReactNode } from 'react';
import { EmptyState, Header, QueryState, Screen } from '@/components/ui';
import { useDateQuery } from '@/hooks/dates/useDateQuery';

interface DateQueryScreenProps {
  dateId: string;
  matchId: string;
  skeleton: ReactNode;
  /** Renders the whole screen once the date has loaded. */
  children: (date: DateEvent) => ReactNode;
}

/** The loading, error and not-found states of a screen about one date. */
export function DateQueryScreen({ dateId, matchId, skeleton, children }: DateQueryScreenProps): ReactNode {
  const query = useDateQuery({ dateId, matchId });
  if (query.currentData) return children(query.currentData);

  const notFound = (
    <EmptyState
      icon="calendar-clear"
      title="This date isn’t here any more"
      message="It was cancelled, or the match has ended."
    />
  );
  return (
    <Screen wideGutters header={<Header exit="close" />}>
      <QueryState query={query} skeleton={skeleton} notFound={notFound}>
        {children}
      </QueryState>
    </Screen>
  );
}
