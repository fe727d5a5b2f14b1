import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/primitives/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { PASSWORD_MASK } from '@/domain/payload/maskWifiPassword';
import { getSeedWords } from '@/domain/sensitive/getSeedWords';
import { removeBidiControls } from '@/domain/text/removeBidiControls';

/** The text is not selectable, because a copy made by the system would never be cleared. */
export function SecretValue({ value, isRevealed }: { value: string; isRevealed: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const seedWords = getSeedWords(value);
  return (
    <View
      style={styles.grid}
      accessible={!isRevealed}
      role={isRevealed ? undefined : 'img'}
      aria-label={isRevealed ? undefined : t('vault.item.hidden')}
    >
      {seedWords ? (
        seedWords.map((word, index) => (
          <View key={index} accessible={isRevealed} style={[styles.cell, styles.wordCell]}>
            <Text variant="label" color="textMuted" align="right" style={styles.number}>
              {index + 1}
            </Text>
            <Text variant="bodyStrong" color={isRevealed ? 'text' : 'textMuted'} style={styles.word}>
              {isRevealed ? word : PASSWORD_MASK}
            </Text>
          </View>
        ))
      ) : (
        <View style={[styles.cell, styles.valueCell]}>
          <Text color={isRevealed ? 'text' : 'textMuted'}>
            {isRevealed ? removeBidiControls(value) : PASSWORD_MASK.repeat(2)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: { borderRadius: RADIUS.control, backgroundColor: colors.surfaceRaised },
  wordCell: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  valueCell: { flex: 1, padding: 14 },
  word: { flexShrink: 1 },
  number: { minWidth: 18 },
}));
