import { RatingAnswer, type DateEvent } from '@second-take/contract';
import { View } from 'react-native';
import { Header, Icon, InlineNotice, Screen, Skeleton, Text } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useMatchProfile } from '@/hooks/dates/useMatchProfile';
import { useRateDate } from '@/hooks/dates/useRateDate';
import { useNow } from '@/hooks/useNow';
import { formatRatingNote, getDateStatus, isRatingClosed } from '@/utils/dates';
import { AnswerButton } from './AnswerButton';
import { DateQueryScreen } from './DateQueryScreen';
import { NoWayFollowUp } from './NoWayFollowUp';
import { RatingPrompt } from './RatingPrompt';

function RatingSkeleton() {
  return (
    <View className="gap-3">
      <Skeleton className="h-[116px] w-[116px] self-center rounded-full" />
      <Skeleton className="mt-2 h-4 w-1/2 self-center rounded-full" />
      <Skeleton className="mb-4 h-16 w-2/3 self-center rounded-field" />
      {RatingAnswer.options.map((answer) => (
        <Skeleton key={answer} className="h-20 rounded-group" />
      ))}
    </View>
  );
}

function RatingNote({ text }: { text: string }) {
  return (
    <View className="flex-row items-center justify-center gap-2.5">
      <Icon name="lock-closed" size={18} tone="muted" />
      <Text variant="caption" tone="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}

function RatingForm({ date }: { date: DateEvent }) {
  const now = useNow();
  const { photo, hasMatchEnded } = useMatchProfile(date.matchId);
  const { saveAnswer, closeScreen, pendingAnswer, hasAnsweredNo, errorMessage } = useRateDate(
    date,
    hasMatchEnded,
  );

  if (hasAnsweredNo) return <NoWayFollowUp date={date} hasMatchEnded={hasMatchEnded} onDone={closeScreen} />;

  const canRate = getDateStatus(date, now) !== 'upcoming' && !isRatingClosed(date, now);
  const footer = errorMessage ? (
    <InlineNotice tone="error" title="Your answer wasn’t saved" message={errorMessage} />
  ) : (
    <RatingNote text={formatRatingNote(date, now)} />
  );
  return (
    <Screen wideGutters header={<Header exit="close" />} footer={footer}>
      <RatingPrompt date={date} photo={photo} now={now} />
      <View className="grow gap-3">
        {RatingAnswer.options.map((answer) => (
          <AnswerButton
            key={answer}
            answer={answer}
            isSaved={answer === date.myAnswer}
            busy={answer === pendingAnswer}
            disabled={pendingAnswer !== undefined || !canRate}
            onPress={() => void saveAnswer(answer)}
          />
        ))}
      </View>
    </Screen>
  );
}

export function RateDateScreen({ route }: ScreenProps<'RateDate'>) {
  return (
    <DateQueryScreen {...route.params} skeleton={<RatingSkeleton />}>
      {(date) => <RatingForm key={date.id} date={date} />}
    </DateQueryScreen>
  );
}
