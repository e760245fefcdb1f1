// One file a weight, with no `fontWeight`, so that Android and iOS draw the same face.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
} as const;

/** Layouts hold up to this multiple of the phone's text size. */
export const FONT_SCALE_CAP = 1.3;

// Leading is generous throughout, since Vietnamese stacks two marks on one letter.
export const typeScale = {
  display: { fontFamily: fonts.semibold, fontSize: 40, lineHeight: 52 },
  headline: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 33 },
  screenTitle: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 28 },
  title: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  smallMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 21 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 18 },
} as const;

export type TypeVariant = keyof typeof typeScale;
