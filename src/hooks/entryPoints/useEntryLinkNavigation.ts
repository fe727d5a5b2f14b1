import { clearInitialURL } from 'expo-linking';
import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';

import type { EntryRoute } from '@/domain/entryPoints/resolveEntryRoute';
import { useEntryLinkStore } from '@/store/entryLinkStore';

/** Reuses a screen that is already in the root stack, with its state and parameters. */
function openRoute({ name, presentation }: EntryRoute, stackRouteNames: string[]): void {
  const href = `/${name}` as const;
  const topIndex = stackRouteNames.length - 1;
  if (presentation === 'tab') {
    if (topIndex > 0) router.dismissTo(href);
    else router.navigate(href);
    return;
  }
  const routeIndex = stackRouteNames.lastIndexOf(name);
  if (routeIndex === -1) router.push(href);
  else if (routeIndex < topIndex) router.dismiss(topIndex - routeIndex);
}

/** Opens links that reach the running app. Call it once, under the root layout. */
export function useEntryLinkNavigation(): void {
  const navigationRef = useNavigationContainerRef();
  const pendingRoute = useEntryLinkStore((state) => state.pendingRoute);

  useEffect(() => {
    // expo-linking keeps the last link for the life of the process, so a recreated activity would open it again.
    clearInitialURL();
    if (!pendingRoute) return;
    useEntryLinkStore.setState({ pendingRoute: null });
    const stackRoutes = navigationRef.getRootState().routes[0].state?.routes ?? [];
    openRoute(
      pendingRoute,
      stackRoutes.map((route) => route.name),
    );
  }, [navigationRef, pendingRoute]);
}
