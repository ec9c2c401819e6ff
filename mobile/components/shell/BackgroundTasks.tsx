import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { useRealtime } from '@/hooks/chat/useRealtime';
import { useDateReminders } from '@/hooks/dates/useDateReminders';
import { useMutualYesCelebration } from '@/hooks/dates/useMutualYesCelebration';
import { useDeckSync } from '@/hooks/discover/useDeckSync';
import { useNotices } from '@/hooks/notices/useNotices';
import { useMeSubscription } from '@/hooks/shell/useMeSubscription';
import { useTimeZoneSync } from '@/hooks/shell/useTimeZoneSync';
import { useAppSelector } from '@/store/hooks';
import { selectStage } from '@/store/session/stage';

function SignedInTasks() {
  useMeSubscription();
  return null;
}

function SetupAndMemberTasks() {
  useRealtime();
  useTimeZoneSync();
  return null;
}

function MemberTasks() {
  useDeckSync();
  useDateReminders();
  useMutualYesCelebration();
  useNotices();
  return <NoticeBanner />;
}

/** Mounts the hooks that run on every screen. Each group unmounts when its stage ends. */
export function BackgroundTasks() {
  const stage = useAppSelector(selectStage);
  return (
    <>
      {stage !== 'signedOut' && <SignedInTasks />}
      {(stage === 'setup' || stage === 'member') && <SetupAndMemberTasks />}
      {stage === 'member' && <MemberTasks />}
    </>
  );
}
