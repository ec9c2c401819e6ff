import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Header, LightStatusBar, Text } from '@/components/ui';
import { MUTUAL_YES_GRADIENT } from '@/constants/colors';
import type { ScreenProps } from '@/constants/routes';
import { ThemeScope } from '@/context/theme';
import { useDateQuery } from '@/hooks/dates/useDateQuery';
import { useMatchProfile } from '@/hooks/dates/useMatchProfile';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useMe } from '@/hooks/useMe';
import { formatMemberName } from '@/utils/memberName';
import { Clapperboard } from './Clapperboard';

export function MutualYesScreen({ navigation, route: { params } }: ScreenProps<'MutualYes'>) {
  const { matchId } = params;
  const { top, bottom } = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const myPhoto = useMe().profile.photos.find(({ status }) => status === 'ready');
  const { photo, hasMatchEnded } = useMatchProfile(matchId);
  const name = formatMemberName(useDateQuery(params).currentData?.withName ?? 'your date');

  // This screen can open while the member is typing in a chat.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ThemeScope scheme="dark" className="flex-1 bg-page">
      <LightStatusBar />
      <LinearGradient
        colors={MUTUAL_YES_GRADIENT}
        style={{ flex: 1, paddingTop: top, paddingBottom: bottom }}
      >
        <Header exit="close" />
        <ScrollView contentContainerStyle={{ flexGrow: 1 }} alwaysBounceVertical={false} tabIndex={0}>
          <View className="grow items-center justify-evenly gap-2 px-6 pb-3">
            <View className="gap-2">
              <Text role="heading" variant={isCompact ? 'step' : 'celebration'} weight="display" centered>
                You both want a second take.
              </Text>
              <Text centered>It’s a mutual yes from you and {name}.</Text>
            </View>
            <Clapperboard myPhoto={myPhoto} theirPhoto={photo} width={isCompact ? 200 : 310} />
          </View>
        </ScrollView>
        <View className="gap-1 px-6 pb-3 pt-2">
          {hasMatchEnded ? (
            <Button label="Done" onPress={() => navigation.goBack()} />
          ) : (
            <>
              <Button label="Send a message" onPress={() => navigation.popTo('Chat', { matchId })} />
              <Button
                compact={isCompact}
                variant="plain"
                label="Plan the next date"
                onPress={() => {
                  navigation.popTo('Chat', { matchId });
                  navigation.navigate('DateLogger', { matchId });
                }}
              />
            </>
          )}
        </View>
      </LinearGradient>
    </ThemeScope>
  );
}
