import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {OptionRow} from '../rows/OptionRow';
import type {RowContent} from '../rows/RowLayout';
import {Sheet} from './Sheet';

type OptionSheetProps<Value> = {
  title: string;
  options: (RowContent & {value: Value})[];
  selectedValue?: Value | null;
  isOpen: boolean;
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Shown below the options. */
  children?: ReactNode;
};

export const OptionSheet = <Value extends string | number>({
  title,
  options,
  selectedValue,
  isOpen,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactElement => (
  <Sheet title={title} isOpen={isOpen} onClose={onClose}>
    <View role="radiogroup">
      {options.map(({value, ...content}) => (
        <OptionRow
          key={value}
          {...content}
          isSelected={value === selectedValue}
          onPress={() => {
            onClose();
            onSelect(value);
          }}
        />
      ))}
    </View>
    {children}
  </Sheet>
);
