import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '@/components/navigation/StackHeader';
import { Card } from '@/components/primitives/Card';
import { IconTile } from '@/components/primitives/IconTile';
import { Screen } from '@/components/primitives/Screen';
import { Text } from '@/components/primitives/Text';
import { TINTS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

const TOPICS = [
  { name: 'device', icon: 'smartphone', tint: TINTS.blue },
  { name: 'camera', icon: 'camera', tint: TINTS.teal },
  { name: 'vault', icon: 'lock', tint: TINTS.violet },
  { name: 'ads', icon: 'tag', tint: TINTS.amber },
  { name: 'control', icon: 'trash-2', tint: TINTS.rose },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen isScrollable header={<StackHeader title={t('settings.privacyPage')} />}>
      {TOPICS.map(({ name, icon, tint }) => (
        <Card key={name} tabIndex={0}>
          <View style={styles.header}>
            <IconTile icon={icon} tint={tint} size={36} />
            <Text role="heading" variant="subtitle" style={styles.title}>
              {t(`settings.privacyTopics.${name}.title`)}
            </Text>
          </View>
          <Text color="textSecondary">{t(`settings.privacyTopics.${name}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
