import { Skeleton } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { DateForm } from './DateForm';
import { DateQueryScreen } from './DateQueryScreen';

function DateFormSkeleton() {
  return (
    <>
      <Skeleton className="mt-3 h-9 w-2/3 rounded-full" />
      <Skeleton className="mb-6 h-4 rounded-full" />
      <Skeleton className="h-14 rounded-field" />
      <Skeleton className="h-14 rounded-field" />
    </>
  );
}

export function DateLoggerScreen({ route }: ScreenProps<'DateLogger'>) {
  const { matchId, dateId } = route.params;
  if (dateId === undefined) return <DateForm matchId={matchId} />;
  return (
    <DateQueryScreen dateId={dateId} matchId={matchId} skeleton={<DateFormSkeleton />}>
      {(date) => <DateForm matchId={matchId} existingDate={date} />}
    </DateQueryScreen>
  );
}
