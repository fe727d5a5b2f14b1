import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAdLifecycle } from '@/hooks/ads/useAdLifecycle';
import { useIncomingImages } from '@/hooks/decode/useIncomingImages';
import { useDocumentRecovery } from '@/hooks/documents/useDocumentRecovery';
import { useEntryLinkNavigation } from '@/hooks/entryPoints/useEntryLinkNavigation';
import { useSharedFileCleanup } from '@/hooks/export/useSharedFileCleanup';
import { useLanguageSync } from '@/hooks/useLanguageSync';
import { resumeBatch } from '@/services/batch/batchSession';
import { startFeedback } from '@/services/feedback/playFeedback';

/** Runs the app-wide effects in a leaf component, so that their state never re-renders the navigator. */
export function AppEffects() {
  const services = useServices();
  useEffect(() => startFeedback(services), [services]);
  useEffect(() => void resumeBatch(services), [services]);
  useEntryLinkNavigation();
  useLanguageSync();
  useAdLifecycle();
  useDocumentRecovery();
  useSharedFileCleanup();
  useIncomingImages();
  return null;
}
