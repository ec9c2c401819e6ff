import { Group, Row, Section } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { SettingSwitch } from './SettingSwitch';

export function DiscoverySection() {
  const navigation = useAppNavigation();
  const { profile, settings, underageHold } = useMe();
  return (
    <Section label="Discovery">
      <Group>
        <Row icon="options" label="Preferences" onPress={() => navigation.navigate('Preferences')} />
        <Row
          icon="location"
          label="Location"
          value={profile.place ?? 'Not set'}
          onPress={() => navigation.navigate('Location')}
        />
        {underageHold ? (
          <Row icon="pause" label="Pause profile" value="On hold" />
        ) : (
          <SettingSwitch
            name="paused"
            icon="pause"
            label="Pause profile"
            detail={
              settings.paused
                ? 'You’re out of Discover, and your chats carry on. Switch off to return.'
                : undefined
            }
          />
        )}
        <SettingSwitch name="hideDistance" icon="navigate" label="Hide my distance" />
      </Group>
    </Section>
  );
}
