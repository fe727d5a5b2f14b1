import { ENTRY_ACTIONS, type EntryAction, getEntryLink } from '../../src/domain/entryPoints/entryActions';
import { getResourceName } from '../nativeStrings';
import { WIDGET_COLORS } from '../widgetColors';

/** The Kotlin package of modules/scanwren-native. */
export const MODULE_PACKAGE = 'com.scanwren.platform';

const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';

function renderActions(renderAction: (name: string, action: EntryAction, index: number) => string): string {
  return ENTRY_ACTIONS.map((action, index) => renderAction(getResourceName(action), action, index)).join('');
}

function renderIconPath({ iconPath }: EntryAction, color: string): string {
  return `<path android:pathData="${iconPath}" android:strokeColor="${color}" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round"/>`;
}

function renderIcon(action: EntryAction): string {
  return `<vector ${NAMESPACE} android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  ${renderIconPath(action, '#FFFFFF')}
</vector>`;
}

/** Launchers do not tint shortcut icons, so the colours are part of the drawable. */
function renderShortcutIcon(action: EntryAction): string {
  return `<vector ${NAMESPACE} android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0-44 0z" android:fillColor="${WIDGET_COLORS.light.primary}"/>
  <group android:translateX="12" android:translateY="12">${renderIconPath(action, '#FFFFFF')}</group>
</vector>`;
}

function renderWidgetLayout(): string {
  const buttons = renderActions((name, _action, index) => {
    const variant = index === 0 ? '.Primary' : '';
    return `
  <LinearLayout android:id="@+id/${name}" style="@style/EntryWidgetButton${variant}" android:contentDescription="@string/${name}">
    <ImageView style="@style/EntryWidgetIcon${variant}" android:src="@drawable/${name}"/>
    <TextView android:id="@+id/${name}_label" style="@style/EntryWidgetLabel${variant}" android:text="@string/${name}"/>
  </LinearLayout>`;
  });
  return `<LinearLayout ${NAMESPACE} android:id="@android:id/background" android:layout_width="match_parent" android:layout_height="match_parent" android:background="@drawable/entry_widget_background" android:baselineAligned="false" android:orientation="horizontal" android:padding="3dp">${buttons}
</LinearLayout>`;
}

/** EntryWidgetProvider.kt reads these arrays. */
function renderArrays(): string {
  return `<resources>
  <string-array name="entry_links" translatable="false">${renderActions((_name, action) => `<item>${getEntryLink(action)}</item>`)}</string-array>
  <array name="entry_widget_buttons">${renderActions((name) => `<item>@id/${name}</item>`)}</array>
  <array name="entry_widget_labels">${renderActions((name) => `<item>@id/${name}_label</item>`)}</array>
</resources>`;
}

function renderColors(colors: Record<string, string>): string {
  const items = Object.entries(colors).map(
    ([name, color]) => `  <color name="entry_widget_${name}">${color}</color>\n`,
  );
  return `<resources>\n${items.join('')}</resources>`;
}

function renderShortcuts(applicationId: string): string {
  const shortcuts = renderActions(
    (name, action) => `
  <shortcut android:shortcutId="${action.id}" android:icon="@drawable/${name}_shortcut" android:shortcutShortLabel="@string/${name}">
    <intent android:action="android.intent.action.VIEW" android:data="${getEntryLink(action)}" android:targetPackage="${applicationId}" android:targetClass="${MODULE_PACKAGE}.ShortcutActivity"/>
  </shortcut>`,
  );
  return `<shortcuts ${NAMESPACE}>${shortcuts}\n</shortcuts>`;
}

/** The resources that depend on the action table or the palette, by path under `res/`. */
export function renderEntryResources(applicationId: string): Record<string, string> {
  return {
    'layout/entry_widget.xml': renderWidgetLayout(),
    'values/entry_arrays.xml': renderArrays(),
    'values/entry_colors.xml': renderColors(WIDGET_COLORS.light),
    'values-night/entry_colors.xml': renderColors(WIDGET_COLORS.dark),
    'xml/entry_shortcuts.xml': renderShortcuts(applicationId),
    ...Object.fromEntries(
      ENTRY_ACTIONS.flatMap((action) => [
        [`drawable/${getResourceName(action)}.xml`, renderIcon(action)],
        [`drawable/${getResourceName(action)}_shortcut.xml`, renderShortcutIcon(action)],
      ]),
    ),
  };
}
