import { renderStringCatalog, renderWidgetData } from '../ios/widgetResources';
import { NATIVE_STRINGS } from '../nativeStrings';
import withAndroidEntryPoints from '../withAndroidEntryPoints';
import withIosEntryPoints from '../withIosEntryPoints';

async function runMod(plugin, platform, modName, input) {
  const config = plugin({ name: 'Example', slug: 'example' }, { applicationId: 'org.example' });
  const modResults = JSON.parse(JSON.stringify(input));
  return (await config.mods[platform][modName]({ ...config, modResults, modRequest: {} })).modResults;
}

const listNames = (elements) => elements.map(({ $ }) => $['android:name'].split('.').pop());

test('the Android plugin adds its components once and keeps those of other plugins', async () => {
  const createElement = (name) => ({ $: { 'android:name': name } });
  const application = {
    ...createElement('.MainApplication'),
    activity: [createElement('.MainActivity')],
    service: [createElement('.OtherService')],
  };
  const result = await runMod(withAndroidEntryPoints, 'android', 'manifest', {
    manifest: { application: [application] },
  });

  const { activity, service, receiver } = result.manifest.application[0];
  expect(listNames(service)).toEqual(['OtherService', 'ScanTileService', 'DocumentTileService']);
  expect(listNames(receiver)).toEqual(['EntryWidgetProvider']);
  expect(listNames(activity)).toEqual(['MainActivity', 'ShortcutActivity']);
  expect(listNames(activity[0]['meta-data'])).toEqual(['shortcuts']);
  expect(activity[1].$).toMatchObject({ 'android:taskAffinity': '', 'android:exported': 'false' });
  expect(await runMod(withAndroidEntryPoints, 'android', 'manifest', result)).toEqual(result);
});

test('the Android plugin resets a replayed launch intent before React Native reads it', async () => {
  const result = await runMod(withAndroidEntryPoints, 'android', 'mainActivity', {
    contents: '{\n    super.onCreate(null)\n}',
  });

  expect(result.contents).toMatch(/makeMainActivity.*super\.onCreate/s);
  expect(await runMod(withAndroidEntryPoints, 'android', 'mainActivity', result)).toEqual(result);
});

test('the iOS plugin adds its scheme and shortcuts once', async () => {
  const result = await runMod(withIosEntryPoints, 'ios', 'infoPlist', {
    CFBundleURLTypes: [{ CFBundleURLSchemes: ['app'] }],
  });

  expect(result.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual(['app', 'scanwren']);
  expect(result.UIApplicationShortcutItems).toHaveLength(4);
  expect(await runMod(withIosEntryPoints, 'ios', 'infoPlist', result)).toEqual(result);
});

test('the iOS widget gets the palette and every translation', () => {
  expect(renderWidgetData()).toContain('primary: Color(red: 0.1137, green: 0.3059, blue: 0.8471)');
  const { localizations } = JSON.parse(renderStringCatalog()).strings.entry_generate;
  expect(Object.keys(localizations)).toEqual(Object.keys(NATIVE_STRINGS));
  expect(localizations.de.stringUnit.value).toBe('QR erstellen');
});

test.each(Object.entries(NATIVE_STRINGS))(
  'the %s strings are complete and need no escaping',
  (_locale, strings) => {
    for (const [group, englishStrings] of Object.entries(NATIVE_STRINGS.en)) {
      expect(Object.keys(strings[group])).toEqual(Object.keys(englishStrings));
      // Expo writes `locales` values between double quotes without escaping them.
      for (const text of Object.values(strings[group])) expect(text).toMatch(/^[^"\\\n]+$/);
    }
  },
);
