import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';

/** One line instead of a `Notice`, whose height a small phone needs for the page. */
export function IncognitoNote() {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Icon name="eye-off" size={16} color="warningText" />
      <Text variant="label" color="warningText" style={styles.text}>
        {t('editor.incognito.note')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  text: { flexShrink: 1 },
});
