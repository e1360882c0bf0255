import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F3F4F6',
  surface: '#FFFFFF',
  controlBackground: '#ECEEF2',
  controlSelected: '#FFFFFF',
  border: '#DADEE5',
  text: '#12161D',
  textMuted: '#596273',
  /** Text on a solid accent or fail background. */
  textInverse: '#FFFFFF',
  accent: '#1D4ED8',
  accentSoft: '#E4ECFE',
  accentMuted: '#B2C4F5',
  take: '#6D35C4',
  takeSoft: '#F0E8FD',
  pass: '#11733F',
  passSoft: '#DFF4E7',
  fail: '#BE2430',
  failSoft: '#FDE7E8',
  failMuted: '#E29A9F',
  warning: '#855200',
  warningSoft: '#FFF1D3',
  warningFill: '#E0A030',
  switchThumb: '#FFFFFF',
  switchTrack: '#8A93A3',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0C0F14',
  surface: '#171C24',
  controlBackground: '#232A35',
  controlSelected: '#3B4555',
  border: '#2E3643',
  text: '#EEF1F6',
  textMuted: '#9BA5B5',
  textInverse: '#0C0F14',
  accent: '#86ABFF',
  accentSoft: '#1A2847',
  accentMuted: '#35497A',
  take: '#C2A2FA',
  takeSoft: '#2A1F42',
  pass: '#5BD394',
  passSoft: '#122F22',
  fail: '#FF8B90',
  failSoft: '#3B1A1E',
  failMuted: '#8A4549',
  warning: '#F2C063',
  warningSoft: '#35290F',
  warningFill: '#F2C063',
  switchThumb: '#FFFFFF',
  switchTrack: '#596273',
};

/** A colour that has a matching soft background. */
export type Tone = 'accent' | 'take' | 'pass' | 'fail' | 'warning';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { card: 16, control: 12, badge: 8 } as const;
export const TOUCH_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 600;

/** Android ignores `fontWeight` on a custom font, so each weight is its own family. */
export const FONT_FAMILIES = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** Every figure of the font has this width, in every weight. */
export const FIGURE_WIDTH_EM = 0.6;

export const TEXT_VARIANTS = {
  headline: { fontSize: 36, lineHeight: 44, fontFamily: FONT_FAMILIES.semibold },
  title: { fontSize: 30, lineHeight: 38, fontFamily: FONT_FAMILIES.semibold },
  subtitle: { fontSize: 22, lineHeight: 28, fontFamily: FONT_FAMILIES.semibold },
  heading: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 15, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  chartLabel: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
