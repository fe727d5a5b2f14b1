import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdBanner } from '@/components/ads/AdBanner';
import { RecommendationCard } from '@/components/ads/RecommendationCard';
import { ActionTile } from '@/components/primitives/ActionTile';
import { Button } from '@/components/primitives/Button';
import { ButtonRow } from '@/components/primitives/ButtonRow';
import { RevealButton } from '@/components/primitives/RevealButton';
import { Text } from '@/components/primitives/Text';
import { useServices } from '@/contexts/ServicesContext';
import { maskWifiPassword, PASSWORD_MASK } from '@/domain/payload/maskWifiPassword';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useScreenProtection } from '@/hooks/vault/useScreenProtection';
import { copyText } from '@/services/actions/copyText';
import { runExternalAction } from '@/services/actions/runExternalAction';
import { copySecret } from '@/services/vault/copySecret';
import { storeCodesInVault } from '@/services/vault/storeInVault';
import type { ScanResult } from '@/store/scannerStore';
import { useSetting } from '@/store/settingsStore';

import { CodeDialog } from './CodeDialog';
import type { ScanDescription } from './describeScan';
import { PayloadActions } from './PayloadActions';
import { PayloadFields } from './PayloadFields';
import { RawValue } from './RawValue';
import { SensitiveBanner } from './SensitiveBanner';
import { StarTile } from './StarTile';

const SECRET_MASK = `${PASSWORD_MASK} ${PASSWORD_MASK}`;

interface ResultContentProps {
  result: ScanResult;
  description: ScanDescription;
  onClose(): void;
}

export function ResultContent({ result, description, onClose }: ResultContentProps) {
  const { t } = useTranslation();
  const services = useServices();
  const isIncognito = useSetting('incognito');
  const [isRevealed, setIsRevealed] = useState(false);
  const [isShowingCode, setIsShowingCode] = useState(false);
  const { record } = result;
  const { payload, sensitiveKind, isSecret, title, typeName } = description;
  const storage = result.origin === 'scan' ? result.storage : 'stored';
  const maskedValue = isSecret ? SECRET_MASK : maskWifiPassword(record.value);
  const hasMask = maskedValue !== record.value;
  // Such a value is copied only through the Copy button, which clears the clipboard later.
  const isConfidential = hasMask || sensitiveKind !== null;

  const isExposed = hasMask && (isRevealed || isShowingCode);
  const isInBackground = useAppStatus() === 'background';
  if (isExposed && isInBackground) {
    setIsRevealed(false);
    setIsShowingCode(false);
  }
  // The app switcher may take its picture before the masked value has been drawn.
  useScreenProtection(isExposed || (hasMask && isInBackground));
  useAnnouncement(`${typeName}: ${title}`);

  const copyValue = () => void (isConfidential ? copySecret(services, record.value) : copyText(record.value));
  const shareValue = () => runExternalAction('share', () => services.shareText(record.value), copyValue);
  const moveToVault = async () => {
    if (await storeCodesInVault(services, [record])) onClose();
  };

  return (
    <>
      <PayloadFields isSelectable={!isConfidential} payload={payload} isRevealed={isRevealed} />
      <RawValue
        text={isRevealed ? record.value : maskedValue}
        isUrl={payload.type === 'url'}
        isSelectable={!isConfidential}
        action={hasMask && <RevealButton isRevealed={isRevealed} onChange={setIsRevealed} />}
      />
      {!isSecret && <PayloadActions payload={payload} onCopy={copyValue} />}
      {storage === 'undecided' && <SensitiveBanner isPrimary={isSecret} />}
      <ButtonRow>
        {(isSecret || payload.type !== 'text') && (
          <ActionTile icon="copy" label={t('common.copy')} onPress={copyValue} />
        )}
        <ActionTile icon="share-2" label={t('common.share')} onPress={shareValue} />
        {storage === 'stored' && !isIncognito && <StarTile record={record} />}
        {storage !== 'undecided' && (
          <ActionTile
            icon="material:qrcode"
            label={t('result.showCode')}
            onPress={() => setIsShowingCode(true)}
          />
        )}
      </ButtonRow>
      {result.origin === 'history' && (
        <Button variant="secondary" icon="lock" label={t('result.moveToVault')} onPress={moveToVault} />
      )}
      {result.origin === 'scan' && isIncognito && (
        <Text variant="bodySmall" color="textMuted" align="center">
          {t('result.incognito')}
        </Text>
      )}
      {!isConfidential && (
        <>
          <RecommendationCard payload={payload} />
          <AdBanner slot="result" />
        </>
      )}
      {isShowingCode && <CodeDialog code={record} title={title} onClose={() => setIsShowingCode(false)} />}
    </>
  );
}
