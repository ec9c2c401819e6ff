import { PagedGroup } from '@/components/lists/PagedGroup';
import { EmptyState, Header, Screen, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { ALL_MATCHES, useListDatesQuery, useListPastMatchesInfiniteQuery } from '@/store/dates/api';
import { PastMatchRow } from './PastMatchRow';

export function PastMatchesScreen() {
  const query = useListPastMatchesInfiniteQuery();
  const dates = useListDatesQuery(ALL_MATCHES).data?.items ?? [];
  const now = useNow();
  return (
    <Screen fixed header={<Header title="Past matches" />}>
      <PagedGroup
        query={query}
        getKey={({ id }) => id}
        header={
          <Text tone="muted" className="pb-4">
            For 30 days after a match ends, you can still rate a date, or tap the shield to report or block.
          </Text>
        }
        empty={
          <EmptyState
            icon="time"
            title="No past matches"
            message="When a match ends, it stays here for 30 days, so you can still rate a date, report or block."
          />
        }
        renderRow={(match) => (
          <PastMatchRow match={match} dates={dates.filter(({ matchId }) => matchId === match.id)} now={now} />
        )}
      />
    </Screen>
  );
}
