import { useState, type ReactElement } from 'react';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { SmallButton } from '../../components/ui/SmallButton';
import type { IconName } from '../../theme/actionStyles';
import { colors } from '../../theme/tokens';

interface FilterOption<Value> {
  /** Null selects everything. */
  value: Value | null;
  label: string;
  icon: IconName;
  color?: string;
}

interface FilterMenuProps<Value> {
  title: string;
  options: FilterOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export const FilterMenu = <Value extends string>({
  title,
  options,
  value,
  onChange,
}: FilterMenuProps<Value>): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find(option => option.value === value)?.label ?? title;
  return (
    <>
      <SmallButton
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        trailingIcon="chevron-down"
        color={value === null ? colors.text : colors.points}
        borderColor={value === null ? colors.border : colors.points}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        {options.map(option => (
          <ListRow
            key={option.label}
            icon={option.icon}
            iconColor={option.color}
            title={option.label}
            isSelected={option.value === value}
            trailing={
              option.value === value ? (
                <Icon name="check-bold" color={colors.keep} />
              ) : null
            }
            onPress={() => {
              setIsOpen(false);
              onChange(option.value);
            }}
          />
        ))}
      </Sheet>
    </>
  );
};
