import { View } from 'react-native';
import { IconButton, Pill, Touchable, Wordmark } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { likeLimitReached } from '@/store/deck/slice';
import { selectLikesLeft } from '@/store/deck/swipes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatCount } from '@/utils/text';

function LikesCounter() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const likesLeft = useAppSelector(selectLikesLeft);
  if (likesLeft === null) return <Pill icon="heart" iconTone="plus" label="Unlimited" />;

  function showLikeOptions() {
    if (likesLeft === 0) dispatch(likeLimitReached());
    else navigation.navigate('Subscription');
  }

  return (
    <Touchable
      aria-label={`${formatCount(likesLeft, 'like')} left today`}
      onPress={showLikeOptions}
      className="min-h-11 justify-center"
    >
      <Pill icon="heart" iconTone={likesLeft === 0 ? 'muted' : 'like'} label={`${likesLeft} left`} />
    </Touchable>
  );
}

export function DiscoverHeader() {
  const navigation = useAppNavigation();
  return (
    <View className="min-h-[64px] flex-row items-center gap-2.5 px-4 py-2.5">
      <View className="flex-1">
        <Wordmark />
      </View>
      <LikesCounter />
      <IconButton
        icon="options-outline"
        label="Preferences"
        onPress={() => navigation.navigate('Preferences')}
      />
    </View>
  );
}
