import type { ScanCategory } from '@/domain/scan';

/** Each `*Text` shade keeps 4.5:1 contrast on the three surfaces and on its own 12% tint. */
export const LIGHT_COLORS = {
  background: '#F3F5F8',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EDF2',
  border: '#DCE3EC',
  text: '#0B1220',
  textSecondary: '#334155',
  textMuted: '#59687D',
  primary: '#1D4ED8',
  primaryText: '#1D4ED8',
  onPrimary: '#FFFFFF',
  success: '#16A34A',
  successText: '#12703A',
  warning: '#D27306',
  warningText: '#8F4D04',
  error: '#DC2626',
  errorText: '#B91C1C',
  onError: '#FFFFFF',
  switchTrack: '#8492A6',
  inverseSurface: '#1B222C',
  scrim: 'rgba(5, 8, 12, 0.55)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: '#0B0F14',
  surface: '#141A22',
  surfaceRaised: '#1B222C',
  border: '#29323D',
  text: '#F1F5F9',
  textSecondary: '#C3CCD8',
  textMuted: '#8A97A8',
  primary: '#3B66E0',
  primaryText: '#8FAAF7',
  onPrimary: '#FFFFFF',
  success: '#34D399',
  successText: '#34D399',
  warning: '#F0A93F',
  warningText: '#F0A93F',
  error: '#F16065',
  errorText: '#F68488',
  onError: '#0B0F14',
  switchTrack: '#5B6879',
  inverseSurface: '#29323D',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Colours of controls drawn over the camera picture, in both themes. */
export const CAMERA_COLORS = {
  control: 'rgba(11, 15, 20, 0.72)',
  foreground: '#FFFFFF',
  onForeground: LIGHT_COLORS.text,
  confirmation: DARK_COLORS.success,
};

export const TINTS = {
  blue: '#2E6FEA',
  teal: '#16A374',
  violet: '#7C5CE0',
  rose: '#E0455B',
  green: '#0E9F6E',
  amber: '#D97706',
  slate: '#64748B',
};

export const CATEGORY_TINTS: Record<ScanCategory, string> = {
  url: TINTS.blue,
  wifi: TINTS.teal,
  contact: TINTS.violet,
  event: TINTS.rose,
  payment: TINTS.green,
  product: TINTS.amber,
  text: TINTS.slate,
  other: TINTS.slate,
};

/** Returns the six-digit `hexColor` at 12% opacity. */
export function getTintBackground(hexColor: string): string {
  return `${hexColor}1F`;
}
