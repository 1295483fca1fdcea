import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

// Each weight is its own family: Android ignores fontWeight for a font that is loaded at run time.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = {
  display: { fontSize: 30, lineHeight: 36, letterSpacing: -0.7, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, fontFamily: FONT_FAMILIES.bold },
  heading: {
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.25,
    fontFamily: FONT_FAMILIES.semibold,
  },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.15, fontFamily: FONT_FAMILIES.regular },
  secondary: {
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: -0.05,
    fontFamily: FONT_FAMILIES.regular,
  },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.medium },
} satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 2;
/** The large styles stop growing at this size, so that a long word still fits on one line. */
export const MAX_SCALED_FONT_SIZE = 36;
/** For text in a shape of fixed size, such as an avatar or a tab. */
export const MAX_COMPACT_FONT_SCALE = 1.2;
