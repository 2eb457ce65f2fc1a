import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import type {FieldOption} from '../../../features/diaries/definitions/diaryField';
import {SPACING} from '../../../shared/theme/metrics';
import {ChoiceChip} from '../../../shared/ui/buttons/ChoiceChip';
import {ChoiceGroup} from './ChoiceGroup';
import type {FieldControlProps} from './fieldProps';

type ChipFieldProps = FieldControlProps & {role: 'radio' | 'checkbox'; options: FieldOption[]};

/** The input is one value for radio buttons, and a list for checkboxes. */
export const ChipField = ({control, name, label, role, options}: ChipFieldProps): ReactElement => {
  const {field, fieldState} = useController({control, name});
  const isRadio = role === 'radio';
  const checkedValues: string[] = isRadio ? [field.value] : field.value;
  const toggleValue = (value: string): string[] =>
    checkedValues.includes(value)
      ? checkedValues.filter(other => other !== value)
      : [...checkedValues, value];

  return (
    <ChoiceGroup
      label={label}
      role={isRadio ? 'radiogroup' : 'group'}
      error={fieldState.error?.message}>
      {options.map(({value, title}) => (
        <ChoiceChip
          key={value}
          role={role}
          title={title}
          isChecked={checkedValues.includes(value)}
          style={isRadio && styles.radio}
          onPress={() => field.onChange(isRadio ? value : toggleValue(value))}
        />
      ))}
    </ChoiceGroup>
  );
};

const styles = StyleSheet.create({
  radio: {flexGrow: 1, paddingHorizontal: SPACING.tight},
});
