import { LIVE_REQUIREMENTS, type LiveRequirement } from '@second-take/contract';
import { Button, EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMe } from '@/hooks/useMe';
import { useUpdateSettingsMutation } from '@/store/me/api';
import type { BrowsingRestriction } from '@/utils/browsing';
import { DeckMessage } from './DeckMessage';

const REQUIREMENT_ACTIONS = {
  about: { label: 'Add my details', route: 'EditAbout' },
  photo: { label: 'Add a photo', route: 'EditPhotos' },
  video: { label: 'Add an intro', route: 'EditIntro' },
  location: { label: 'Set my location', route: 'Location' },
} as const satisfies Record<LiveRequirement, object>;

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
  const { missing } = useMe();
  const missingText = missing.map((requirement) => LIVE_REQUIREMENTS[requirement]).join(' and ');
  return (
    <EmptyState
      icon="eye-off"
      title="Your profile isn’t live"
      message={`Add ${missingText} to be seen and to browse again.`}
    >
      {missing.map((requirement, index) => {
        const { label, route } = REQUIREMENT_ACTIONS[requirement];
        return (
          <Button
            key={requirement}
            variant={index === 0 ? 'primary' : 'secondary'}
            label={label}
            onPress={() => navigation.navigate(route)}
          />
        );
      })}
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
