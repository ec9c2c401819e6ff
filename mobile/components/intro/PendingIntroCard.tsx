import { View } from 'react-native';
import { Button, Icon, Photo, ProgressBar, Text } from '@/components/ui';
import { useIntroPreviewLink } from '@/hooks/profile/useIntroPreviewLink';
import { useMediaItemActions } from '@/hooks/profile/useMediaItemActions';
import { useUploadLabel } from '@/hooks/profile/useUploadLabel';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { MediaItem } from '@/store/uploads/selectors';
import { getUploadProgress, isUploadActive } from '@/store/uploads/transitions';

function getDetail({ state, imageUri }: MediaItem, hasPublishedIntro: boolean): string {
  if (state.status === 'failed') return state.message;
  if (state.status === 'ready') return 'Nobody sees it until you say so.';
  if (!imageUri) return 'It can’t play here yet, so you’ll preview it once it’s ready.';
  return hasPublishedIntro
    ? 'Your current intro stays until this one is ready.'
    : 'Carry on while this finishes.';
}

export function PendingIntroCard({
  item,
  hasPublishedIntro,
}: {
  item: MediaItem;
  hasPublishedIntro: boolean;
}) {
  const { state } = item;
  const label = useUploadLabel(state);
  const openPreview = useIntroPreviewLink(item.media);
  const { removeItem, retryItem } = useMediaItemActions();
  const isActive = isUploadActive(item);
  useAnnouncement(isActive ? undefined : label);

  return (
    <Photo uri={item.imageUri} className="grow rounded-card p-2.5">
      <View className="grow items-center justify-center">
        {!item.imageUri && <Icon name="videocam" size={44} tone="muted" />}
      </View>
      <View className="gap-3 rounded-[20px] bg-page p-3.5">
        <View className="gap-0.5">
          <Text weight="bold" tone={state.status === 'failed' ? 'error' : 'foreground'}>
            {label}
          </Text>
          <Text variant="small" tone="muted">
            {getDetail(item, hasPublishedIntro)}
          </Text>
        </View>
        {isActive && <ProgressBar label="Intro upload" value={getUploadProgress(state)} />}
        <View className="flex-row gap-2">
          <Button
            compact
            variant="secondary"
            label={isActive ? 'Cancel upload' : 'Discard'}
            onPress={() => removeItem(item)}
            className="flex-1"
          />
          {state.status === 'ready' && (
            <Button compact label="Preview" onPress={openPreview} className="flex-1" />
          )}
          {state.status === 'failed' && state.canRetry && (
            <Button compact label="Try again" onPress={() => retryItem(item)} className="flex-1" />
          )}
        </View>
      </View>
    </Photo>
  );
}
