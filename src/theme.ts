export const colors = {
  /** Icons, bars and large text. */
  primary: '#E65C00',
  /** Filled buttons and small text: 4.8:1 on white. */
  primaryDark: '#C24E00',
  /** Small text on `primaryTint`. */
  primaryOnTint: '#A84300',
  primaryTint: '#FFF1E7',
  /** Eating out and delivery. */
  accent: '#DD2476',
  accentDark: '#B3165C',
  accentTint: '#FDEBF3',
  success: '#1B7340',
  successTint: '#E6F5EC',
  warning: '#855400',
  warningTint: '#FFF6DD',
  danger: '#B92323',
  dangerTint: '#FDECEC',
  background: '#F8F9FA',
  surface: '#FFFFFF',
  neutralTint: '#EFF1F3',
  border: '#E1E4E8',
  text: '#1E2329',
  textSecondary: '#5E6770',
  textInverse: '#FFFFFF',
  cameraBackground: '#111418',
  scrim: 'rgba(17, 20, 24, 0.72)',
} as const;

export type ColorName = keyof typeof colors;

export const headerGradient = [colors.primary, colors.accent] as const;

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'neutralTint' },
  primary: { foreground: 'primaryOnTint', background: 'primaryTint' },
  accent: { foreground: 'accentDark', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const;

export type Tone = keyof typeof tones;

export const fonts = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const typography = {
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 23 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 25 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  headline: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
} as const;

/** Upper bounds on the phone's text size setting. */
export const maxFontScales = {
  content: 2,
  /** Text that does not scroll, or that has a fixed width: at 2 it would leave no room for content. */
  compact: 1.25,
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { field: 8, card: 12, header: 16, pill: 20 } as const;

export const MIN_TOUCH_SIZE = 44;

export const shadows = {
  card: '0 1px 4px rgba(30, 35, 41, 0.08)',
  floating: '0 4px 12px rgba(30, 35, 41, 0.28)',
} as const;
