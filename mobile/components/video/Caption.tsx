import { View } from 'react-native';
import { Text } from '@/components/ui';

/** The typed caption of an intro, readable over any frame. */
export function Caption({ text }: { text: string }) {
  return (
    <View className="pointer-events-none self-start rounded-[14px] bg-black/60 px-3 py-2">
      <Text variant="small" weight="medium" tone="white" numberOfLines={7} maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </View>
  );
}
