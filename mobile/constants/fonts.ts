/** Each name is also a class: `font-bold`. */
export const FONTS = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  heavy: 'Figtree_800ExtraBold',
  display: 'DMSerifDisplay_400Regular',
} as const;
