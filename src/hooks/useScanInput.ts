import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { DecodedCode } from '@/domain/scan';
import { useImageDecode } from '@/hooks/decode/useImageDecode';
import { addBatchCodes, detectBatchCode } from '@/services/batch/batchSession';
import { acceptScan } from '@/services/scanner/scanResult';
import { useIsBatchMode } from '@/store/batchStore';
import { useOverlayStore } from '@/store/overlayStore';

/** Routes codes from the camera and from images to the batch or to the Result sheet. */
export function useScanInput() {
  const services = useServices();
  const isBatchMode = useIsBatchMode();
  const imageDecode = useImageDecode(
    (codes) =>
      isBatchMode ? addBatchCodes(services, codes) : acceptScan(services.database, codes[0], 'gallery'),
    { acceptsMultiple: isBatchMode },
  );
  const isDecodingImage = imageDecode.isActive;
  const handleCameraCode = useCallback(
    (code: DecodedCode) => {
      const isPaused = isDecodingImage || useOverlayStore.getState().overlayIds.length > 0;
      if (isBatchMode) detectBatchCode(services, code, isPaused);
      else if (!isPaused) acceptScan(services.database, code, 'camera');
    },
    [services, isBatchMode, isDecodingImage],
  );
  return { imageDecode, handleCameraCode };
}
