import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getExportOptions } from '@/domain/export/exportOptions';
import type { ExportProgress } from '@/services/export/createExportFiles';
import { exportPages, type ExportRequest } from '@/services/export/exportPages';
import { useSettingsStore } from '@/store/settingsStore';

/** The controls do not change for this long, so the second tap of a double tap hits nothing else. */
const DOUBLE_TAP_MS = 400;

type ExportTarget = Pick<ExportRequest, 'documentId' | 'destination' | 'anchor'>;

export type PageExport = ReturnType<typeof usePageExport>;

/** The state behind `ExportSheet`. `onExported` runs after every page of the document was exported. */
export function usePageExport(onExported?: () => void) {
  const services = useServices();
  const [target, setTarget] = useState<ExportTarget | null>(null);
  const [status, setStatus] = useState<'idle' | 'starting' | 'running' | 'cancelling'>('idle');
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [excludedPageIds, setExcludedPageIds] = useState<ReadonlySet<string>>(new Set());
  const abortControllerRef = useRef<AbortController>(null);

  const runExport = async (request: ExportTarget & Pick<ExportRequest, 'excludedPageIds'>) => {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setStatus('starting');
    const options = getExportOptions(useSettingsStore.getState(), request.destination);
    const pendingResult = exportPages(services, { ...request, options, signal, onProgress: setProgress });
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    if (!signal.aborted) setStatus('running');
    const isExported = await pendingResult;

    abortControllerRef.current = null;
    setStatus('idle');
    setProgress(null);
    if (isExported || request.destination === 'companion') setTarget(null);
    if (isExported && !request.excludedPageIds?.size) onExported?.();
  };

  const cancelExport = useCallback(() => {
    if (!abortControllerRef.current) return;
    abortControllerRef.current.abort();
    setStatus('cancelling');
  }, []);

  const closeExport = useCallback(() => {
    cancelExport();
    setTarget(null);
  }, [cancelExport]);

  useFocusEffect(useCallback(() => closeExport, [closeExport]));

  return {
    target,
    status,
    progress: status === 'starting' ? null : progress,
    excludedPageIds,
    setExcludedPageIds,
    /** Shows the options for `newTarget`. The companion app has none, so its export starts at once. */
    openExport(newTarget: ExportTarget) {
      const hasOptions = newTarget.destination !== 'companion';
      if (abortControllerRef.current && (target || !hasOptions)) return;
      setTarget(newTarget);
      setExcludedPageIds(new Set());
      if (!hasOptions) void runExport(newTarget);
    },
    startExport(anchor: ExportTarget['anchor']) {
      if (target) void runExport({ ...target, anchor, excludedPageIds });
    },
    cancelExport,
    closeExport,
  };
}
