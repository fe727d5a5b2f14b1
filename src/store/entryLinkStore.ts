import { create } from 'zustand';

import type { EntryRoute } from '@/domain/entryPoints/resolveEntryRoute';

/** The route of a link that reached the running app and has not been opened yet. */
export const useEntryLinkStore = create<{ pendingRoute: EntryRoute | null }>(() => ({ pendingRoute: null }));
