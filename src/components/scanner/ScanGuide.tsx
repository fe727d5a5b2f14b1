import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraLabel } from '@/components/camera/CameraLabel';
import { DURATION_MS, SPACING } from '@/constants/layout';
import { useBatchStore, useIsBatchMode } from '@/store/batchStore';
import { useScannerStore } from '@/store/scannerStore';

import { ResultOffsetView } from './ResultOffsetView';
import { Viewfinder } from './Viewfinder';

/** Is true for a moment after each code that is added to the batch. */
function useHasNewBatchItem(): boolean {
  const [hasNewItem, setHasNewItem] = useState(false);
  useEffect(
    () =>
      useBatchStore.subscribe(
        (batch, previousBatch) => batch.items.length > previousBatch.items.length && setHasNewItem(true),
      ),
    [],
  );
  useEffect(() => {
    if (!hasNewItem) return;
    const timer = setTimeout(() => setHasNewItem(false), DURATION_MS.slow);
    return () => clearTimeout(timer);
  }, [hasNewItem]);
  return hasNewItem;
}

export function ScanGuide() {
  const { t } = useTranslation();
  const hasResult = useScannerStore(({ result }) => result !== null);
  const isBatchMode = useIsBatchMode();
  const hasNewBatchItem = useHasNewBatchItem();
  return (
    <ResultOffsetView style={styles.guide}>
      {!isBatchMode && <View style={styles.centeringSpacer} />}
      <Viewfinder isConfirmed={hasResult || hasNewBatchItem} />
      {!isBatchMode && (
        <View style={hasResult && styles.hidden}>
          <CameraLabel label={t('scanner.hint')} />
        </View>
      )}
    </ResultOffsetView>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl, pointerEvents: 'none' },
  // Offsets the hint and the bottom controls, so that the viewfinder is centred on the camera picture.
  centeringSpacer: { height: 96, flexShrink: 1000 },
  hidden: { opacity: 0 },
});
