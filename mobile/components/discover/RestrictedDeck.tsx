import { Button, EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMe } from '@/hooks/useMe';
import { useUpdateSettingsMutation } from '@/store/me/api';
import type { BrowsingRestriction } from '@/utils/browsing';
import { describeMissingRequirements } from '@/utils/liveStatus';
import { DeckMessage } from './DeckMessage';

function UnderageHoldState() {
  const { supportEmail } = useMe();
  return (
    <EmptyState
      icon="shield-half"
      title="Your profile is on hold"
      message={`Someone reported that you may be under 18, so your profile is hidden and Discover is off until a moderator has checked. If that’s a mistake, write to ${supportEmail}.`}
    />
  );
}

function PausedState() {
  const [updateSettings] = useUpdateSettingsMutation();
  const [resumeProfile, isResuming] = useAsyncAction(() =>
    updateSettings({ body: { paused: false } }).unwrap(),
  );
  return (
    <EmptyState
      icon="pause"
      title="Your profile is paused"
      message="Nobody new can see you, and you can’t browse. Your chats carry on as usual."
    >
      <Button icon="play" label="Unpause my profile" busy={isResuming} onPress={resumeProfile} />
    </EmptyState>
  );
}

function NotLiveState() {
  const navigation = useAppNavigation();
  const [firstMissing] = describeMissingRequirements(useMe());
  if (!firstMissing) return null;
  const { title, message, remedy } = firstMissing;
  return (
    <EmptyState icon="eye-off" title={title} message={message}>
      <Button label={remedy.label} onPress={() => navigation.navigate(remedy.route)} />
    </EmptyState>
  );
}

export function RestrictedDeck({ restriction }: { restriction: BrowsingRestriction }) {
  return (
    <DeckMessage>
      {restriction === 'underageHold' && <UnderageHoldState />}
      {restriction === 'paused' && <PausedState />}
      {restriction === 'notLive' && <NotLiveState />}
    </DeckMessage>
  );
}
