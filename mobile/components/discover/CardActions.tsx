import type { SwipeAction } from '@second-take/contract';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useRewind } from '@/hooks/discover/useRewind';

interface CardActionsProps {
  isFocusable: boolean;
  canPress: () => boolean;
  onSwipe: (action: SwipeAction) => void;
}

export function CardActions({ isFocusable, canPress, onSwipe }: CardActionsProps) {
  const rewindPass = useRewind();
  const getPressProps = (onPress: () => void) =>
    ({
      tabIndex: isFocusable ? 0 : -1,
      onPress: () => {
        if (canPress()) onPress();
      },
    }) as const;
  return (
    <View className="items-center gap-3">
      <IconButton
        variant="outlined"
        tone="plus"
        icon="arrow-undo"
        label="Rewind"
        {...getPressProps(rewindPass)}
      />
      <IconButton
        variant="outlined"
        size={56}
        icon="close"
        label="Pass"
        {...getPressProps(() => onSwipe('pass'))}
      />
      <IconButton
        variant="like"
        size={56}
        icon="heart"
        label="Like"
        {...getPressProps(() => onSwipe('like'))}
      />
    </View>
  );
}
