// Each weight is its own family: Android ignores fontWeight for fonts bundled as assets.
export const fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

function createTextStyle(fontFamily, fontSize, lineHeight, overrides) {
  return { fontFamily, fontSize, lineHeight, ...overrides };
}

const tabularFigures = { fontVariant: ['tabular-nums'] };

export const typography = {
  score: createTextStyle(fonts.extraBold, 96, 112, tabularFigures),
  display: createTextStyle(fonts.extraBold, 40, 48, { letterSpacing: -1 }),
  title: createTextStyle(fonts.extraBold, 28, 34, { letterSpacing: -0.5 }),
  headline: createTextStyle(fonts.extraBold, 24, 30, { letterSpacing: -0.4 }),
  section: createTextStyle(fonts.bold, 20, 26),
  subsection: createTextStyle(fonts.bold, 18, 24),
  numeral: createTextStyle(fonts.bold, 20, 26, tabularFigures),
  cardTitle: createTextStyle(fonts.bold, 16, 21),
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: createTextStyle(fonts.regular, 15, 21),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 20),
  label: createTextStyle(fonts.semiBold, 14, 18),
  meta: createTextStyle(fonts.regular, 13, 17),
  metaStrong: createTextStyle(fonts.semiBold, 13, 17),
  caption: createTextStyle(fonts.regular, 12, 16),
  captionStrong: createTextStyle(fonts.bold, 12, 16),
  overline: createTextStyle(fonts.bold, 12, 16, {
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  }),
};
