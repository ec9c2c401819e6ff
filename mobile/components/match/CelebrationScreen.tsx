import { useId, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { LightStatusBar, Text } from '@/components/ui';
import { ThemeScope, useTheme } from '@/context/theme';

function Glow() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="38%" r="68%">
            <Stop offset={0} stopColor={colors.like} stopOpacity={0.42} />
            <Stop offset={1} stopColor={colors.like} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface CelebrationScreenProps {
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The layout of a match or a mutual yes. It is dark in both themes. */
export function CelebrationScreen({ title, subtitle, footer, children }: CelebrationScreenProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ThemeScope scheme="dark" className="flex-1 bg-page">
      <LightStatusBar />
      <Glow />
      <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }} tabIndex={0}>
          <View className="grow justify-evenly gap-3 px-6 pt-3">
            <View className="gap-1">
              <Text role="heading" variant="celebration" centered>
                {title}
              </Text>
              <Text centered>{subtitle}</Text>
            </View>
            {children}
          </View>
        </ScrollView>
        <View className="px-6 pb-2 pt-2">{footer}</View>
      </View>
    </ThemeScope>
  );
}
