export const APP_SCHEME = 'app';

/** Any app can register `app://`, so the iOS widget and shortcuts use a scheme of their own. */
export const IOS_UNIQUE_SCHEME = 'scanwren';

export interface EntryAction {
  /** The link's host and the route's name. */
  id: 'scan' | 'document' | 'generate' | 'documents';
  presentation: 'tab' | 'stack';
  /** The SF Symbol on iOS. */
  symbolName: string;
  /** The icon on Android: SVG path data, stroked in a 24 × 24 viewport. */
  iconPath: string;
  /** The `EntryTileService` subclass, for an action that has a Quick Settings tile. */
  tileClassName?: string;
}

/** Feeds the link allowlist, the widgets, the tiles and the launcher shortcuts, in display order. */
export const ENTRY_ACTIONS: readonly EntryAction[] = [
  {
    id: 'scan',
    presentation: 'tab',
    symbolName: 'barcode.viewfinder',
    iconPath:
      'M3 7V6a3 3 0 0 1 3-3h1M17 3h1a3 3 0 0 1 3 3v1M21 17v1a3 3 0 0 1-3 3h-1M7 21H6a3 3 0 0 1-3-3v-1M8 8v8M12 8v8M16 8v8',
    tileClassName: 'ScanTileService',
  },
  {
    id: 'document',
    presentation: 'stack',
    symbolName: 'doc.viewfinder',
    iconPath: 'M5 10V5a2 2 0 0 1 2-2h7l5 5v2M14 3v5h5M2 14h20M5 18v1a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2v-1',
    tileClassName: 'DocumentTileService',
  },
  {
    id: 'generate',
    presentation: 'tab',
    symbolName: 'qrcode',
    iconPath: 'M3.5 3.5H10V10H3.5zM14 3.5h6.5V10H14zM3.5 14H10v6.5H3.5zM17.25 14v6.5M14 17.25h6.5',
  },
  {
    id: 'documents',
    presentation: 'tab',
    symbolName: 'folder',
    iconPath: 'M2.5 6a2 2 0 0 1 2-2H9l2.5 3h8a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2h-15a2 2 0 0 1-2-2z',
  },
];

export function getEntryLink(action: EntryAction, scheme = APP_SCHEME): string {
  return `${scheme}://${action.id}`;
}
