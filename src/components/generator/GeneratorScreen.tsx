import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/navigation/TabHeader';
import { Chip, ChipRow } from '@/components/primitives/Chip';
import { Screen } from '@/components/primitives/Screen';
import { TYPE_ICONS } from '@/components/result/describeScan';
import { GENERATOR_TYPES, type GeneratorType } from '@/domain/generator/types';

import { GeneratorForm } from './GeneratorForm';

export function GeneratorScreen() {
  const { t } = useTranslation();
  const [activeType, setActiveType] = useState<GeneratorType>('text');
  return (
    <Screen
      isScrollable
      hasTabBar
      header={<TabHeader title={t('tabs.generate')} subtitle={t('generator.subtitle')} />}
    >
      <ChipRow role="radiogroup" label={t('generator.typeLabel')}>
        {GENERATOR_TYPES.map((type) => (
          <Chip
            key={type}
            role="radio"
            icon={TYPE_ICONS[type]}
            label={t(`scanTypes.${type}`)}
            isSelected={type === activeType}
            onPress={() => setActiveType(type)}
          />
        ))}
      </ChipRow>
      {GENERATOR_TYPES.map((type) => (
        <GeneratorForm key={type} type={type} isActive={type === activeType} />
      ))}
    </Screen>
  );
}
