import { CormorantGaramond_700Bold } from '@expo-google-fonts/cormorant-garamond/700Bold';
import type { TextStyle } from 'react-native';

const TITLE_FONT_FAMILY = 'CormorantGaramond-Bold';

export const BUNDLED_FONTS = { [TITLE_FONT_FAMILY]: CormorantGaramond_700Bold };

// Cormorant's default old-style figures make "GR 10" read as "GR Io".
const titleFont: TextStyle = { fontFamily: TITLE_FONT_FAMILY, fontVariant: ['lining-nums'] };

export const typography = {
  display: { ...titleFont, fontSize: 34, lineHeight: 40 },
  title: { ...titleFont, fontSize: 26, lineHeight: 32 },
  heading: { ...titleFont, fontSize: 22, lineHeight: 28 },
  statistic: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  subtitle: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontSize: 16, lineHeight: 23, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  micro: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
