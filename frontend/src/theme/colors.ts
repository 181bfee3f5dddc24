export type ColorScheme = 'light' | 'dark';

const lightColors = {
  primary: '#27594A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6EFEA',
  accent: '#D9AE77',
  onAccent: '#1D211E',
  accentText: '#8A5A22',
  background: '#FAF7F1',
  surface: '#FFFFFF',
  surfaceMuted: '#F3EEE3',
  border: '#E6E0D3',
  /** Outline of a control, which needs a contrast of 3:1. */
  borderStrong: '#8C877A',
  text: '#1D211E',
  textSecondary: '#66635A',
  info: '#1D5C8C',
  infoContainer: '#E7F0F7',
  success: '#226B3C',
  successContainer: '#E4F1E7',
  warning: '#7A5410',
  warningContainer: '#FBF1D9',
  danger: '#B3342B',
  onDanger: '#FFFFFF',
  dangerContainer: '#FCEAE7',
  rating: '#B0741A',
  cloud: '#66829B',
  chartNeutral: '#A5C4B6',
  chartDanger: '#E0978B',
  focusRing: '#C07F1E',
  skeleton: '#EBE5D8',
  /** Dims the screen behind a sheet or a dialog. */
  backdrop: 'rgba(14, 30, 26, 0.5)',
  /** Fill of a control that lies over a photo. */
  scrim: 'rgba(14, 30, 26, 0.62)',
  onScrim: '#FFFFFF',
  inverseSurface: '#1D2B26',
  onInverseSurface: '#F5F2EA',
  inverseAccent: '#E3BE8E',
  /** Behind the status bar while offline. Dark in both schemes, for `onScrim` text. */
  offlineSurface: '#3A403B',
  /** Behind navigation instructions. Dark in both schemes, for `onScrim` text. */
  guidanceSurface: '#1C4236',
  /** Behind a danger alert. Dark in both schemes, for `onScrim` text. */
  alertSurface: '#B3342B',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

const darkColors: Colors = {
  primary: '#8CC4AE',
  onPrimary: '#0F211B',
  primaryContainer: '#1F3D34',
  accent: '#D9AE77',
  onAccent: '#1D211E',
  accentText: '#E3BE8E',
  background: '#111513',
  surface: '#182823',
  surfaceMuted: '#20332C',
  border: '#2B443B',
  borderStrong: '#6F8A7F',
  text: '#F5F2EA',
  textSecondary: '#B4B8AC',
  info: '#8DBBDD',
  infoContainer: '#172E3F',
  success: '#8FD0A3',
  successContainer: '#1A3826',
  warning: '#E8C57C',
  warningContainer: '#3A2F15',
  danger: '#F0948A',
  onDanger: '#2B0F0C',
  dangerContainer: '#41211E',
  rating: '#E3B45F',
  cloud: '#A9BCCB',
  chartNeutral: '#4B7566',
  chartDanger: '#A85F56',
  focusRing: '#E3A23C',
  skeleton: '#263B33',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  scrim: 'rgba(14, 30, 26, 0.62)',
  onScrim: '#FFFFFF',
  inverseSurface: '#F0EBDF',
  onInverseSurface: '#1D211E',
  inverseAccent: '#7A4E1A',
  offlineSurface: '#3A403B',
  guidanceSurface: '#1C4236',
  alertSurface: '#8F2A22',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** A text or icon color and the tinted background that it is readable on. */
export interface TonalColors {
  foreground: string;
  container: string;
}

export type Tone = 'primary' | 'info' | 'success' | 'warning' | 'danger';

export function getTonalColors(colors: Colors, tone: Tone): TonalColors {
  return { foreground: colors[tone], container: colors[`${tone}Container`] };
}
