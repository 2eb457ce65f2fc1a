/** One family per weight and no `fontWeight`: Android finds asset fonts by file name only. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const TYPOGRAPHY = {
  pageTitle: {fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30},
  navigationTitle: {fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24},
  sheetTitle: {fontFamily: FONTS.medium, fontSize: 18, lineHeight: 24},
  figure: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22},
  rowTitle: {fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22},
  value: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  button: {fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20},
  chip: {fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18},
  metadata: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16},
  tabLabel: {fontFamily: FONTS.medium, fontSize: 10.5, lineHeight: 14},
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;
