import type {TextStyle} from 'react-native';

export const colors = {
  body: '#17171C',
  panel: '#26262D',
  key: '#34343D',
  keyEdge: '#0B0B0E',
  display: '#07201D',
  displayLight: '#5CF2D6',
  displayDim: '#1F5A50',
  muted: '#A6A6B3',
  paper: '#F4ECD8',
  paperRule: '#CFC6AE',
  ink: '#1B1B22',
  fadedInk: '#5C5647',
  yellow: '#FFD02E',
  yellowEdge: '#A88400',
  pink: '#FF8FAE',
  glare: '#FFFFFF2E',
  disc: '#CFD2DB',
  tape: '#5B3A26',
  scrim: '#000000A6',
} as const;
export type Color = keyof typeof colors;

export const stripes = ['#FFD02E', '#FF5C8A', '#19B5A5'] as const;

// Each weight is a family of its own. Setting fontWeight beside one makes Android use the system font.
export const fonts = {
  regular: 'Archivo-Regular',
  strong: 'Archivo-SemiBold',
  headline: 'Archivo-BlackItalic',
  marker: 'PermanentMarker-Regular',
  display: 'VT323-Regular',
} as const;

export const typography = {
  headline: {
    fontFamily: fonts.headline,
    fontSize: 28,
    lineHeight: 34,
    textTransform: 'uppercase',
  },
  marker: {fontFamily: fonts.marker, fontSize: 25, lineHeight: 32},
  display: {
    fontFamily: fonts.display,
    fontSize: 22,
    lineHeight: 24,
    textTransform: 'uppercase',
  },
  title: {fontFamily: fonts.strong, fontSize: 16, lineHeight: 21},
  subtitle: {fontFamily: fonts.strong, fontSize: 14, lineHeight: 18},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 23},
  detail: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: fonts.strong, fontSize: 13, lineHeight: 17},
} satisfies Record<string, TextStyle>;

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radius = {sm: 4, md: 8, lg: 12, sheet: 20} as const;

export const TOUCH_TARGET = 44;

export const PRESSED_OPACITY = 0.7;

export const DISABLED_OPACITY = 0.4;
