import type { DateEvent } from '@second-take/contract';
import { Avatar, Group, Row, Section } from '@/components/ui';
import { useDatesToRate } from '@/hooks/dates/useDatesToRate';
import { useMatchProfile } from '@/hooks/dates/useMatchProfile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { formatMemberName } from '@/utils/memberName';
import { formatDay } from '@/utils/time';

function DateToRateRow({ date }: { date: DateEvent }) {
  const navigation = useAppNavigation();
  const now = useNow();
  const { photo } = useMatchProfile(date.matchId);
  return (
    <Row
      leading={<Avatar photo={photo} size={40} />}
      label={`How was it with ${formatMemberName(date.withName)}?`}
      detail={`${formatDay(date.scheduledAt, now)} · Only you see your answer`}
      onPress={() => navigation.navigate('RateDate', { dateId: date.id, matchId: date.matchId })}
    />
  );
}

/** A section of the Chats tab. Renders nothing when no date awaits a rating. */
export function DatesToRate() {
  const dates = useDatesToRate();
  if (dates.length === 0) return null;
  return (
    <Section label="Dates to rate">
      <Group>
        {dates.map((date) => (
          <DateToRateRow key={date.id} date={date} />
        ))}
      </Group>
    </Section>
  );
}
