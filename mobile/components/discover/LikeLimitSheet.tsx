import { useIsFocused } from '@react-navigation/native';
import { Confirmation, Sheet } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { likeLimitDismissed, selectIsLikeLimitOpen } from '@/store/deck/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatLikesReset } from '@/utils/likes';

/** Every screen with a Like button renders this. It opens only on the focused one. */
export function LikeLimitSheet() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isOpen = useAppSelector(selectIsLikeLimitOpen);
  const resetText = formatLikesReset(useMe().likesResetAt, useNow());
  const closeSheet = () => dispatch(likeLimitDismissed());

  function openSubscription() {
    closeSheet();
    navigation.navigate('Subscription');
  }

  return (
    <Sheet open={isOpen && isFocused} label="Out of likes" onClose={closeSheet}>
      <Confirmation
        icon="heart"
        iconTone="like"
        title="You’re out of likes for today"
        message={`${resetText} With Second Take Plus, likes never run out.`}
        confirmLabel="Subscribe"
        cancelLabel="Not now"
        onConfirm={openSubscription}
        onCancel={closeSheet}
      />
    </Sheet>
  );
}
