import type { Report } from '@second-take/contract';
import { View } from 'react-native';
import { PagedGroup } from '@/components/lists/PagedGroup';
import { Avatar, EmptyState, Pill, SectionLabel, Text, Touchable } from '@/components/ui';
import { REPORT_REASON_LABELS } from '@/constants/labels';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useListReportsInfiniteQuery } from '@/store/moderation/api';
import { formatRelativeTime } from '@/utils/time';

function ReportRow({ report, now }: { report: Report; now: Date }) {
  const navigation = useAppNavigation();
  const { id, reportedName, reason, note, media, createdAt } = report;
  return (
    <Touchable
      className="flex-row gap-3 px-4 py-3.5"
      onPress={() => navigation.navigate('ModerationReport', { reportId: id })}
    >
      <Avatar photo={media.find(({ kind }) => kind === 'photo')} size={48} />
      <View className="flex-1 justify-center gap-1">
        <View className="flex-row items-center gap-3">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {reportedName}
          </Text>
          <Text variant="caption" tone="muted">
            {formatRelativeTime(createdAt, now)}
          </Text>
        </View>
        {reason === 'underage' ? (
          <Pill
            variant="alert"
            icon="alert-circle"
            label={REPORT_REASON_LABELS[reason]}
            className="self-start"
          />
        ) : (
          <Text variant="small" weight="medium">
            {REPORT_REASON_LABELS[reason]}
          </Text>
        )}
        {note !== '' && (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function ReportQueue() {
  const query = useListReportsInfiniteQuery();
  useRefetchOnFocus(query.refetch);
  const now = useNow();
  return (
    <PagedGroup
      query={query}
      getKey={({ id }) => id}
      header={<SectionLabel className="pb-2.5 pt-1">Under 18 first, then oldest</SectionLabel>}
      empty={
        <EmptyState
          icon="shield-checkmark"
          iconTone="success"
          title="No open reports"
          message="You’re all caught up. New reports will appear here."
        />
      }
      renderRow={(report) => <ReportRow report={report} now={now} />}
    />
  );
}
