import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionTileProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  tint?: string;
}

/** A secondary action with its icon above its label, for use in a `ButtonRow`. */
export function ActionTile({ icon, label, tint, ...props }: ActionTileProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={styles.tile}>
      <Icon name={icon} tint={tint} />
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
