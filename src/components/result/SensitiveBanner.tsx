import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/Button';
import { ButtonRow } from '@/components/primitives/ButtonRow';
import { Notice } from '@/components/primitives/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { keepResultInHistory, storeResultInVault } from '@/services/scanner/scanResult';
import { useSetting } from '@/store/settingsStore';

export function SensitiveBanner({ isPrimary }: { isPrimary: boolean }) {
  const { t } = useTranslation();
  const services = useServices();
  const isIncognito = useSetting('incognito');
  return (
    <Notice tone="warning" icon="shield" title={t('result.sensitiveBanner')}>
      <ButtonRow>
        <Button
          variant={isPrimary ? 'primary' : 'secondary'}
          icon="lock"
          label={t('result.vault')}
          onPress={() => storeResultInVault(services)}
        />
        {!isIncognito && (
          <Button
            variant="secondary"
            label={t('result.keep')}
            onPress={() => keepResultInHistory(services.database)}
          />
        )}
      </ButtonRow>
    </Notice>
  );
}
