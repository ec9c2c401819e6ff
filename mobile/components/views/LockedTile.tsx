import { BlurTargetView, BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse } from 'react-native-svg';
import { Icon } from '@/components/ui';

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
          <Svg width="100%" height="100%" viewBox="0 0 80 90" opacity={0.45}>
            <Circle cx={40} cy={40} r={16} />
            <Ellipse cx={40} cy={88} rx={31} ry={27} />
          </Svg>
        </LinearGradient>
      </BlurTargetView>
      <BlurView
        blurTarget={blurTarget}
        blurMethod="dimezisBlurViewSdk31Plus"
        intensity={40}
        style={StyleSheet.absoluteFill}
      />
      <View className="h-11 w-11 items-center justify-center rounded-full bg-black/50">
        <Icon name="lock-closed" size={18} tone="white" />
      </View>
    </View>
  );
}
