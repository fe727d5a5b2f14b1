import type { AppServices } from '@/platform/services';

export type DocumentServices = Pick<AppServices, 'database' | 'files' | 'normalizePhoto' | 'runPageTask'>;
