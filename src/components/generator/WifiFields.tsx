import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/primitives/Card';
import { SectionLabel } from '@/components/primitives/SectionLabel';
import { SegmentedControl } from '@/components/primitives/SegmentedControl';
import { SwitchRow } from '@/components/primitives/SwitchRow';
import { CATEGORY_TINTS } from '@/constants/colors';
import { type GeneratorDraft, type GeneratorError, WIFI_SECURITY_OPTIONS } from '@/domain/generator/types';

import { DraftField } from './DraftField';

export function WifiFields({ errors }: { errors: GeneratorError[] }) {
  const { t } = useTranslation();
  const { field: security } = useController<GeneratorDraft, 'security'>({ name: 'security' });
  const { field: hidden } = useController<GeneratorDraft, 'hidden'>({ name: 'hidden' });
  const password = useWatch<GeneratorDraft, 'password'>({ name: 'password' });
  const isOpenNetwork = security.value === 'nopass';
  return (
    <>
      <DraftField name="ssid" nextName="password" errors={errors} />
      <DraftField
        name="password"
        errors={errors}
        hint={isOpenNetwork && password ? t('generator.wifi.passwordUnused') : undefined}
        onChange={(text, previousText) => {
          if (isOpenNetwork && text.length > previousText.length) security.onChange('WPA');
        }}
      />
      <View>
        <SectionLabel>{t('generator.wifi.security')}</SectionLabel>
        <SegmentedControl
          label={t('generator.wifi.security')}
          options={WIFI_SECURITY_OPTIONS.map((value) => ({
            value,
            label: t(`generator.wifi.securityOptions.${value}`),
          }))}
          value={security.value}
          onChange={security.onChange}
        />
      </View>
      <RowGroup>
        <SwitchRow
          title={t('generator.wifi.hidden')}
          icon="eye-off"
          tint={CATEGORY_TINTS.wifi}
          isOn={hidden.value}
          onChange={hidden.onChange}
        />
      </RowGroup>
    </>
  );
}
