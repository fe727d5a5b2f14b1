import { createContext, type PropsWithChildren, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants/colors';
import { createTypography, type Typography } from '@/constants/typography';
import type { Language } from '@/domain/settings';
import { useSetting } from '@/store/settingsStore';

interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  typography: Typography;
}

function createTheme(isDark: boolean, language: Language): Theme {
  return { isDark, colors: isDark ? DARK_COLORS : LIGHT_COLORS, typography: createTypography(language) };
}

const ThemeContext = createContext(createTheme(false, 'en'));

/** Provides the user's theme, or `scheme` where it is given. */
export function ThemeProvider({ scheme, children }: PropsWithChildren<{ scheme?: 'light' | 'dark' }>) {
  const preference = useSetting('theme');
  const systemScheme = useColorScheme();
  const language = useTranslation().i18n.language as Language;
  const isDark = (scheme ?? (preference === 'system' ? systemScheme : preference)) === 'dark';
  const theme = useMemo(() => createTheme(isDark, language), [isDark, language]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that selects the light or dark result of `createStyles`. */
export function createThemedStyles<const Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
