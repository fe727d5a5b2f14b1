import { useLocalSearchParams } from 'expo-router';

import { CaptureScreen } from '@/components/capture/CaptureScreen';
import { ThemeProvider } from '@/contexts/ThemeContext';

export default function DocumentCaptureRoute() {
  const { documentId } = useLocalSearchParams<{ documentId?: string }>();
  return (
    <ThemeProvider scheme="dark">
      <CaptureScreen documentId={documentId} />
    </ThemeProvider>
  );
}
