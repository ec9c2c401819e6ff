import type { DateEvent } from '@second-take/contract';
import { View } from 'react-native';
import { Button, IconTile, Text, type IconName } from '@/components/ui';
import type { ColorName } from '@/constants/colors';
import { useShareDate } from '@/hooks/dates/useShareDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { formatDatePlan, getDateStatus, isRatingClosed, type DateStatus } from '@/utils/dates';

const HEADINGS: Record<DateStatus, { title: string; icon: IconName; tone?: ColorName }> = {
  upcoming: { title: 'You’re meeting', icon: 'calendar' },
  unrated: { title: 'How was your date?', icon: 'sparkles' },
  rated: { title: 'You rated this date privately', icon: 'lock-closed' },
  mutual: { title: 'You both said yes', icon: 'heart', tone: 'like' },
  closed: { title: 'Rating is closed', icon: 'lock-closed', tone: 'muted' },
};

function DateActions({ date, status }: { date: DateEvent; status: DateStatus }) {
  const navigation = useAppNavigation();
  const shareDate = useShareDate(date);
  const params = { dateId: date.id, matchId: date.matchId };
  const openRating = () => navigation.navigate('RateDate', params);

  if (status === 'unrated') return <Button compact label="Rate your date" onPress={openRating} />;
  if (status !== 'upcoming')
    return <Button compact variant="secondary" label="Change your answer" onPress={openRating} />;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        compact
        variant="secondary"
        icon="share-outline"
        label="Tell a friend"
        className="grow"
        onPress={shareDate}
      />
      <Button
        compact
        variant="secondary"
        label="Move or cancel"
        className="grow"
        onPress={() => navigation.navigate('DateLogger', params)}
      />
    </View>
  );
}

/** A date in the chat's timeline. */
export function DateCard({ date }: { date: DateEvent }) {
  const now = useNow();
  const status = getDateStatus(date, now);
  const { title, icon, tone } = HEADINGS[status];
  return (
    <View className="gap-3 rounded-group bg-group p-3">
      <View accessible className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} size={44} fill="raised" />
        <View className="flex-1 gap-0.5">
          <Text weight="bold">{title}</Text>
          <Text variant="caption" tone="muted">
            {formatDatePlan(date, now)}
          </Text>
        </View>
      </View>
      {!isRatingClosed(date, now) && <DateActions date={date} status={status} />}
    </View>
  );
}
