import { randomUUID } from 'expo-crypto';

import { parsePayload } from '@/domain/payload/parsePayload';
import { CATEGORY_BY_SCAN_TYPE, type DecodedCode, type ScanRecord, type ScanSource } from '@/domain/scan';
import { detectSensitiveKind } from '@/domain/sensitive/detectSensitiveKind';
import { useSettingsStore } from '@/store/settingsStore';

export function createScan(
  { value, format }: DecodedCode,
  source: ScanSource,
): { record: ScanRecord; isFlagged: boolean } {
  const payload = parsePayload(value, format);
  return {
    record: {
      id: randomUUID(),
      value,
      format,
      type: payload.type,
      category: CATEGORY_BY_SCAN_TYPE[payload.type],
      starred: false,
      source,
      createdAt: new Date().toISOString(),
    },
    isFlagged:
      useSettingsStore.getState().sensitiveDetection && detectSensitiveKind(payload, format) !== null,
  };
}
