import type { Media } from '@second-take/contract';
import { View } from 'react-native';
import { joinClasses } from '@/utils/joinClasses';
import { Icon } from './Icon';
import { Photo } from './Photo';

interface AvatarProps {
  photo: Pick<Media, 'smallUrl' | 'thumbhash' | 'focus'> | undefined;
  size?: number;
  /** Marks a new match. */
  ring?: boolean;
}

export function Avatar({ photo, size = 52, ring }: AvatarProps) {
  return (
    <View
      className={joinClasses('rounded-full', ring && 'border-2 border-like p-[3px]')}
      style={{ width: size, height: size }}
    >
      <Photo
        uri={photo?.smallUrl}
        thumbhash={photo?.thumbhash}
        focus={photo?.focus}
        className="flex-1 items-center justify-center rounded-full"
      >
        {!photo?.smallUrl && <Icon name="person" size={size * 0.45} tone="muted" />}
      </Photo>
    </View>
  );
}
