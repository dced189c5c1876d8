import {View} from 'react-native';
import {ChoiceRow, ListRow, type ListRowProps} from '../ListRow';
import {Sheet} from './Sheet';

interface MenuSheetProps {
  title: string;
  items: readonly ListRowProps[];
  /** Also called before an item's `onPress`. */
  onClose(): void;
}

export function MenuSheet({title, items, onClose}: MenuSheetProps) {
  return (
    <Sheet title={title} isPadded={false} onClose={onClose}>
      {items.map(item => (
        <ListRow
          key={item.title}
          {...item}
          onPress={() => {
            onClose();
            item.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

interface ChoiceSheetProps<Value> {
  title: string;
  options: readonly {
    value: Value;
    title: string;
    subtitle?: string;
    disabled?: boolean;
  }[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** Also called before `onChange`. */
  onClose(): void;
}

/** A menu that selects one of a few values. */
export function ChoiceSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet title={title} isPadded={false} onClose={onClose}>
      <View role="radiogroup" collapsable={false} aria-label={title}>
        {options.map(({value: optionValue, ...rowProps}) => (
          <ChoiceRow
            key={optionValue}
            {...rowProps}
            isSelected={optionValue === value}
            onPress={() => {
              onClose();
              onChange(optionValue);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
