import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { CelebrationScreen } from '@/components/match/CelebrationScreen';
import { Button } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useDateQuery } from '@/hooks/dates/useDateQuery';
import { useMatchProfile } from '@/hooks/dates/useMatchProfile';
import { useMe } from '@/hooks/useMe';
import { isolateBidiText } from '@/utils/text';
import { Clapperboard } from './Clapperboard';

export function MutualYesScreen({ navigation, route: { params } }: ScreenProps<'MutualYes'>) {
  const { matchId } = params;
  const myPhoto = useMe().profile.photos.find(({ status }) => status === 'ready');
  const { photo, hasMatchEnded } = useMatchProfile(matchId);
  const name = useDateQuery(params).currentData?.withName ?? 'your date';
  const closeScreen = () => navigation.goBack();

  // This screen can open while the member is typing in a chat.
  useEffect(() => Keyboard.dismiss(), []);

  // The chat is opened first, so that the Date Logger returns to it.
  function planNextDate() {
    navigation.popTo('Chat', { matchId });
    navigation.navigate('DateLogger', { matchId });
  }

  const footer = hasMatchEnded ? (
    <Button label="Done" onPress={closeScreen} />
  ) : (
    <>
      <Button label="Plan the next date" onPress={planNextDate} />
      <Button variant="plain" label="Later" onPress={closeScreen} />
    </>
  );
  return (
    <CelebrationScreen
      title="You both want a second take."
      subtitle={`It’s a mutual yes from you and ${isolateBidiText(name)}.`}
      footer={footer}
    >
      <Clapperboard myPhoto={myPhoto} theirPhoto={photo} />
    </CelebrationScreen>
  );
}
