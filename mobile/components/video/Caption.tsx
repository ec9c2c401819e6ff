import { View } from 'react-native';
import { Text } from '@/components/ui';

/** One cue of an intro's caption, readable over any frame. */
export function Caption({ text }: { text: string }) {
  return (
    <View className="pointer-events-none self-start rounded-[14px] bg-black/60 px-2.5 py-1.5">
      <Text variant="small" weight="medium" tone="white" maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </View>
  );
}
