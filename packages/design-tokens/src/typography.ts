/** PostScript names, which select the same font file on iOS, Android and the web. */
export const fontFamilies = {
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semiBold: 'Geist-SemiBold',
} as const;

const { regular, semiBold } = fontFamilies;

export const typography = {
  display: { fontFamily: semiBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  pageTitle: { fontFamily: semiBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  barTitle: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  cardTitle: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  micro: { fontFamily: semiBold, fontSize: 11, lineHeight: 15 },
} as const;

export type TextVariant = keyof typeof typography;
