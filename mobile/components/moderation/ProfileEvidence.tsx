import { INTEREST_BY_ID, type Report } from '@second-take/contract';
import { View } from 'react-native';
import { Avatar, Group, Pill, Row, Section, Text } from '@/components/ui';
import { INTENT_LABELS } from '@/constants/labels';
import { isolateBidiText } from '@/utils/text';

export function ProfileEvidence({ report: { profile, media, accountStatus } }: { report: Report }) {
  const { displayName, age, gender, intent, bio, interests } = profile;
  const interestLabels = interests.flatMap((id) => INTEREST_BY_ID.get(id)?.label ?? []);
  return (
    <Section label="Profile when reported">
      <Group>
        <Row
          leading={<Avatar photo={media.find(({ kind }) => kind === 'photo')} size={48} />}
          label={`${isolateBidiText(displayName)}, ${age}`}
          detail={`${isolateBidiText(gender)} · ${INTENT_LABELS[intent]}`}
        />
        <View className="gap-2 px-4 py-3.5">
          {accountStatus !== 'active' && <Pill label={`Account ${accountStatus}`} className="self-start" />}
          <Text selectable tone={bio === '' ? 'muted' : 'foreground'}>
            {bio === '' ? 'No bio.' : bio}
          </Text>
          {interestLabels.length > 0 && (
            <Text variant="caption" tone="muted">
              {interestLabels.join(' · ')}
            </Text>
          )}
        </View>
      </Group>
    </Section>
  );
}
