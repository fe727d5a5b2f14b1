import { create } from 'zustand';

/** Ids of the open sheets and dialogs; the last one is on top. */
export const useOverlayStore = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

/** Returns the function that unregisters the overlay. */
export function registerOverlay(overlayId: string): () => void {
  useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () =>
    useOverlayStore.setState(({ overlayIds }) => ({
      overlayIds: overlayIds.filter((id) => id !== overlayId),
    }));
}

export function useHasOverlay(): boolean {
  return useOverlayStore((state) => state.overlayIds.length > 0);
}
