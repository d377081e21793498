export const FONT_FAMILY = {
  regular: 'Literata-Regular',
  semibold: 'Literata-SemiBold',
  bold: 'Literata-Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21 },
  captionLabel: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 12,
    lineHeight: 16,
  },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
