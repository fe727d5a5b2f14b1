import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '../src/constants/colors';

/** The key order is that of the `EntryColors` initializer in ios/EntryWidget.swift. */
function pickWidgetColors({ surface, surfaceRaised, primaryText, text, primary }: ThemeColors) {
  return { background: surface, button: surfaceRaised, icon: primaryText, label: text, primary };
}

export const WIDGET_COLORS = { light: pickWidgetColors(LIGHT_COLORS), dark: pickWidgetColors(DARK_COLORS) };
