import { useAdLifecycle } from '@/hooks/ads/useAdLifecycle';
import { useIncomingImages } from '@/hooks/decode/useIncomingImages';
import { useDocumentRecovery } from '@/hooks/documents/useDocumentRecovery';
import { useSharedFileCleanup } from '@/hooks/export/useSharedFileCleanup';
import { useLanguageSync } from '@/hooks/useLanguageSync';

/** Runs the app-wide effects in a leaf component, so that their state never re-renders the navigator. */
export function AppEffects() {
  useLanguageSync();
  useAdLifecycle();
  useDocumentRecovery();
  useSharedFileCleanup();
  useIncomingImages();
  return null;
}
