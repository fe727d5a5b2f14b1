import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClearHistoryRow } from '@/components/history/ClearHistoryRow';
import { StackHeader } from '@/components/navigation/StackHeader';
import { RowGroup } from '@/components/primitives/Card';
import { MenuRow } from '@/components/primitives/MenuRow';
import { Screen } from '@/components/primitives/Screen';
import { SectionLabel } from '@/components/primitives/SectionLabel';
import { VaultSettingsSection } from '@/components/vault/VaultSettingsSection';
import { TINTS } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useSnackbarOffset } from '@/hooks/useSnackbarOffset';
import { authorizeWeakening } from '@/services/vault/vaultSettings';

import { AppearanceSection } from './AppearanceSection';
import { FeedbackSection } from './FeedbackSection';
import { SettingSwitchRow } from './SettingSwitchRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const services = useServices();
  useSnackbarOffset(useScreenLayout().bottomPadding);
  return (
    <Screen isScrollable header={<StackHeader title={t('common.settings')} />}>
      <AppearanceSection />
      <FeedbackSection />
      <View>
        <SectionLabel>{t('settings.privacy')}</SectionLabel>
        <RowGroup>
          <SettingSwitchRow settingKey="incognito" icon="eye-off" tint={TINTS.violet} />
          <SettingSwitchRow
            settingKey="sensitiveDetection"
            icon="shield"
            tint={TINTS.violet}
            authorizeOff={() => authorizeWeakening(services)}
          />
          <SettingSwitchRow settingKey="recommendations" icon="shopping-bag" tint={TINTS.violet} />
          <ClearHistoryRow />
        </RowGroup>
      </View>
      <VaultSettingsSection />
      <View>
        <SectionLabel>{t('settings.about')}</SectionLabel>
        <RowGroup>
          <MenuRow
            icon="lock"
            tint={TINTS.slate}
            title={t('settings.privacyPage')}
            hasChevron
            onPress={() => router.navigate('/settings/privacy')}
          />
          <MenuRow
            icon="code"
            tint={TINTS.slate}
            title={t('settings.licenses')}
            hasChevron
            onPress={() => router.navigate('/settings/licenses')}
          />
          <MenuRow
            icon="info"
            tint={TINTS.slate}
            title={t('settings.version')}
            value={Constants.expoConfig?.version}
          />
        </RowGroup>
      </View>
    </Screen>
  );
}
