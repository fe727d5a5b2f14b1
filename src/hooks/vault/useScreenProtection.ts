import { useLayoutEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createTaskQueue } from '@/domain/createTaskQueue';

const enqueueTask = createTaskQueue();
let referenceCount = 0;
let isProtected = false;

/** Blocks screenshots and the app switcher preview while any caller passes true. */
export function useScreenProtection(isActive: boolean): void {
  const { setScreenProtected } = useServices();
  useLayoutEffect(() => {
    if (!isActive) return;
    // The count is read after the commit, so protection does not lapse when one caller replaces another.
    const applyReferenceCount = async () => {
      const shouldProtect = referenceCount > 0;
      if (shouldProtect === isProtected) return;
      await setScreenProtected(shouldProtect);
      isProtected = shouldProtect;
    };
    const changeReferenceCount = (difference: number) => {
      referenceCount += difference;
      enqueueTask(applyReferenceCount).catch(console.error);
    };
    changeReferenceCount(1);
    return () => changeReferenceCount(-1);
  }, [isActive, setScreenProtected]);
}
