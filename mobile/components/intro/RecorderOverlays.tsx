import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { IconButton, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatDuration } from '@/utils/time';

export function RecordingTimer({ elapsedSec }: { elapsedSec: number }) {
  return (
    <View role="timer" className="flex-row items-center gap-1.5 rounded-full bg-black/60 px-3 py-1">
      <View className="h-2 w-2 rounded-full bg-like" />
      <Text weight="medium" maxFontSizeMultiplier={1.4} style={{ fontVariant: ['tabular-nums'] }}>
        {formatDuration(elapsedSec)}
      </Text>
    </View>
  );
}

interface PromptCardProps {
  prompt: string;
  canShuffle: boolean;
  onShuffle: () => void;
}

export function PromptCard({ prompt, canShuffle, onShuffle }: PromptCardProps) {
  return (
    <View className="flex-row items-center gap-2 rounded-[18px] bg-black/60 py-2.5 pl-4 pr-1.5">
      <View accessible className="flex-1 gap-0.5">
        <Text variant="label" maxFontSizeMultiplier={1.4}>
          Talk about
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={1.2}>
          {prompt}
        </Text>
      </View>
      <IconButton
        variant="plain"
        tone="white"
        icon="shuffle"
        label="Shuffle the prompt"
        disabled={!canShuffle}
        onPress={onShuffle}
      />
    </View>
  );
}

export function Countdown({ remainingSec }: { remainingSec: number }) {
  useAnnouncement(String(remainingSec));
  return (
    <Animated.View key={remainingSec} entering={ZoomIn.duration(200)}>
      <View className="h-32 w-32 justify-center rounded-full bg-black/60">
        <Text variant="step" centered allowFontScaling={false} style={{ fontSize: 72, lineHeight: 86 }}>
          {remainingSec}
        </Text>
      </View>
    </Animated.View>
  );
}
