import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { joinClasses } from '@/utils/joinClasses';

export const PROFILE_HEADER_HEIGHT = 68;

interface ProfileHeaderProps {
  /** Over media, the header is transparent and has no title. */
  isOverMedia: boolean;
  title: string | undefined;
  onClose: () => void;
  onOpenSafety: (() => void) | undefined;
}

export function ProfileHeader({ isOverMedia, title, onClose, onOpenSafety }: ProfileHeaderProps) {
  const variant = isOverMedia ? 'overMedia' : 'raised';
  return (
    <View
      className={joinClasses(
        'absolute inset-x-0 top-0 z-10 flex-row items-center gap-3 px-4',
        isOverMedia ? 'bg-page/0' : 'bg-page',
      )}
      style={{ height: PROFILE_HEADER_HEIGHT }}
    >
      <IconButton variant={variant} icon="chevron-down" label="Close" onPress={onClose} />
      <Text variant="heading" numberOfLines={1} className="flex-1">
        {isOverMedia ? undefined : title}
      </Text>
      {onOpenSafety && (
        <IconButton variant={variant} icon="shield-outline" label="Report or block" onPress={onOpenSafety} />
      )}
    </View>
  );
}
