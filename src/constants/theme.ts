export const colors = {
  background: '#090B0F',
  surfaceSunken: '#0F1116',
  surface: '#14171E',
  surfaceRaised: '#1E222C',
  controlBackground: '#2A2F3C',
  border: '#23272F',
  borderStrong: '#343A47',
  outline: '#667085',
  textPrimary: '#F5F7FB',
  textSecondary: '#B0B7C6',
  textTertiary: '#949CAE',
  accent: '#5CABFF',
  accentSurface: '#12243B',
  success: '#5FE3B0',
  successSurface: '#102C26',
  warning: '#FFC670',
  warningSurface: '#322611',
  danger: '#FF8A97',
  dangerSurface: '#36181F',
  favouriteIcon: '#FF6B86',
  textOnFill: '#04101F',
  photoOverlay: 'rgba(9, 11, 15, 0.8)',
  backdrop: 'rgba(3, 4, 7, 0.72)',
  brandStart: '#7DBEFF',
  brandEnd: '#3585EE',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceRaised' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  overlay: { foreground: 'textPrimary', background: 'photoOverlay' },
} as const;

export type Tone = keyof typeof tones;

/** PostScript names, one family per weight, so no style sets `fontWeight`. */
export const fonts = {
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
  monoMedium: 'JetBrainsMono-Medium',
  monoBold: 'JetBrainsMono-Bold',
} as const;

function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  display: createTextStyle(fonts.extraBold, 30, 36, -0.8),
  titleLarge: createTextStyle(fonts.extraBold, 24, 30, -0.5),
  titleMedium: createTextStyle(fonts.extraBold, 19, 24, -0.3),
  titleSmall: createTextStyle(fonts.extraBold, 16, 21, -0.1),
  input: createTextStyle(fonts.semiBold, 16, 21),
  body: createTextStyle(fonts.medium, 14, 20),
  bodyStrong: createTextStyle(fonts.bold, 14, 20),
  label: createTextStyle(fonts.bold, 13, 18),
  caption: createTextStyle(fonts.semiBold, 12, 16),
  captionStrong: createTextStyle(fonts.bold, 12, 16),
  captionSmall: createTextStyle(fonts.bold, 11, 14),
  overline: { ...createTextStyle(fonts.extraBold, 11, 14, 1), textTransform: 'uppercase' },
  numberDisplay: createTextStyle(fonts.monoBold, 44, 52, -2.2),
  numberLarge: createTextStyle(fonts.monoBold, 26, 32, -1.2),
  numberMedium: createTextStyle(fonts.monoBold, 19, 24, -0.8),
  numberSmall: createTextStyle(fonts.monoBold, 14, 20, -0.4),
  numberCaption: createTextStyle(fonts.monoMedium, 12, 16, -0.5),
  numberCaptionStrong: createTextStyle(fonts.monoBold, 12, 16, -0.5),
} as const;

export type TextVariant = keyof typeof typography;

export const spacing = { xxs: 2, xs: 4, sm: 6, md: 8, lg: 12, xl: 16, xxl: 24 } as const;

export const radii = {
  thumbnail: 12,
  input: 14,
  button: 16,
  card: 20,
  footer: 24,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 56,
  tabBar: 66,
  auctionPhoto: { width: '30%', height: 80 },
  activityPhoto: { width: 96, height: 76 },
} as const;

export const MAX_FONT_SCALE = 1.3;
/** The five labels of the tab bar share the width of the screen. */
export const MAX_TAB_LABEL_FONT_SCALE = 1.1;
