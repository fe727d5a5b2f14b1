import { useState } from 'react';
import { View } from 'react-native';

import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { MenuRow, type MenuRowProps } from './MenuRow';
import type { SelectionProps } from './SegmentedControl';
import { Sheet } from './Sheet';

/** A settings row that shows its value and opens a sheet with the options. */
export function SelectRow<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  ...rowProps
}: SelectionProps<Value> & Pick<MenuRowProps, 'icon' | 'tint' | 'subtitle'>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectValue = (selectedValue: Value) => {
    setIsOpen(false);
    if (selectedValue !== value) onChange(selectedValue);
  };
  return (
    <>
      <MenuRow
        {...rowProps}
        title={label}
        value={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          <RowGroup>
            {options.map((option) => (
              <ListRow
                key={option.value}
                title={option.label}
                role="radio"
                aria-checked={option.value === value}
                onPress={() => selectValue(option.value)}
                trailing={option.value === value && <Icon name="check" color="primaryText" />}
              />
            ))}
          </RowGroup>
        </View>
      </Sheet>
    </>
  );
}
