import { vars } from 'nativewind';
import { createContext, use } from 'react';
import { View, type ViewProps } from 'react-native';
import { PALETTES, type Scheme } from '@/constants/colors';

const toRgbChannels = (hex: string) =>
  [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16)).join(' ');

const createTheme = (scheme: Scheme) => ({
  scheme,
  colors: PALETTES[scheme],
  variables: vars(
    Object.fromEntries(
      Object.entries(PALETTES[scheme]).map(([name, hex]) => [`--${name}`, toRgbChannels(hex)]),
    ),
  ),
});

const THEMES = { dark: createTheme('dark'), light: createTheme('light') };

const ThemeContext = createContext(THEMES.dark);

/** Colour values for APIs without `className`: SVG, gradients and navigators. */
export const useTheme = () => use(ThemeContext);

/** Applies `scheme` to its descendants. Use `dark` for content over a video or photo. */
export function ThemeScope({ scheme, ...view }: Omit<ViewProps, 'style'> & { scheme: Scheme }) {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <View {...view} style={THEMES[scheme].variables} />
    </ThemeContext>
  );
}
