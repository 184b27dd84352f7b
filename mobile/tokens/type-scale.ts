import type { TextStyle } from 'react-native';

/** Each is both a file's name and its PostScript name, so iOS and Android find it alike. */
export const face = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typeScale = {
  figure: { fontFamily: face.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1.2 },
  title: { fontFamily: face.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  headline: { fontFamily: face.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: face.semiBold, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: face.regular, fontSize: 16, lineHeight: 24, letterSpacing: -0.15 },
  strong: { fontFamily: face.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  small: { fontFamily: face.regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.05 },
  label: { fontFamily: face.semiBold, fontSize: 14, lineHeight: 20, letterSpacing: -0.05 },
  caption: { fontFamily: face.regular, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: face.semiBold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TypeVariant = keyof typeof typeScale;
