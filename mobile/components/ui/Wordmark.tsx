import { Text, useWindowDimensions, View } from 'react-native';

const REFERENCE_WIDTH = 390;

interface WordmarkProps {
  /** Font size at `REFERENCE_WIDTH`; scaled down on narrower screens. */
  size?: number;
  /** Ends in "plus" instead of the recording dot. */
  plus?: boolean;
}

export function Wordmark({ size: fullSize = 28, plus }: WordmarkProps) {
  const size = fullSize * Math.min(1, useWindowDimensions().width / REFERENCE_WIDTH);
  const dot = Math.round(size * 0.28);
  return (
    <View
      accessible
      role="heading"
      aria-label={plus ? 'Second Take Plus' : 'Second Take'}
      className="flex-row items-end"
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        className="font-display text-foreground"
        style={{ fontSize: size, lineHeight: size * 1.3, letterSpacing: size * -0.015 }}
      >
        second take{plus && <Text className="text-plus"> plus</Text>}
      </Text>
      {!plus && (
        <View
          className="rounded-full bg-like"
          style={{ width: dot, height: dot, marginLeft: size * 0.07, marginBottom: size * 0.28 }}
        />
      )}
    </View>
  );
}
