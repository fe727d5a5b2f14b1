import { StyleSheet } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';

export interface MenuRowProps extends Omit<ListRowProps, 'leading'> {
  icon: IconName;
  tint: string;
  value?: string;
  hasChevron?: boolean;
}

/** A settings or menu row with a small tinted icon tile. */
export function MenuRow({ icon, tint, value, hasChevron, trailing, ...rowProps }: MenuRowProps) {
  const isValueBelow = useScreenLayout().isNarrow && !rowProps.subtitle;
  return (
    <ListRow
      {...rowProps}
      {...(isValueBelow && { subtitle: value })}
      leading={<IconTile icon={icon} tint={tint} size={36} />}
      trailing={
        <>
          {!!value && !isValueBelow && (
            <Text variant="bodySmall" color="textMuted" align="right" style={styles.value}>
              {value}
            </Text>
          )}
          {hasChevron && <Icon name="chevron-right" color="textMuted" />}
          {trailing}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '34%' } });
