import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type OptionContent, OptionRow } from './OptionRow';
import { Sheet, type SheetVisibilityProps } from './Sheet';

interface OptionSheetProps<Value> extends SheetVisibilityProps {
  title: string;
  options: readonly (OptionContent & { value: Value })[];
  /** The current choice. Without it, the options are a menu of actions. */
  selectedValue?: Value;
  /** Called after `onClose`. */
  onSelect(value: Value): void;
}

/** A short list of choices or actions, which closes when one is pressed. */
export function OptionSheet<Value extends string>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  const isMenu = selectedValue === undefined;
  return (
    <Sheet {...sheetProps}>
      <View role={isMenu ? undefined : 'radiogroup'}>
        {options.map(({ value, ...content }) => (
          <OptionRow
            key={value}
            {...content}
            role={isMenu ? 'button' : 'radio'}
            isSelected={value === selectedValue}
            onPress={() => {
              sheetProps.onClose();
              onSelect(value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
