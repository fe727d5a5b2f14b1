import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { AppServices } from '@/platform/services';
import { ScrollView, StyleSheet } from 'react-native';

import { AdSection } from './AdSection';
import { AuthenticatorSection } from './AuthenticatorSection';
import { SampleDocumentsSection } from './SampleDocumentsSection';
import { SampleScansSection } from './SampleScansSection';
import { SceneSection } from './SceneSection';

export function DevPanel({ services }: { services: AppServices }) {
  return (
    <ServicesContext value={services}>
      <ThemeProvider scheme="dark">
        <ScrollView role="complementary" aria-label="Dev panel" contentContainerStyle={styles.content}>
          <Text variant="headline">Dev panel</Text>
          <SceneSection />
          <AdSection />
          <AuthenticatorSection />
          <SampleScansSection />
          <SampleDocumentsSection />
        </ScrollView>
      </ThemeProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, paddingVertical: SPACING.lg } });
