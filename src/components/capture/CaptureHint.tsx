import { useTranslation } from 'react-i18next';
import { type StoreApi, useStore } from 'zustand';

import { CameraLabel } from '@/components/camera/CameraLabel';
import type { LiveStatus } from '@/hooks/capture/usePageShutter';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSetting } from '@/store/settingsStore';

export function CaptureHint({ statusStore }: { statusStore: StoreApi<LiveStatus> }) {
  const { t } = useTranslation();
  const isAutomatic = useSetting('autoCapture');
  const phase = useStore(statusStore, (status) => status.phase);
  const hint = t(`capture.hints.${phase === 'steadying' && !isAutomatic ? 'manual' : phase}`);
  useAnnouncement(hint);
  return <CameraLabel label={hint} icon={phase === 'captured' ? 'check' : undefined} />;
}
