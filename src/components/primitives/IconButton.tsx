import { CAMERA_COLORS } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_TINTS = {
  filled: undefined,
  plain: undefined,
  camera: CAMERA_COLORS.foreground,
  cameraActive: CAMERA_COLORS.onForeground,
};

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof ICON_TINTS;
  tint?: string;
}

export function IconButton({ icon, label, variant = 'filled', tint, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, styles[variant], style]}>
      <Icon name={icon} tint={tint ?? ICON_TINTS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  filled: { backgroundColor: colors.surfaceRaised },
  plain: {},
  camera: { backgroundColor: CAMERA_COLORS.control },
  cameraActive: { backgroundColor: CAMERA_COLORS.foreground },
}));
