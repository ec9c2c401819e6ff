import { Image } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { joinClasses } from '@/utils/joinClasses';

interface PhotoProps extends ViewProps {
  uri: string | null | undefined;
  thumbhash?: string | null;
  /** Focal point for cropping; each coordinate is from 0 to 1. */
  focus?: { x: number; y: number };
  /** Accessibility label. Omit it when adjacent text describes the photo. */
  label?: string;
}

/** An image sized by `className`. `children` are rendered over it. */
export function Photo({ uri, thumbhash, focus, label, className, children, ...viewProps }: PhotoProps) {
  const hasLabel = label !== undefined;
  return (
    <View className={joinClasses('overflow-hidden bg-raised', className)} {...viewProps}>
      <View
        accessible={hasLabel}
        role="img"
        aria-label={label}
        aria-hidden={!hasLabel}
        className="absolute inset-0"
      >
        <Image
          source={uri}
          recyclingKey={uri}
          accessibilityLabel=""
          placeholder={thumbhash ? { thumbhash } : undefined}
          placeholderContentFit="cover"
          contentPosition={focus && { left: `${focus.x * 100}%`, top: `${focus.y * 100}%` }}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {children}
    </View>
  );
}
