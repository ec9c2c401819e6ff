import { BlurTargetView, BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useId, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { Icon } from '@/components/ui';

/** Its edges fade out, because `BlurView` only tints on Android versions before 12. */
function Silhouette() {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 80 90" preserveAspectRatio="xMidYMax slice">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.45} stopColor="black" stopOpacity={0.45} />
          <Stop offset={0.8} stopColor="black" stopOpacity={0.1} />
          <Stop offset={1} stopColor="black" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={40} cy={42} r={24} fill={`url(#${gradientId})`} />
      <Ellipse cx={40} cy={90} rx={42} ry={36} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** A blurred, generic silhouette. It uses no member data, so removing the blur reveals nothing. */
export function LockedTile({ gradient }: { gradient: readonly [string, string] }) {
  const blurTarget = useRef<View>(null);
  return (
    <View
      accessible
      role="img"
      aria-label="Hidden viewer"
      className="flex-1 items-center justify-center overflow-hidden rounded-group"
    >
      <BlurTargetView ref={blurTarget} style={StyleSheet.absoluteFill}>
        <LinearGradient
          colors={gradient}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 0.8, y: 1 }}
          style={StyleSheet.absoluteFill}
        >
          <Silhouette />
        </LinearGradient>
      </BlurTargetView>
      <BlurView
        blurTarget={blurTarget}
        blurMethod="dimezisBlurViewSdk31Plus"
        intensity={15}
        style={StyleSheet.absoluteFill}
      />
      <View className="h-11 w-11 items-center justify-center rounded-full bg-black/50">
        <Icon name="lock-closed" size={18} tone="white" />
      </View>
    </View>
  );
}
