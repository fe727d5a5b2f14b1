import { CREATE_SETTINGS } from './001-settings';
import { CREATE_SCANS } from './002-scans';
import { CREATE_DOCUMENTS } from './003-documents';
import { CREATE_VAULT } from './004-vault';
import { CREATE_BATCH } from './005-batch';

/** Append only: a released migration is never edited or reordered. */
export const MIGRATIONS = [CREATE_SETTINGS, CREATE_SCANS, CREATE_DOCUMENTS, CREATE_VAULT, CREATE_BATCH];
