import { EmptyState, Header, QueryState, Screen, Skeleton } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useNow } from '@/hooks/useNow';
import { useGetReportQuery } from '@/store/moderation/api';
import { MediaEvidence } from './MediaEvidence';
import { MessageEvidence } from './MessageEvidence';
import { OtherReports } from './OtherReports';
import { ProfileEvidence } from './ProfileEvidence';
import { ReportOverview } from './ReportOverview';
import { VerdictActions } from './VerdictActions';

function ReportSkeleton() {
  return (
    <>
      <Skeleton className="h-28 rounded-group" />
      <Skeleton className="h-40 rounded-group" />
      <Skeleton className="h-72 rounded-group" />
    </>
  );
}

export function ModerationReportScreen({ route }: ScreenProps<'ModerationReport'>) {
  const query = useGetReportQuery({ params: { id: route.params.reportId } });
  const now = useNow();
  const footer = query.currentData?.status === 'open' && <VerdictActions report={query.currentData} />;
  const notFound = (
    <EmptyState
      icon="document"
      title="This report is gone"
      message="Reports are erased 90 days after they close."
    />
  );
  return (
    <Screen header={<Header title="Report" />} footer={footer}>
      <QueryState query={query} skeleton={<ReportSkeleton />} notFound={notFound}>
        {(report) => (
          <>
            <ReportOverview report={report} now={now} />
            <ProfileEvidence report={report} />
            <MediaEvidence media={report.media} />
            <MessageEvidence report={report} now={now} />
            <OtherReports reports={report.otherReports} now={now} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
