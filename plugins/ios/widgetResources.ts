import { ENTRY_ACTIONS, getEntryLink, IOS_UNIQUE_SCHEME } from '../../src/domain/entryPoints/entryActions';
import { getResourceName, NATIVE_STRINGS } from '../nativeStrings';
import { WIDGET_COLORS } from '../widgetColors';

function renderColors(colors: Record<string, string>): string {
  const parameters = Object.entries(colors).map(([name, hexColor]) => {
    const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')].map((byte) =>
      (byte / 255).toFixed(4),
    );
    return `  ${name}: Color(red: ${red}, green: ${green}, blue: ${blue})`;
  });
  return `EntryColors(\n${parameters.join(',\n')}\n)`;
}

/** The Swift constants that EntryWidget.swift reads. */
export function renderWidgetData(): string {
  const actions = ENTRY_ACTIONS.map(
    (action) =>
      `  EntryAction(labelKey: "${getResourceName(action)}", symbolName: "${action.symbolName}", url: URL(string: "${getEntryLink(action, IOS_UNIQUE_SCHEME)}")!)`,
  );
  return `import SwiftUI

let entryActions = [
${actions.join(',\n')}
]
let lightColors = ${renderColors(WIDGET_COLORS.light)}
let darkColors = ${renderColors(WIDGET_COLORS.dark)}
`;
}

/** An Xcode string catalog. An extension does not see the app's `.lproj` directories. */
export function renderStringCatalog(): string {
  const strings: Record<string, { extractionState: 'manual'; localizations: Record<string, unknown> }> = {};
  for (const [locale, { labels }] of Object.entries(NATIVE_STRINGS)) {
    for (const [key, value] of Object.entries(labels)) {
      strings[key] ??= { extractionState: 'manual', localizations: {} };
      strings[key].localizations[locale] = { stringUnit: { state: 'translated', value } };
    }
  }
  return JSON.stringify({ sourceLanguage: 'en', strings, version: '1.0' }, null, 2);
}
