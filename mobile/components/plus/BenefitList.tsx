import { LIMITS } from '@second-take/contract';
import { View } from 'react-native';
import { Group, Icon, Row, Text, type IconName } from '@/components/ui';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

const BENEFITS: { icon: IconName; label: string; detail: string }[] = [
  { icon: 'infinite', label: 'Unlimited likes', detail: `No stopping at ${LIMITS.dailyLikes} a day` },
  { icon: 'eye', label: 'See who viewed you', detail: 'Who opened your profile, and when' },
  { icon: 'arrow-undo', label: 'Rewind your last pass', detail: 'For when you swiped too soon' },
];

export function BenefitList({ isUnlocked }: { isUnlocked: boolean }) {
  const isCompact = useIsCompactHeight();

  // On a short screen, full rows would push the plans out of view.
  if (isCompact && !isUnlocked) {
    return (
      <View className="gap-1.5 self-center pb-1">
        {BENEFITS.map(({ icon, label }) => (
          <View key={label} className="flex-row items-center gap-2.5">
            <Icon name={icon} size={16} tone="plus" />
            <Text weight="bold">{label}</Text>
          </View>
        ))}
      </View>
    );
  }

  const checkmark = isUnlocked && <Icon name="checkmark-circle" size={22} tone="success" />;
  return (
    <Group>
      {BENEFITS.map((benefit) => (
        <Row key={benefit.label} {...benefit} trailing={checkmark} />
      ))}
    </Group>
  );
}
