import type { Report } from '@second-take/contract';
import { Group, InlineNotice, Row, Text } from '@/components/ui';
import { REPORT_REASON_LABELS } from '@/constants/labels';
import { formatDay, formatTime } from '@/utils/time';

const CLOSED_MESSAGES = {
  dismissed: 'A moderator dismissed it.',
  actioned: 'A moderator acted on it. You can undo that in History.',
};

export function ReportOverview({ report, now }: { report: Report; now: Date }) {
  const { reason, note, status, holdsAccount, createdAt } = report;
  return (
    <>
      {status !== 'open' && (
        <InlineNotice tone="success" title="This report is closed" message={CLOSED_MESSAGES[status]} />
      )}
      <Group>
        <Row
          icon="flag"
          danger={reason === 'underage'}
          label={REPORT_REASON_LABELS[reason]}
          detail={`${formatDay(createdAt, now)} at ${formatTime(createdAt)}`}
        />
        <Text selectable tone={note === '' ? 'muted' : 'foreground'} className="px-4 py-3.5">
          {note === '' ? 'The reporter left no note.' : note}
        </Text>
      </Group>
      {status === 'open' && holdsAccount && (
        <InlineNotice
          tone="warning"
          title="This profile is on hold"
          message="Closing this report lifts its hold. If they’re under 18, suspend the account."
        />
      )}
    </>
  );
}
