import { View } from 'react-native';
import { Button, Icon, Photo, ProgressBar, Text } from '@/components/ui';
import { useIntroPreviewLink } from '@/hooks/profile/useIntroPreviewLink';
import { useMediaItemActions } from '@/hooks/profile/useMediaItemActions';
import { useUploadLabel } from '@/hooks/profile/useUploadLabel';
import { useAppSelector } from '@/store/hooks';
import { selectPendingIntro, type MediaItem } from '@/store/uploads/selectors';
import { getUploadProgress, isUploadActive } from '@/store/uploads/transitions';

interface PendingIntroProps {
  item: MediaItem;
  onOpenDetails: () => void;
}

function IntroAction({ item, onOpenDetails }: PendingIntroProps) {
  const openPreview = useIntroPreviewLink(item.media);
  const { retryItem } = useMediaItemActions();
  const { state } = item;

  if (state.status === 'ready') return <Button compact label="Preview" onPress={openPreview} />;
  if (state.status !== 'failed') return null;
  if (state.canRetry) return <Button compact label="Try again" onPress={() => retryItem(item)} />;
  return <Button compact label="See why" onPress={onOpenDetails} />;
}

function PendingIntroBar({ item, onOpenDetails }: PendingIntroProps) {
  const label = useUploadLabel(item.state);
  return (
    <View className="flex-row items-center gap-3 rounded-[18px] bg-group p-2">
      <Photo uri={item.imageUri} className="h-9 w-9 items-center justify-center rounded-[11px]">
        {!item.imageUri && <Icon name="videocam" size={16} tone="muted" />}
      </Photo>
      <View className="flex-1 gap-1.5 pr-1.5">
        <Text
          variant="caption"
          weight="medium"
          tone={item.state.status === 'failed' ? 'error' : 'foreground'}
        >
          {label}
        </Text>
        {isUploadActive(item) && <ProgressBar label="Intro upload" value={getUploadProgress(item.state)} />}
      </View>
      <IntroAction item={item} onOpenDetails={onOpenDetails} />
    </View>
  );
}

/** Shows an unpublished intro's progress outside the intro screen. */
export function IntroStatusBar({ onOpenDetails }: Pick<PendingIntroProps, 'onOpenDetails'>) {
  const pendingIntro = useAppSelector(selectPendingIntro);
  return pendingIntro && <PendingIntroBar item={pendingIntro} onOpenDetails={onOpenDetails} />;
}
