import type { Theme } from '@react-navigation/native';
import { PALETTES, type Scheme } from '@/constants/colors';
import { FONTS } from '@/constants/fonts';

const createFontStyle = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });

function createTheme(scheme: Scheme): Theme {
  const { foreground, page, line, badge } = PALETTES[scheme];
  return {
    dark: scheme === 'dark',
    colors: {
      primary: foreground,
      text: foreground,
      background: page,
      card: page,
      border: line,
      notification: badge,
    },
    fonts: {
      regular: createFontStyle(FONTS.regular),
      medium: createFontStyle(FONTS.medium),
      bold: createFontStyle(FONTS.bold),
      heavy: createFontStyle(FONTS.heavy),
    },
  };
}

export const NAVIGATION_THEMES = { dark: createTheme('dark'), light: createTheme('light') };
