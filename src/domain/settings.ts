export const LANGUAGES = ['en', 'de', 'es', 'fr', 'hi', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;
export const SOUND_TONES = ['chirp', 'beep', 'chime'] as const;
export const VIBRATION_STRENGTHS = ['light', 'strong'] as const;
export const CLIPBOARD_CLEAR_SECONDS = [10, 30, 60, 120] as const;
export const MIN_SOUND_VOLUME = 0.1;

interface SettingDefinition<Value> {
  defaultValue: Value;
  isValid(value: unknown): boolean;
}

function defineChoice<const Value>(
  options: readonly Value[],
  defaultValue: NoInfer<Value>,
): SettingDefinition<Value> {
  return { defaultValue, isValid: (value) => options.includes(value as Value) };
}

function defineSwitch(defaultValue: boolean): SettingDefinition<boolean> {
  return defineChoice([true, false], defaultValue);
}

const SETTING_DEFINITIONS = {
  theme: defineChoice(THEME_PREFERENCES, 'system'),
  language: defineChoice(['system', ...LANGUAGES], 'system'),
  sound: defineSwitch(true),
  soundTone: defineChoice(SOUND_TONES, 'chirp'),
  soundVolume: {
    defaultValue: 0.7,
    isValid: (value: unknown) => typeof value === 'number' && value >= MIN_SOUND_VOLUME && value <= 1,
  },
  vibration: defineSwitch(true),
  vibrationStrength: defineChoice(VIBRATION_STRENGTHS, 'strong'),
  incognito: defineSwitch(false),
  sensitiveDetection: defineSwitch(true),
  clipboardClearSeconds: defineChoice(CLIPBOARD_CLEAR_SECONDS, 30),
  recommendations: defineSwitch(true),
  lastInterstitialAt: {
    defaultValue: null as string | null,
    isValid: (value: unknown) => typeof value === 'string' && !Number.isNaN(Date.parse(value)),
  },
  autoCapture: defineSwitch(true),
  saveFormat: defineChoice(['jpeg', 'png'], 'jpeg'),
  shareFormat: defineChoice(['jpeg', 'png', 'pdf'], 'jpeg'),
  exportSize: defineChoice(['small', 'medium', 'full'], 'full'),
  pdfPaperSize: defineChoice(['a4', 'letter', 'fit'], 'a4'),
};

export type SettingKey = keyof typeof SETTING_DEFINITIONS;
export type Settings = { [Key in SettingKey]: (typeof SETTING_DEFINITIONS)[Key]['defaultValue'] };

/** Replaces each missing or invalid entry of `storedValues` with its own default. */
export function resolveSettings(storedValues: Record<string, unknown>): Settings {
  const entries = Object.entries(SETTING_DEFINITIONS).map(([key, { defaultValue, isValid }]) => [
    key,
    isValid(storedValues[key]) ? storedValues[key] : defaultValue,
  ]);
  return Object.fromEntries(entries) as Settings;
}

/** `systemLanguageTags` are BCP 47 tags in the user's order of preference. */
export function resolveLanguage(preference: Settings['language'], systemLanguageTags: string[]): Language {
  if (preference !== 'system') return preference;
  const supportedLanguages = systemLanguageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.split('-')[0].toLowerCase()),
  );
  return supportedLanguages[0] ?? 'en';
}
