import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

const MATERIAL_PREFIX = 'material:';

type FeatherName = keyof typeof Feather.glyphMap;
type MaterialName = keyof typeof MaterialCommunityIcons.glyphMap;

/** A Feather glyph, or a MaterialCommunityIcons glyph where Feather has none. */
export type IconName = FeatherName | `${typeof MATERIAL_PREFIX}${MaterialName}`;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A literal colour that overrides `color`. */
  tint?: string;
}

/** A decorative glyph. The control that contains it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text', tint }: IconProps) {
  const { colors } = useTheme();
  const glyphProps = { size, color: tint ?? colors[color], 'aria-hidden': true };
  return name.startsWith(MATERIAL_PREFIX) ? (
    <MaterialCommunityIcons name={name.slice(MATERIAL_PREFIX.length) as MaterialName} {...glyphProps} />
  ) : (
    <Feather name={name as FeatherName} {...glyphProps} />
  );
}
