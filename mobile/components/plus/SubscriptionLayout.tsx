import { hasPlus } from '@second-take/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Group, Header, Icon, Row, Screen, Text, TextLink, Wordmark, type IconName } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { formatSubscriptionStatus } from '@/utils/subscription';

const BENEFITS: { icon: IconName; label: string }[] = [
  { icon: 'infinite', label: 'Unlimited likes' },
  { icon: 'eye', label: 'See who viewed you' },
  { icon: 'arrow-undo', label: 'Rewind your last pass' },
];

/** The status, benefits and legal links that every state of the Subscription screen shows. */
export function SubscriptionLayout({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const navigation = useAppNavigation();
  const { subscription } = useMe();
  const now = useNow();
  const checkmark = hasPlus(subscription) && <Icon name="checkmark-circle" size={22} tone="success" />;
  return (
    <Screen header={<Header exit="close" />} footer={footer}>
      <View className="items-center">
        <Wordmark plus size={38} />
        <Text tone="muted" centered>
          {formatSubscriptionStatus(subscription, now)}
        </Text>
      </View>
      <View className="gap-3">
        <Group>
          {BENEFITS.map((benefit) => (
            <Row key={benefit.label} {...benefit} trailing={checkmark} />
          ))}
        </Group>
        {children}
        <View className="flex-row flex-wrap justify-center gap-x-4">
          <TextLink label="Terms" onPress={() => navigation.navigate('Legal', { page: 'terms' })} />
          <TextLink label="Privacy" onPress={() => navigation.navigate('Legal', { page: 'privacy' })} />
        </View>
      </View>
    </Screen>
  );
}
