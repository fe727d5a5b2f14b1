import { t } from 'i18next';

import type { Database } from '@/database/types';
import type { DecodedCode, ScanRecord } from '@/domain/scan';
import type { AppServices } from '@/platform/services';
import { playFeedback } from '@/services/feedback/playFeedback';
import { saveScans } from '@/services/history/scanWrites';
import { storeCodesInVault } from '@/services/vault/storeInVault';
import { showSnackbar } from '@/store/messageStore';
import { type NewScanResult, useScannerStore } from '@/store/scannerStore';
import { useSettingsStore } from '@/store/settingsStore';

import { createScan } from './createScan';

function setResultStorage(record: ScanRecord, storage: NewScanResult['storage']): void {
  const { result } = useScannerStore.getState();
  if (result?.record === record && result.storage !== storage)
    useScannerStore.setState({ result: { ...result, storage } });
}

async function storeRecord(database: Database, record: ScanRecord): Promise<void> {
  setResultStorage(record, 'stored');
  try {
    await saveScans(database, [record]);
  } catch {
    setResultStorage(record, 'notStored');
    showSnackbar({
      message: t('scanner.saveFailed'),
      action: { label: t('common.retry'), onPress: () => void storeRecord(database, record) },
    });
  }
}

/** Opens the Result sheet for `code`, unless one is open or the camera read the same value within 3 s. */
export function acceptScan(database: Database, code: DecodedCode, source: 'camera' | 'gallery'): void {
  const { result, duplicateWindow } = useScannerStore.getState();
  if (source === 'camera' && (result || duplicateWindow.hasValue(code.value))) return;
  // Only an image that the user shared into the app can arrive while a sheet is open.
  closeScanResult();
  playFeedback('scanSuccess');
  // A message about the previous scan would seem to describe this one.
  showSnackbar(null);
  const { record, isFlagged } = createScan(code, source);
  const storage = isFlagged ? 'undecided' : useSettingsStore.getState().incognito ? 'notStored' : 'stored';
  useScannerStore.setState({ result: { origin: 'scan', record, storage } });
  if (storage === 'stored') void storeRecord(database, record);
}

export function closeScanResult(): void {
  const { result, duplicateWindow } = useScannerStore.getState();
  if (!result) return;
  duplicateWindow.markValue(result.record.value);
  useScannerStore.setState({ result: null });
  if (result.storage !== 'undecided') return;
  const reopenResult = () => {
    closeScanResult();
    useScannerStore.setState({ result });
  };
  showSnackbar({
    message: t('scanner.notSaved'),
    action: { label: t('scanner.reopen'), onPress: reopenResult },
  });
}

export async function keepResultInHistory(database: Database): Promise<void> {
  const { result } = useScannerStore.getState();
  if (result?.storage === 'undecided') await storeRecord(database, result.record);
}

export async function storeResultInVault(services: AppServices): Promise<void> {
  const { result } = useScannerStore.getState();
  if (result?.storage !== 'undecided' || !(await storeCodesInVault(services, [result.record]))) return;
  if (useScannerStore.getState().result !== result) return;
  setResultStorage(result.record, 'stored');
  closeScanResult();
}
