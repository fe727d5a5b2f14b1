import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/primitives/Card';
import { MenuRow } from '@/components/primitives/MenuRow';
import { SectionLabel } from '@/components/primitives/SectionLabel';
import { SelectRow } from '@/components/primitives/SelectRow';
import { SwitchRow } from '@/components/primitives/SwitchRow';
import { TINTS } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';
import { CLIPBOARD_CLEAR_SECONDS } from '@/domain/settings';
import { AUTO_LOCK_SECONDS, DEFAULT_AUTO_LOCK_SECONDS } from '@/domain/vault';
import { formatDelay } from '@/services/vault/formatDelay';
import { requestSession } from '@/services/vault/unlockVault';
import { loadVault } from '@/services/vault/vaultConfig';
import {
  setAutoLockSeconds,
  setBiometricEnabled,
  setClipboardClearSeconds,
} from '@/services/vault/vaultSettings';
import { useSetting } from '@/store/settingsStore';
import { useVaultStore } from '@/store/vaultStore';

import { ResetVaultDialog } from './ResetVaultDialog';
import { BIOMETRIC_ICONS } from './vaultIcons';

function createDelayOptions<Seconds extends number>(values: readonly Seconds[]) {
  return values.map((value) => ({ value, label: formatDelay(value) }));
}

export function VaultSettingsSection() {
  const { t } = useTranslation();
  const services = useServices();
  const config = useVaultStore((state) => state.config);
  // The switch stays while it is on, so that it can be turned off after the last enrolment is removed.
  const biometricType = useVaultStore(
    (state) => state.biometricType ?? (config?.biometricEnabled ? 'fingerprint' : null),
  );
  const clipboardClearSeconds = useSetting('clipboardClearSeconds');
  const [isResetOpen, setIsResetOpen] = useState(false);
  useEffect(() => void loadVault(services), [services]);

  return (
    <View>
      <SectionLabel>{t('tabs.vault')}</SectionLabel>
      <RowGroup>
        <SelectRow
          icon="material:timer-outline"
          tint={TINTS.violet}
          label={t('vault.settings.autoLock')}
          options={createDelayOptions(AUTO_LOCK_SECONDS)}
          value={config?.autoLockSeconds ?? DEFAULT_AUTO_LOCK_SECONDS}
          onChange={(seconds) => setAutoLockSeconds(services, seconds)}
        />
        <SelectRow
          icon="clipboard"
          tint={TINTS.violet}
          label={t('vault.settings.clipboard')}
          options={createDelayOptions(CLIPBOARD_CLEAR_SECONDS)}
          value={clipboardClearSeconds}
          onChange={(seconds) => setClipboardClearSeconds(services, seconds)}
        />
        {config && biometricType && (
          <SwitchRow
            icon={BIOMETRIC_ICONS[biometricType]}
            tint={TINTS.violet}
            title={t(`vault.biometrics.label.${biometricType}`)}
            isOn={config.biometricEnabled}
            onChange={(isOn) => setBiometricEnabled(services, isOn)}
          />
        )}
        <MenuRow
          icon="material:dialpad"
          tint={TINTS.violet}
          title={t(config ? 'vault.settings.changePin' : 'vault.setup.title')}
          hasChevron
          onPress={() => (config ? useVaultStore.setState({ isChangingPin: true }) : requestSession())}
        />
        {config && (
          <MenuRow
            icon="trash-2"
            tint={TINTS.rose}
            title={t('vault.reset.action')}
            isDestructive
            onPress={() => setIsResetOpen(true)}
          />
        )}
      </RowGroup>
      {isResetOpen && <ResetVaultDialog onClose={() => setIsResetOpen(false)} />}
    </View>
  );
}
