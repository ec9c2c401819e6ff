import type { DateEvent, Photo } from '@second-take/contract';
import { View } from 'react-native';
import { Avatar, Text } from '@/components/ui';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { formatDateSummary } from '@/utils/dates';

interface RatingPromptProps {
  date: DateEvent;
  photo: Photo | undefined;
  now: Date;
}

export function RatingPrompt({ date, photo, now }: RatingPromptProps) {
  const isCompact = useIsCompactHeight();
  return (
    <View className="items-center gap-2">
      <Avatar photo={photo} size={isCompact ? 64 : 116} />
      <Text tone="muted" centered numberOfLines={2} className="mt-1.5">
        {formatDateSummary(date, now)}
      </Text>
      <Text role="heading" variant={isCompact ? 'title' : 'step'} centered className="max-w-[260px]">
        Would you date them again?
      </Text>
    </View>
  );
}
