import type {LucideIcon} from 'lucide-react-native';
import {type ReactElement, useState} from 'react';

import {OptionSheet} from '../../shared/ui/overlays/OptionSheet';
import {ActionRow} from '../../shared/ui/rows/ActionRow';

type ChoiceRowProps<Value> = {
  icon: LucideIcon;
  title: string;
  values: Value[];
  selectedValue: Value;
  getValueTitle: (value: Value) => string;
  onSelect: (value: Value) => void;
};

/** Shows a setting's value, and opens a sheet to change it. */
export const ChoiceRow = <Value extends string>({
  icon,
  title,
  values,
  selectedValue,
  getValueTitle,
  onSelect,
}: ChoiceRowProps<Value>): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionRow
        icon={icon}
        title={title}
        subtitle={getValueTitle(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={title}
        options={values.map(value => ({value, title: getValueTitle(value)}))}
        selectedValue={selectedValue}
        isOpen={isOpen}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
