import { type ComponentType, lazy, Suspense } from 'react';

/** Returns a route component whose code stays off the launch path. */
export function createLazyScreen(loadScreen: () => Promise<ComponentType>): ComponentType {
  const LoadedScreen = lazy(async () => ({ default: await loadScreen() }));
  return function LazyScreen() {
    return (
      <Suspense>
        <LoadedScreen />
      </Suspense>
    );
  };
}
