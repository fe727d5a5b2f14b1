import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel } from '@/components/primitives/SectionLabel';
import { SegmentedControl } from '@/components/primitives/SegmentedControl';
import type { ExportDestination, ExportOptions } from '@/domain/export/exportOptions';
import type { Settings } from '@/domain/settings';
import { useSettingControl } from '@/hooks/useSettingControl';

type OptionKey = 'saveFormat' | 'shareFormat' | 'exportSize' | 'pdfPaperSize';

type OptionFieldProps = {
  [Key in OptionKey]: { label: string; settingKey: Key; values: Settings[Key][] };
}[OptionKey];

function OptionField({ label, settingKey, values }: OptionFieldProps) {
  const { t } = useTranslation();
  const settingControl = useSettingControl(settingKey);
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <SegmentedControl
        label={label}
        options={values.map((value) => ({ value, label: t(`export.options.${value}`) }))}
        {...settingControl}
      />
    </View>
  );
}

export function ExportOptionFields({
  destination,
  options,
}: {
  destination: ExportDestination;
  options: ExportOptions;
}) {
  const { t } = useTranslation();
  return (
    <>
      {destination === 'gallery' ? (
        <OptionField label={t('export.format')} settingKey="saveFormat" values={['jpeg', 'png']} />
      ) : (
        <OptionField label={t('export.format')} settingKey="shareFormat" values={['jpeg', 'png', 'pdf']} />
      )}
      {options.format === 'pdf' && (
        <OptionField label={t('export.paper')} settingKey="pdfPaperSize" values={['a4', 'letter', 'fit']} />
      )}
      <OptionField label={t('export.size')} settingKey="exportSize" values={['small', 'medium', 'full']} />
    </>
  );
}
