import { selectionAsync } from 'expo-haptics';
import { ActivityIndicator, View } from 'react-native';
import { Icon, Photo, Pill, Text, Touchable } from '@/components/ui';
import { ThemeScope, useTheme } from '@/context/theme';
import type { MediaItem } from '@/store/uploads/selectors';
import { isUploadActive } from '@/store/uploads/transitions';
import { DRAG_DELAY_MS } from './DraggableTile';

// A long press cancels `onPress`. It must be detected before the drag starts, or a drop would open the menu.
const LONG_PRESS_MS = DRAG_DELAY_MS - 60;

interface PhotoTileProps {
  item: MediaItem;
  index: number;
  onPress: () => void;
}

/** Returns null for a published photo. */
function getStatusText({ state, media }: MediaItem): string | null {
  switch (state.status) {
    case 'preparing':
    case 'shrinking':
      return 'Preparing';
    case 'uploading':
      return `${state.percent}%`;
    case 'processing':
      return 'Checking';
    case 'failed':
      return state.canRetry ? 'Tap to retry' : 'Not added';
    case 'ready':
      return media?.status === 'hidden' ? 'Hidden by a moderator' : null;
  }
}

function StatusIcon({ item }: { item: MediaItem }) {
  const { colors } = useTheme();
  if (isUploadActive(item)) return <ActivityIndicator aria-hidden color={colors.white} />;
  if (item.state.status === 'failed') return <Icon name="alert-circle" size={24} tone="error" />;
  return <Icon name="eye-off" size={24} />;
}

export function PhotoTile({ item, index, onPress }: PhotoTileProps) {
  const { imageUri, media } = item;
  const statusText = getStatusText(item);
  const faceText = media?.faceDetected ? 'Face found' : 'No face found';
  const showsFaceResult = index === 0 && statusText === null;
  const label = [`Photo ${index + 1}`, showsFaceResult ? faceText : statusText].filter(Boolean).join(', ');

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={() => void selectionAsync()}
      className="flex-1"
    >
      <ThemeScope scheme="dark" className="pointer-events-none flex-1">
        <Photo
          uri={imageUri}
          thumbhash={media?.thumbhash}
          focus={media?.focus}
          className="flex-1 rounded-[18px]"
        >
          {statusText !== null && (
            <View className="flex-1 items-center justify-center gap-1.5 bg-black/70 p-2">
              <StatusIcon item={item} />
              <Text variant="small" weight="bold" centered maxFontSizeMultiplier={1.3}>
                {statusText}
              </Text>
            </View>
          )}
          {showsFaceResult && (
            <Pill
              variant="overMedia"
              icon={media?.faceDetected ? 'checkmark-circle' : 'warning'}
              iconTone={media?.faceDetected ? 'success' : 'plus'}
              label={faceText}
              className="absolute bottom-2 left-2"
            />
          )}
        </Photo>
      </ThemeScope>
    </Touchable>
  );
}
