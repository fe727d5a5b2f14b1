import { NewerDatabaseError } from '@/database/migrateDatabase';
import { openDatabase } from '@/database/openDatabase';
import { readSettings } from '@/database/settingsRepository';
import type { Database } from '@/database/types';
import type { AppServices, Services } from '@/platform/services';
import { preloadCameraPermission } from '@/services/cameraPermission';
import { applyLanguage } from '@/services/settings/applyLanguage';
import { useSettingsStore } from '@/store/settingsStore';

import { loadFonts } from './loadFonts';

export type StartupResult =
  { status: 'ready'; services: AppServices } | { status: 'newerDatabase' | 'storageError' };

/** Android mounts the app again when it recreates the activity, and the connection must keep one queue. */
const openDatabases = new WeakMap<Services, Database>();

async function openStorage(services: Services): Promise<StartupResult> {
  try {
    const database = openDatabases.get(services) ?? (await openDatabase(await services.openConnection()));
    openDatabases.set(services, database);
    useSettingsStore.setState(await readSettings(database));
    return { status: 'ready', services: { ...services, database } };
  } catch (error) {
    console.error(error);
    return { status: error instanceof NewerDatabaseError ? 'newerDatabase' : 'storageError' };
  }
}

/** Loads what the first frame needs. A font or language that fails to load does not prevent the launch. */
export async function startApp(services: Services): Promise<StartupResult> {
  const pendingResult = openStorage(services);
  await Promise.allSettled([
    loadFonts(),
    preloadCameraPermission(),
    pendingResult.then(() => applyLanguage(useSettingsStore.getState().language)),
  ]);
  return pendingResult;
}
