import { NavigationBar } from 'expo-navigation-bar';
import { usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useHasOverlay } from '@/store/overlayStore';
import { useSetting } from '@/store/settingsStore';
import { useIsVaultPromptOpen } from '@/store/vaultStore';

const CAMERA_PATHNAMES = ['/scan', '/document'];

/** Applies the theme to the status bar, the navigation bar and system dialogs. */
export function SystemBars() {
  const { isDark, colors } = useTheme();
  const preference = useSetting('theme');
  const isVaultPromptOpen = useIsVaultPromptOpen();
  const isCameraScreen = CAMERA_PATHNAMES.includes(usePathname()) && !isVaultPromptOpen;
  const hasOverlay = useHasOverlay();

  useEffect(() => {
    // react-native-web has no Appearance.setColorScheme.
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <>
      <StatusBar style={isDark || isCameraScreen ? 'light' : 'dark'} />
      <NavigationBar style={isDark || (isCameraScreen && !hasOverlay) ? 'light' : 'dark'} />
    </>
  );
}
