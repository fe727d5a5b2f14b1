import type { Database, SqlExecutor } from '@/database/types';

import type { ActionServices } from './actions/types';
import type { AdServices } from './ads/types';
import type { AppStateSource } from './appState';
import type { CaptureServices } from './capture/types';
import type { DecodingServices } from './decoding/types';
import type { FeedbackServices } from './feedback/types';
import type { FileStore } from './files/types';
import type { ImagingServices } from './imaging/types';
import type { SharingServices } from './sharing/types';
import type { VaultServices } from './vault/types';

/** Everything that differs between a phone, the browser preview and tests. The entry point supplies it. */
export interface Services
  extends
    ActionServices,
    AdServices,
    CaptureServices,
    FeedbackServices,
    DecodingServices,
    ImagingServices,
    SharingServices,
    VaultServices {
  openConnection(): Promise<SqlExecutor>;
  appState: AppStateSource;
  files: FileStore;
}

/** The services of a running app, whose database is open and migrated. */
export interface AppServices extends Services {
  database: Database;
}
