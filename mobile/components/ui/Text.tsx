import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { joinClasses } from '@/utils/joinClasses';

const WEIGHTS = {
  regular: 'font-regular',
  medium: 'font-medium',
  bold: 'font-bold',
  heavy: 'font-heavy',
  display: 'font-display',
};

const TONES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  'on-primary': 'text-on-primary',
  like: 'text-like',
  error: 'text-error',
  success: 'text-success',
  plus: 'text-plus',
  white: 'text-white',
};

// Titles have the lowest `maxScale`, so that one word fits a 320-point screen.
const VARIANTS = {
  celebration: { size: 'text-[44px] leading-[52px]', weight: 'display', maxScale: 1.2 },
  step: { size: 'text-[32px] leading-[38px] tracking-[-0.5px]', weight: 'heavy', maxScale: 1.3 },
  title: { size: 'text-[28px] leading-[34px] tracking-[-0.3px]', weight: 'heavy', maxScale: 1.3 },
  heading: { size: 'text-[20px] leading-[26px]', weight: 'bold', maxScale: 1.5 },
  lead: { size: 'text-[18px] leading-[26px]', weight: 'regular', maxScale: 1.6 },
  strong: { size: 'text-[16px] leading-[22px]', weight: 'bold', maxScale: 1.8 },
  body: { size: 'text-[15px] leading-[21px]', weight: 'regular', maxScale: 2 },
  small: { size: 'text-[14px] leading-[19px]', weight: 'regular', maxScale: 2 },
  caption: { size: 'text-[13px] leading-[18px]', weight: 'regular', maxScale: 2 },
  tiny: { size: 'text-[11px] leading-[14px]', weight: 'bold', maxScale: 1.5 },
  label: { size: 'text-[11px] uppercase leading-[14px] tracking-[1.4px]', weight: 'bold', maxScale: 2 },
} as const;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHTS;
  tone?: keyof typeof TONES;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  tone = 'foreground',
  centered,
  className,
  ...text
}: TextProps) {
  const style = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={style.maxScale}
      className={joinClasses(
        style.size,
        WEIGHTS[weight ?? style.weight],
        TONES[tone],
        // Explicit alignment keeps a right-to-left name next to its avatar.
        centered ? 'text-center' : 'text-left',
        className,
      )}
      {...text}
    />
  );
}
