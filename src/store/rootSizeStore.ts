import { create } from 'zustand';

import type { Size } from '@/domain/geometry';

/** The measured size of the root view, which can be smaller than the window. */
export const useRootSizeStore = create<{ rootSize: Size | null }>(() => ({ rootSize: null }));
