import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/primitives/IconButton';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import type { Point } from '@/domain/geometry';

/** A fraction of the photo's side. */
const STEP = 0.01;

const NUDGES = [
  { direction: 'left', offset: { x: -STEP, y: 0 } },
  { direction: 'up', offset: { x: 0, y: -STEP } },
  { direction: 'down', offset: { x: 0, y: STEP } },
  { direction: 'right', offset: { x: STEP, y: 0 } },
] as const;

/** The alternative to dragging: arrows that move the selected corner. */
export function NudgeButtons({
  cornerLabel,
  onNudge,
}: {
  cornerLabel: string;
  onNudge(offset: Point): void;
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="label" color="textSecondary" style={styles.label}>
        {cornerLabel}
      </Text>
      {NUDGES.map(({ direction, offset }) => (
        <IconButton
          key={direction}
          icon={`arrow-${direction}`}
          label={t(`editor.crop.nudge.${direction}`)}
          onPress={() => onNudge(offset)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
});
