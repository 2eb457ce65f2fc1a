export type ColorScheme = 'light' | 'dark';

const lightColors = {
  surface: '#FFFFFF',
  background: '#F7F6FB',
  surfaceMuted: '#F1F0F9',
  surfaceStrong: '#E8E7F2',
  textPrimary: '#1D1A49',
  textSecondary: '#676588',
  textOnFill: '#FFFFFF',
  textOnGradient: '#FFFFFF',
  accent: '#016AB9',
  success: '#487400',
  warning: '#A65101',
  danger: '#D00510',
  accentTint: '#DEEEFC',
  successTint: '#EAF4D9',
  warningTint: '#FFECD9',
  dangerTint: '#FEE9E9',
  controlBorder: '#8684A8',
  /** For icons, switches and chart lines. Its contrast is too low for text. */
  accentGraphic: '#238EEB',
  chartSecondary: '#7A3FD8',
  iconDecorative: '#C7C6D9',
  standby: '#7A3FD8',
  onCall: '#007A65',
  textOnDuty: '#FFFFFF',
  /** Under `textOnGradient` on the header gradient, which alone is too light for text. */
  gradientScrim: '#1D1A4980',
  backdrop: '#0B0A1A',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

const darkColors: Colors = {
  surface: '#1E1C3A',
  background: '#121126',
  surfaceMuted: '#292749',
  surfaceStrong: '#343158',
  textPrimary: '#F1F0F9',
  textSecondary: '#A9A7C6',
  textOnFill: '#121126',
  textOnGradient: '#FFFFFF',
  accent: '#62B5FF',
  success: '#9BD44A',
  warning: '#FFAB57',
  danger: '#FF8A8A',
  accentTint: '#1F335D',
  successTint: '#2F3B2E',
  warningTint: '#4B302E',
  dangerTint: '#491D35',
  controlBorder: '#8684A8',
  accentGraphic: '#4DACFF',
  chartSecondary: '#D6BEFF',
  iconDecorative: '#5A5780',
  standby: '#D6BEFF',
  onCall: '#5FDCC4',
  textOnDuty: '#1D1A49',
  gradientScrim: '#1D1A4980',
  backdrop: '#000000',
};

export const COLORS: Record<ColorScheme, Colors> = {light: lightColors, dark: darkColors};

export type Gradients = Record<'button' | 'header' | 'hero', string[]>;

const BUTTON_GRADIENT = ['#8959D4', '#0C76C7', '#8959D4'];

export const GRADIENTS: Record<ColorScheme, Gradients> = {
  light: {
    button: BUTTON_GRADIENT,
    header: ['#9965ED', '#4DACFF', '#D6BEFF'],
    hero: ['#7A3FD8', '#4DACFF'],
  },
  dark: {
    button: BUTTON_GRADIENT,
    header: ['#4B2A8F', '#134E86', '#40356E'],
    hero: ['#4B2A8F', '#134E86'],
  },
};
