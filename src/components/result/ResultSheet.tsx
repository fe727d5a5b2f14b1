import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/primitives/IconTile';
import { Sheet } from '@/components/primitives/Sheet';
import { useInterstitialBlocker } from '@/hooks/ads/useInterstitialBlocker';
import type { ScanResult } from '@/store/scannerStore';
import { useSetting } from '@/store/settingsStore';

import { describeScan } from './describeScan';
import { ResultContent } from './ResultContent';

const MAX_HOST_LINES = 20;

export function ResultSheet({ result, onClose }: { result: ScanResult | null; onClose(): void }) {
  const { t } = useTranslation();
  const isDetectionEnabled = useSetting('sensitiveDetection');
  const record = result?.record;
  const description = useMemo(
    () => record && describeScan(record, t, isDetectionEnabled),
    [record, t, isDetectionEnabled],
  );
  useInterstitialBlocker('resultSheet', result !== null);
  return (
    <Sheet
      isOpen={result !== null}
      title={description?.title ?? ''}
      // The end of a host names its owner, so a link's title is never cut short.
      titleLineLimit={record?.type === 'url' ? MAX_HOST_LINES : undefined}
      overline={description && `${description.typeName} · ${description.formatName}`}
      leading={description && <IconTile icon={description.icon} tint={description.tint} />}
      isBackdropDimmed={result?.origin === 'history'}
      onClose={onClose}
    >
      {result && description && (
        <ResultContent key={result.record.id} result={result} description={description} onClose={onClose} />
      )}
    </Sheet>
  );
}
