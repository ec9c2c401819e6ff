import { getSvgPath } from 'figma-squircle';
import { View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/context/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';

interface SquircleProps extends ViewProps {
  radius: number;
  fill: ColorName;
}

/** A view with smoothed corners. It uses `borderRadius` until its first layout event. */
export function Squircle({ radius, fill, style, children, ...view }: SquircleProps) {
  const color = useTheme().colors[fill];
  const [size, onLayout] = useLayoutSize();
  const isMeasured = size.height > 0;
  return (
    <View
      {...view}
      onLayout={onLayout}
      style={[!isMeasured && { backgroundColor: color, borderRadius: radius }, style]}
    >
      {isMeasured && (
        <View aria-hidden className="pointer-events-none absolute inset-0">
          <Svg {...size}>
            <Path
              fill={color}
              d={getSvgPath({ ...size, cornerRadius: radius, cornerSmoothing: 0.8, preserveSmoothing: true })}
            />
          </Svg>
        </View>
      )}
      {children}
    </View>
  );
}
