import { Group, Row, Section } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';

export function SafetySection() {
  const navigation = useAppNavigation();
  const { role } = useMe();
  return (
    <Section label="Safety">
      <Group>
        <Row icon="ban" label="Blocked people" onPress={() => navigation.navigate('Blocked')} />
        <Row icon="time" label="Past matches" onPress={() => navigation.navigate('PastMatches')} />
        {role === 'moderator' && (
          <Row icon="shield-checkmark" label="Moderation" onPress={() => navigation.navigate('Moderation')} />
        )}
      </Group>
    </Section>
  );
}
