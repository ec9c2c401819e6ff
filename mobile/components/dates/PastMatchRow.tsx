import type { DateEvent, PastMatch } from '@second-take/contract';
import { View } from 'react-native';
import { Avatar, Button, IconButton, Row, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { isRatingClosed } from '@/utils/dates';
import { DELETED_MEMBER_LABEL, formatMemberName } from '@/utils/memberName';
import { formatDate } from '@/utils/time';

function PastDate({ date, now }: { date: DateEvent; now: Date }) {
  const navigation = useAppNavigation();
  const day = formatDate(date.scheduledAt, now);
  if (isRatingClosed(date, now)) {
    return (
      <Text variant="caption" tone="muted">
        Date on {day} · Rating is closed
      </Text>
    );
  }
  return (
    <Button
      compact
      variant="secondary"
      label={date.myAnswer ? `Change your answer for ${day}` : `Rate your date on ${day}`}
      onPress={() => navigation.navigate('RateDate', { dateId: date.id, matchId: date.matchId })}
    />
  );
}

interface PastMatchRowProps {
  match: PastMatch;
  dates: DateEvent[];
  now: Date;
}

export function PastMatchRow({ match: { userId, displayName, endedAt }, dates, now }: PastMatchRowProps) {
  const navigation = useAppNavigation();
  return (
    <>
      <Row
        leading={<Avatar photo={undefined} size={40} />}
        label={displayName ?? DELETED_MEMBER_LABEL}
        detail={`Ended ${formatDate(endedAt, now)}`}
        trailing={
          <IconButton
            icon="shield-outline"
            label={`Report or block ${formatMemberName(displayName)}`}
            onPress={() => navigation.navigate('Safety', { userId, displayName })}
          />
        }
      />
      {dates.map((date) => (
        <View key={date.id} className="pb-3 pl-[68px] pr-4">
          <PastDate date={date} now={now} />
        </View>
      ))}
    </>
  );
}
