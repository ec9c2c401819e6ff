import { INTEREST_BY_ID } from '@second-take/contract';
import { Button, Group, Header, Row, Screen, Section } from '@/components/ui';
import { INTENT_LABELS } from '@/constants/labels';
import type { ScreenProps } from '@/constants/routes';
import { useMe } from '@/hooks/useMe';
import { MediaSummary } from './MediaSummary';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { id, profile } = useMe();
  const { displayName, gender, intent, bio, interests, place } = profile;
  const aboutSummary = [displayName, gender, intent && INTENT_LABELS[intent]].filter(Boolean).join('\n');
  const interestSummary = interests
    .flatMap((interestId) => INTEREST_BY_ID.get(interestId)?.label ?? [])
    .join(', ');

  const header = (
    <Header title="Edit profile">
      <Button
        compact
        variant="secondary"
        icon="eye"
        label="Preview"
        onPress={() => navigation.navigate('ProfileDetail', { userId: id, from: 'self' })}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      <MediaSummary />
      <Section label="Details">
        <Group>
          <Row
            icon="person"
            label="About you"
            detail={aboutSummary}
            onPress={() => navigation.navigate('EditAbout')}
          />
          <Row
            icon="reader"
            label="Bio"
            detail={bio || 'Say a little more.'}
            maxDetailLines={2}
            onPress={() => navigation.navigate('EditBio')}
          />
          <Row
            icon="sparkles"
            label="Interests"
            detail={interestSummary || 'Choose what you’re into.'}
            maxDetailLines={2}
            onPress={() => navigation.navigate('EditInterests')}
          />
          <Row
            icon="location"
            label="Location"
            detail={place ?? undefined}
            onPress={() => navigation.navigate('Location')}
          />
        </Group>
      </Section>
    </Screen>
  );
}
