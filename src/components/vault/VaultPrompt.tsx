import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/primitives/IconButton';
import { Overlay } from '@/components/primitives/Overlay';
import { Screen } from '@/components/primitives/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useVaultVisibility } from '@/hooks/vault/useVaultVisibility';
import { changePin } from '@/services/vault/vaultSetup';
import { useVaultStore } from '@/store/vaultStore';

import { PinSetup } from './PinSetup';
import { VaultGate } from './VaultGate';

function cancelPrompt(): void {
  useVaultStore.setState({ isChangingPin: false });
  useVaultStore.getState().settleSessionRequest?.(null);
}

/** Covers the current screen or sheet to unlock the vault, and then to change the PIN if that was asked for. */
export function VaultPrompt() {
  const { t } = useTranslation();
  const services = useServices();
  const { bottomPadding } = useScreenLayout();
  const canChangePin = useVaultStore((state) => state.isChangingPin && state.session !== null);
  useVaultVisibility(true);
  return (
    <Overlay label={t('tabs.vault')} onClose={cancelPrompt}>
      <Screen>
        <View style={[styles.content, { paddingBottom: bottomPadding }]}>
          <IconButton icon="x" label={t('common.cancel')} onPress={cancelPrompt} style={styles.cancel} />
          {canChangePin ? (
            <PinSetup title={t('vault.setup.newTitle')} onSubmit={(pin) => changePin(services, pin)} />
          ) : (
            <VaultGate />
          )}
        </View>
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, cancel: { position: 'absolute', zIndex: 1 } });
