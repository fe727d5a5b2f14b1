import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withStringsXml } from 'expo/config-plugins';

import { MODULE_PACKAGE, renderEntryResources } from './android/entryResources';
import { withLaunchIntentReset } from './android/withLaunchIntentReset';
import { getResourceName, NATIVE_STRINGS } from './nativeStrings';
import { withNativeFiles } from './withNativeFiles';
import { ENTRY_ACTIONS, getEntryLink } from '../src/domain/entryPoints/entryActions';

interface NamedElement {
  $: { 'android:name': string };
}

function createElement(name: string, attributes: Record<string, string> = {}): NamedElement {
  const prefixedAttributes = Object.entries(attributes).map(([key, value]) => [`android:${key}`, value]);
  return { $: { 'android:name': name, ...Object.fromEntries(prefixedAttributes) } };
}

/** Replaces children of the same `android:name`, so that a repeated prebuild adds no duplicates. */
function upsertChildren(parent: NamedElement, tagName: string, children: NamedElement[]): void {
  const names = children.map((child) => child.$['android:name']);
  const existingChildren: NamedElement[] = Reflect.get(parent, tagName) ?? [];
  const otherChildren = existingChildren.filter((child) => !names.includes(child.$['android:name']));
  Object.assign(parent, { [tagName]: [...otherChildren, ...children] });
}

const WIDGET_RECEIVER = {
  ...createElement(`${MODULE_PACKAGE}.EntryWidgetProvider`, {
    exported: 'false',
    label: '@string/entry_widget_name',
  }),
  'intent-filter': [{ action: [createElement('android.appwidget.action.APPWIDGET_UPDATE')] }],
  'meta-data': [createElement('android.appwidget.provider', { resource: '@xml/entry_widget_info' })],
};

const TILE_SERVICES = ENTRY_ACTIONS.filter((action) => action.tileClassName).map((action) => ({
  ...createElement(`${MODULE_PACKAGE}.${action.tileClassName}`, {
    exported: 'true',
    permission: 'android.permission.BIND_QUICK_SETTINGS_TILE',
    icon: `@drawable/${getResourceName(action)}`,
    label: `@string/${getResourceName(action)}`,
  }),
  'intent-filter': [{ action: [createElement('android.service.quicksettings.action.QS_TILE')] }],
  'meta-data': [createElement(`${MODULE_PACKAGE}.LINK`, { value: getEntryLink(action) })],
}));

/** The empty affinity gives the trampoline its own task, which the launcher may clear. */
const SHORTCUT_ACTIVITY = createElement(`${MODULE_PACKAGE}.ShortcutActivity`, {
  exported: 'false',
  taskAffinity: '',
  excludeFromRecents: 'true',
  theme: '@android:style/Theme.NoDisplay',
});

const SHORTCUTS_META_DATA = createElement('android.app.shortcuts', { resource: '@xml/entry_shortcuts' });

/** Adds the home-screen widget, the Quick Settings tiles and the launcher shortcuts. */
const withAndroidEntryPoints: ConfigPlugin<{ applicationId: string }> = (config, { applicationId }) => {
  config = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    upsertChildren(application, 'receiver', [WIDGET_RECEIVER]);
    upsertChildren(application, 'service', TILE_SERVICES);
    upsertChildren(application, 'activity', [SHORTCUT_ACTIVITY]);
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    upsertChildren(mainActivity, 'meta-data', [SHORTCUTS_META_DATA]);
    return modConfig;
  });

  // The `locales` field of the app config writes the translations, but no default strings.
  config = withStringsXml(config, (modConfig) => {
    const items = Object.entries(NATIVE_STRINGS.en.labels).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

  return withNativeFiles(withLaunchIntentReset(config), {
    platform: 'android',
    directory: 'app/src/main/res',
    contents: renderEntryResources(applicationId),
    copies: {
      '.': 'plugins/android/res',
      'drawable-nodpi/entry_widget_preview.png': 'assets/brand/widget-preview-light.png',
      'drawable-night-nodpi/entry_widget_preview.png': 'assets/brand/widget-preview-dark.png',
    },
  });
};

export default withAndroidEntryPoints;
