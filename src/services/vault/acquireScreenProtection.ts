import { createTaskQueue } from '@/domain/createTaskQueue';
import type { AppServices } from '@/platform/services';

const enqueueTask = createTaskQueue();
let referenceCount = 0;

/** Blocks screenshots and the app switcher preview until every caller has run the returned function. */
export function acquireScreenProtection(services: Pick<AppServices, 'setScreenProtected'>): () => void {
  const changeReferenceCount = (difference: number) => {
    referenceCount += difference;
    // The count is read after the commit, so protection does not lapse when one caller replaces another. The state
    // is always applied, because Android loses it with the activity while this module lives on.
    enqueueTask(() => services.setScreenProtected(referenceCount > 0)).catch(console.error);
  };
  changeReferenceCount(1);
  return () => changeReferenceCount(-1);
}
