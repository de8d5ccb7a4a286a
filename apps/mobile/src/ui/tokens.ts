import type { TextStyle } from 'react-native';

const light = {
  ground: '#F2F5F9',
  surface: '#FFFFFF',
  ink: '#0B1526',
  muted: '#4F5D73',
  rule: '#DDE3EC',
  outline: '#808CA0',
  accent: '#0A3FC2',
  accentSoft: '#E1EAFD',
  sign: '#0A3FC2',
  onSign: '#FFFFFF',
  mutedSoft: '#E7EBF2',
  positive: '#0B6637',
  positiveSoft: '#DDF3E5',
  warning: '#744700',
  warningSoft: '#FFEFC7',
  danger: '#AE1F19',
  dangerSoft: '#FDE6E4',
  scrim: '#070C1699',
};
export type Palette = typeof light;

const dark: Palette = {
  ground: '#070C16',
  surface: '#131B2B',
  ink: '#F0F4FA',
  muted: '#9FADC4',
  rule: '#253048',
  outline: '#64748F',
  accent: '#93B6FF',
  accentSoft: '#1A2B52',
  sign: '#1E4FD0',
  onSign: '#FFFFFF',
  mutedSoft: '#222C41',
  positive: '#74DBA0',
  positiveSoft: '#11301F',
  warning: '#F6C765',
  warningSoft: '#35290B',
  danger: '#FF9D94',
  dangerSoft: '#3E1715',
  scrim: '#000000B3',
};

/** For what stands on the blue sign, in either scheme. */
const sign: Palette = {
  ...light,
  ink: '#FFFFFF',
  muted: '#D5E1FF',
  rule: '#FFFFFF47',
  accent: '#FFFFFF',
  accentSoft: '#072C8A',
  mutedSoft: '#072C8A',
  sign: '#FFFFFF',
  onSign: light.sign,
};

export const palettes = { light, dark, sign };

/** A meaning. Each has a colour for text, and a `Soft` one to put behind it. */
export type Tone = 'muted' | 'accent' | 'positive' | 'warning' | 'danger';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 5, control: 10, sign: 16 } as const;

export const size = { target: 44, control: 52, icon: 22, smallIcon: 18 } as const;

export const typography = {
  display: { fontFamily: 'Barlow_700Bold', fontSize: 38, lineHeight: 44 },
  title: { fontFamily: 'Barlow_700Bold', fontSize: 27, lineHeight: 33 },
  heading: { fontFamily: 'Barlow_600SemiBold', fontSize: 20, lineHeight: 25 },
  strong: { fontFamily: 'Barlow_600SemiBold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Barlow_500Medium', fontSize: 17, lineHeight: 23 },
  label: { fontFamily: 'Barlow_600SemiBold', fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: 'Barlow_500Medium', fontSize: 15, lineHeight: 20 },
  small: { fontFamily: 'Barlow_600SemiBold', fontSize: 13, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;
