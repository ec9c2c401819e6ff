import type { SwipeAction } from '@second-take/contract';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useRewind } from '@/hooks/discover/useRewind';

interface CardActionsProps {
  canPress: () => boolean;
  onSwipe: (action: SwipeAction) => void;
}

export function CardActions({ canPress, onSwipe }: CardActionsProps) {
  const rewindPass = useRewind();
  const guardPress = (onPress: () => void) => () => {
    if (canPress()) onPress();
  };
  return (
    <View className="items-center gap-3">
      <IconButton
        variant="outlined"
        tone="plus"
        icon="arrow-undo"
        label="Rewind"
        onPress={guardPress(rewindPass)}
      />
      <IconButton
        variant="outlined"
        size={56}
        icon="close"
        label="Pass"
        onPress={guardPress(() => onSwipe('pass'))}
      />
      <IconButton
        variant="like"
        size={56}
        icon="heart"
        label="Like"
        onPress={guardPress(() => onSwipe('like'))}
      />
    </View>
  );
}
