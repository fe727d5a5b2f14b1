import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StackHeader } from '@/components/navigation/StackHeader';
import { Card, RowGroup } from '@/components/primitives/Card';
import { MenuRow } from '@/components/primitives/MenuRow';
import { Notice } from '@/components/primitives/Notice';
import { Screen } from '@/components/primitives/Screen';
import { SectionLabel } from '@/components/primitives/SectionLabel';
import { Text } from '@/components/primitives/Text';
import { TINTS } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';
import { pickBackup } from '@/services/vault/backupFiles';
import { useVaultStore } from '@/store/vaultStore';

import { BackupExportForm } from './BackupExportForm';
import { BackupImportDialog } from './BackupImportDialog';

export function BackupScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const isEmpty = useVaultStore((state) => state.session?.items.length === 0);
  // Unlocking from another tab also mounts this screen, and its dialog would cover that tab.
  const isFocused = useIsFocused();
  return (
    <Screen isScrollable hasTabBar header={<StackHeader title={t('vault.backup.title')} />}>
      <Notice tone="primary" message={t('vault.backup.scope')} />
      <View>
        <SectionLabel>{t('vault.backup.exportTitle')}</SectionLabel>
        {isEmpty ? (
          <Card>
            <Text color="textMuted">{t('vault.backup.nothingToExport')}</Text>
          </Card>
        ) : (
          <BackupExportForm />
        )}
      </View>
      <View>
        <SectionLabel>{t('vault.backup.importTitle')}</SectionLabel>
        <RowGroup>
          <MenuRow
            icon="download"
            tint={TINTS.blue}
            title={t('vault.backup.pick')}
            subtitle={t('vault.backup.pickHint')}
            aria-label={t('vault.backup.pick')}
            hasChevron
            onPress={() => pickBackup(services)}
          />
        </RowGroup>
      </View>
      {isFocused && <BackupImportDialog />}
    </Screen>
  );
}
