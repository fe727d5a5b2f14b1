import { Tabs } from 'expo-router/js-tabs';

import { ScreenLayout } from '@/components/navigation/ScreenLayout';
import { TAB_ICONS, TabBar } from '@/components/navigation/TabBar';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { useIsBatchMode } from '@/store/batchStore';

export const unstable_settings = { anchor: 'scan' };

export default function TabsLayout() {
  const { colors } = useTheme();
  const isBatchMode = useIsBatchMode();
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
      tabBar={(props) => {
        const isScanner = props.state.routes[props.state.index].name === 'scan';
        return isScanner && isBatchMode ? null : (
          <ThemeProvider scheme={isScanner ? 'dark' : undefined}>
            <TabBar {...props} />
          </ThemeProvider>
        );
      }}
    >
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
