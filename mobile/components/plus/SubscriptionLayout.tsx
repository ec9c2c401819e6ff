import { hasPlus } from '@second-take/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Header, Screen, Text, TextLink, Wordmark } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { formatSubscriptionStatus } from '@/utils/subscription';
import { BenefitList } from './BenefitList';

/** The status, benefits and legal links that every state of the Subscription screen shows. */
export function SubscriptionLayout({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const navigation = useAppNavigation();
  const { subscription } = useMe();
  const now = useNow();
  return (
    <Screen header={<Header exit="close" />} footer={footer}>
      <View className="items-center">
        <Wordmark plus size={38} />
        <Text tone="muted" centered>
          {formatSubscriptionStatus(subscription, now)}
        </Text>
      </View>
      <View className="-mb-5 grow gap-3">
        <BenefitList isUnlocked={hasPlus(subscription)} />
        {children}
        <View className="mt-auto flex-row flex-wrap justify-center gap-x-4">
          <TextLink label="Terms" onPress={() => navigation.navigate('Legal', { page: 'terms' })} />
          <TextLink label="Privacy" onPress={() => navigation.navigate('Legal', { page: 'privacy' })} />
        </View>
      </View>
    </Screen>
  );
}
