import { View } from 'react-native';
import { Icon, Photo, Text, type IconName } from '@/components/ui';
import { useMe } from '@/hooks/useMe';

const TIPS: { icon: IconName; text: string }[] = [
  { icon: 'sunny', text: 'Face a window or a lamp' },
  { icon: 'chatbox-ellipses', text: 'Stuck? We’ll suggest a topic' },
  { icon: 'eye', text: 'You see it before anyone else' },
];

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-[14px] border-l-2 border-t-2',
  'right-0 top-0 rounded-tr-[14px] border-r-2 border-t-2',
  'bottom-0 left-0 rounded-bl-[14px] border-b-2 border-l-2',
  'bottom-0 right-0 rounded-br-[14px] border-b-2 border-r-2',
];

/** The empty state of the intro screen: the member's first photo in a viewfinder frame, with recording tips. */
export function IntroTips() {
  const photo = useMe().profile.photos.find(({ status }) => status === 'ready');
  return (
    <View className="grow overflow-hidden rounded-card bg-group">
      <Photo
        uri={photo?.url}
        thumbhash={photo?.thumbhash}
        focus={photo?.focus}
        className="min-h-[104px] grow"
      >
        <View className="absolute inset-3.5">
          {CORNER_CLASSES.map((cornerClass) => (
            <View key={cornerClass} className={`absolute h-7 w-7 border-white ${cornerClass}`} />
          ))}
        </View>
      </Photo>
      <View className="gap-2 px-4 py-3.5">
        {TIPS.map(({ icon, text }) => (
          <View key={icon} className="flex-row items-center gap-2.5">
            <Icon name={icon} size={16} tone="muted" />
            <Text variant="small" weight="medium" className="shrink">
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
