import type { ReportSummary } from '@second-take/contract';
import { Group, Row, Section, Text } from '@/components/ui';
import { REPORT_REASON_LABELS } from '@/constants/labels';
import { REPORT_STATUS_LABELS } from '@/utils/moderation';
import { formatDate } from '@/utils/time';

export function OtherReports({ reports, now }: { reports: ReportSummary[]; now: Date }) {
  return (
    <Section label="Other reports">
      {reports.length === 0 ? (
        <Text tone="muted">There are no other reports about this member.</Text>
      ) : (
        <Group>
          {reports.map(({ id, reason, note, status, createdAt }) => (
            <Row
              key={id}
              label={REPORT_REASON_LABELS[reason]}
              detail={[formatDate(createdAt, now), note].filter(Boolean).join(' · ')}
              value={REPORT_STATUS_LABELS[status]}
            />
          ))}
        </Group>
      )}
    </Section>
  );
}
