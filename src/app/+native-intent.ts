import { getLinkingURL } from 'expo-linking';

import { resolveEntryRoute } from '@/domain/entryPoints/resolveEntryRoute';
import { markExternalLaunch } from '@/services/systemUi';
import { useEntryLinkStore } from '@/store/entryLinkStore';

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  // On Android the router waits only 150 ms for the launch URL, and then passes the root URL as `path`.
  if (initial) return `/${resolveEntryRoute(getLinkingURL() ?? path).name}`;

  markExternalLaunch();
  // useEntryLinkNavigation opens the route, because the right action depends on the current stack.
  useEntryLinkStore.setState({ pendingRoute: resolveEntryRoute(path) });
  return null;
}
