import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import portrait1 from '@/assets/images/welcome-1.webp';
import portrait2 from '@/assets/images/welcome-2.webp';
import portrait3 from '@/assets/images/welcome-3.webp';
import portrait4 from '@/assets/images/welcome-4.webp';
import portrait5 from '@/assets/images/welcome-5.webp';
import portrait6 from '@/assets/images/welcome-6.webp';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { useTheme } from '@/context/theme';

// `offset` is the vertical shift of a column, as a fraction of the tile height.
const COLUMNS = [
  { offset: -0.08, portraits: [portrait1, portrait4] },
  { offset: 0.02, portraits: [portrait2, portrait5] },
  { offset: -0.1, portraits: [portrait3, portrait6] },
];

/** Decorative tilted portraits that fill the parent and fade into the page colour. */
export function PortraitCollage() {
  const { page } = useTheme().colors;
  const tileWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) * 0.39;
  const tileStyle = { width: tileWidth, height: tileWidth * 1.62, borderRadius: 22 };

  return (
    <View aria-hidden className="absolute inset-0 items-center overflow-hidden">
      <View className="flex-row gap-3" style={{ transform: [{ rotate: '-8deg' }] }}>
        {COLUMNS.map(({ offset, portraits }, columnIndex) => (
          <View key={columnIndex} className="gap-3" style={{ marginTop: offset * tileStyle.height }}>
            {portraits.map((portrait, rowIndex) => (
              <Image key={rowIndex} source={portrait} accessibilityLabel="" style={tileStyle} />
            ))}
          </View>
        ))}
      </View>
      {/* The first stop keeps the status bar legible. */}
      <LinearGradient
        colors={[`${page}80`, `${page}00`, `${page}00`, page]}
        locations={[0, 0.14, 0.76, 0.96]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
