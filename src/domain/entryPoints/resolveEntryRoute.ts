import { APP_SCHEME, ENTRY_ACTIONS, type EntryAction, IOS_UNIQUE_SCHEME } from './entryActions';

export interface EntryRoute {
  name: EntryAction['id'] | 'shared-image';
  presentation: EntryAction['presentation'];
}

const SCANNER_ROUTE: EntryRoute = { name: 'scan', presentation: 'tab' };

const ROUTES_BY_HOST = new Map<string | undefined, EntryRoute>([
  ...ENTRY_ACTIONS.map(({ id, presentation }) => [id, { name: id, presentation }] as const),
  // expo-sharing opens this host when another app shares an image.
  ['expo-sharing', { name: 'shared-image', presentation: 'stack' }],
]);

const LINK_PATTERN = new RegExp(`^(?:${APP_SCHEME}|${IOS_UNIQUE_SCHEME}):/{0,3}([a-z-]+)/?(?:[?#]|$)`, 'i');

/** Maps a link to an allowlisted route, or else to the Scanner. No part of the link reaches the screen. */
export function resolveEntryRoute(link: string): EntryRoute {
  const host = LINK_PATTERN.exec(link.trim())?.[1].toLowerCase();
  return ROUTES_BY_HOST.get(host) ?? SCANNER_ROUTE;
}
