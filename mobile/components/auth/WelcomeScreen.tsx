import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Button, Text, Wordmark } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { PortraitCollage } from './PortraitCollage';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView alwaysBounceVertical={false} className="bg-page" contentContainerClassName="grow">
      <View className="-mb-8 min-h-48 grow">
        <PortraitCollage />
      </View>
      <View className="px-6" style={{ paddingBottom: bottom + 4 }}>
        <Wordmark size={46} />
        <Text variant="lead" className="pt-1">
          Hear their laugh before you swipe. Every&nbsp;profile opens with a short video.
        </Text>
        <View className="gap-2.5 pb-4 pt-6">
          <Button label="Get started" onPress={() => navigation.navigate('AgeGate')} />
          <Button variant="secondary" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        </View>
        <LegalLinks caption="For adults, 18 and over" />
      </View>
    </ScrollView>
  );
}
