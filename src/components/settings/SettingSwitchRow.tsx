import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/primitives/Icon';
import { SwitchRow } from '@/components/primitives/SwitchRow';
import { useSettingControl } from '@/hooks/useSettingControl';

interface SettingSwitchRowProps {
  settingKey: 'sound' | 'vibration' | 'incognito' | 'sensitiveDetection' | 'recommendations';
  icon: IconName;
  tint: string;
  onApplied?(): void;
  /** The switch turns off only if this resolves to true. */
  authorizeOff?(): Promise<boolean>;
}

export function SettingSwitchRow({
  settingKey,
  onApplied,
  authorizeOff,
  ...rowProps
}: SettingSwitchRowProps) {
  const { t } = useTranslation();
  const { value, onChange } = useSettingControl(settingKey, onApplied);
  const changeValue = async (isOn: boolean) => {
    if (isOn || !authorizeOff || (await authorizeOff())) onChange(isOn);
  };
  return (
    <SwitchRow
      {...rowProps}
      title={t(`settings.switches.${settingKey}.title`)}
      subtitle={t(`settings.switches.${settingKey}.subtitle`)}
      isOn={value}
      onChange={changeValue}
    />
  );
}
