import type {TextStyle} from 'react-native';

export const typography = {
  total: {fontSize: 40, lineHeight: 48, fontWeight: '800', letterSpacing: -1},
  title: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  heading: {fontSize: 20, lineHeight: 26, fontWeight: '800'},
  navigation: {fontSize: 17, lineHeight: 22, fontWeight: '600'},
  price: {fontSize: 17, lineHeight: 22, fontWeight: '800'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  rowTitle: {fontSize: 15, lineHeight: 20, fontWeight: '700'},
  secondary: {fontSize: 14, lineHeight: 19, fontWeight: '400'},
  secondaryStrong: {fontSize: 14, lineHeight: 19, fontWeight: '700'},
  chip: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  metadata: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
  metadataStrong: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
  badge: {fontSize: 11, lineHeight: 14, fontWeight: '700'},
  label: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The largest system text scale that layouts support. */
export const MAX_FONT_SCALE = 1.6;
