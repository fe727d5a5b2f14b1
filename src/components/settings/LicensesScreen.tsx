import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '@/components/navigation/StackHeader';
import { RowGroup } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { ListRow } from '@/components/primitives/ListRow';
import { Screen } from '@/components/primitives/Screen';
import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import { useScreenLayout } from '@/hooks/useScreenLayout';

import licenses from '../../../assets/licenses.json';

export function LicensesScreen() {
  const { t } = useTranslation();
  const { bottomPadding } = useScreenLayout();
  const [openPackage, setOpenPackage] = useState<(typeof licenses.packages)[number] | null>(null);
  return (
    <Screen header={<StackHeader title={t('settings.licenses')} />}>
      <FlashList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingBottom: bottomPadding }}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <RowGroup>
              <ListRow
                title={item.name}
                subtitle={item.license}
                trailing={<Icon name="chevron-right" color="textMuted" />}
                onPress={() => setOpenPackage(item)}
              />
            </RowGroup>
          </View>
        )}
      />
      <Sheet
        isOpen={openPackage !== null}
        title={openPackage?.name ?? ''}
        overline={openPackage?.license}
        onClose={() => setOpenPackage(null)}
      >
        <Text selectable variant="bodySmall" color="textSecondary">
          {openPackage && licenses.texts[openPackage.textIndex]}
        </Text>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.sm } });
