import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/primitives/ActionTile';
import { Button } from '@/components/primitives/Button';
import { ButtonRow } from '@/components/primitives/ButtonRow';
import { Card } from '@/components/primitives/Card';
import { CodeDialog } from '@/components/result/CodeDialog';
import { PayloadActions } from '@/components/result/PayloadActions';
import { PayloadFields } from '@/components/result/PayloadFields';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { parsePayload } from '@/domain/payload/parsePayload';
import type { DecodedCode } from '@/domain/scan';
import { copySecret } from '@/services/vault/copySecret';

import { SecretValue } from './SecretValue';

/** A decrypted value and its actions. `children` are further action tiles. */
export function VaultItemContent({
  code,
  label,
  children,
}: PropsWithChildren<{ code: DecodedCode; label: string }>) {
  const { t } = useTranslation();
  const services = useServices();
  const [isRevealed, setIsRevealed] = useState(false);
  const [isShowingCode, setIsShowingCode] = useState(false);
  const payload = parsePayload(code.value, code.format);
  const isText = payload.type === 'text';
  const copyValue = () => void copySecret(services, code.value);
  return (
    <>
      <Card>
        <SecretValue value={code.value} isRevealed={isRevealed} />
        <ButtonRow>
          <Button
            variant="secondary"
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(isRevealed ? 'common.hide' : 'common.reveal')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
          <Button
            variant="secondary"
            icon="material:qrcode"
            label={t('result.showCode')}
            onPress={() => setIsShowingCode(true)}
          />
        </ButtonRow>
      </Card>
      {(isRevealed || payload.type === 'wifi') && <PayloadFields payload={payload} isRevealed={isRevealed} />}
      <View style={styles.actions}>
        {!isText && <PayloadActions payload={payload} onCopy={copyValue} />}
        {isText && <Button size="large" icon="copy" label={t('common.copy')} onPress={copyValue} />}
        <ButtonRow>
          {!isText && <ActionTile icon="copy" label={t('common.copy')} onPress={copyValue} />}
          {children}
        </ButtonRow>
      </View>
      {isShowingCode && <CodeDialog code={code} title={label} onClose={() => setIsShowingCode(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: 'auto', gap: SPACING.md } });
