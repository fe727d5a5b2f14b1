import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/primitives/Card';
import { SectionLabel } from '@/components/primitives/SectionLabel';
import { SegmentedControl } from '@/components/primitives/SegmentedControl';
import { SelectRow } from '@/components/primitives/SelectRow';
import { TINTS } from '@/constants/colors';
import { type Language, LANGUAGES, THEME_PREFERENCES } from '@/domain/settings';
import { useSettingControl } from '@/hooks/useSettingControl';

const LANGUAGE_ENDONYMS: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  hi: 'हिन्दी',
  zh: '简体中文',
};

export function AppearanceSection() {
  const { t } = useTranslation();
  const themeControl = useSettingControl('theme');
  const languageControl = useSettingControl('language');
  return (
    <>
      <View>
        <SectionLabel>{t('settings.appearance')}</SectionLabel>
        <SegmentedControl
          {...themeControl}
          label={t('settings.theme')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        />
      </View>
      <RowGroup>
        <SelectRow
          {...languageControl}
          icon="material:translate"
          tint={TINTS.blue}
          label={t('settings.language')}
          options={[
            { value: 'system', label: t('settings.systemLanguage') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_ENDONYMS[value] })),
          ]}
        />
      </RowGroup>
    </>
  );
}
