const dark = {
  page: '#000000',
  group: '#111111',
  raised: '#1A1A1A',
  field: '#1A1A1A',
  line: '#2A2A2A',
  /** Chip borders, and switch and slider tracks. */
  outline: '#3D3D3D',
  foreground: '#FFFFFF',
  muted: '#A0A0A0',
  primary: '#FFFFFF',
  'on-primary': '#000000',
  like: '#FF2D55',
  badge: '#E0143C',
  error: '#FF453A',
  success: '#34D399',
  plus: '#FFD60A',
  black: '#000000',
  white: '#FFFFFF',
};

const light: typeof dark = {
  ...dark,
  page: '#FFFFFF',
  group: '#F2F2F7',
  raised: '#E5E5EA',
  field: '#F2F2F7',
  line: '#DCDCE1',
  outline: '#C7C7CC',
  foreground: '#000000',
  muted: '#636368',
  primary: '#000000',
  'on-primary': '#FFFFFF',
  like: '#E0143C',
  error: '#D70015',
  success: '#0A7A47',
  plus: '#8A6500',
};

/** Each name is also a class: `bg-group`, `border-line`, `bg-black/60`. */
export const PALETTES = { dark, light };

export type Scheme = keyof typeof PALETTES;
export type ColorName = keyof typeof dark;

/** Gradients that darken the bottom of a photo or video, behind white text and controls. */
export const SCRIM_COLORS = {
  linear: [`${dark.black}00`, `${dark.black}D9`],
  card: [`${dark.black}00`, `${dark.black}99`, `${dark.black}E6`],
  tile: [`${dark.black}00`, `${dark.black}A6`, `${dark.black}D9`],
} as const;

/** Backgrounds of the locked tiles in Views, the same in both themes. */
export const LOCKED_TILE_GRADIENTS = [
  ['#FF9966', '#C2366B'],
  ['#7FD1C7', '#2E6F7E'],
  ['#C3A6FF', '#5B3FA8'],
  ['#F6D365', '#E8833A'],
  ['#8EC5FC', '#3B63B8'],
  ['#FBC2C4', '#C8626D'],
] as const;
