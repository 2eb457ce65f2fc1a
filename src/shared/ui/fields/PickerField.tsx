import {Picker} from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';

import {MIN_TARGET_SIZE} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {Button} from '../buttons/Button';
import {Sheet} from '../overlays/Sheet';
import {FieldButton} from './FieldButton';
import {FieldFrame, type FieldProps} from './FieldFrame';

type PickerFieldProps<Value> = FieldProps & {
  options: {value: Value; title: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

export const PickerField = <Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement => {
  const {t} = useTranslation('common');
  const {colors} = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {label} = fieldProps;
  const closeSheet = (): void => setIsSheetOpen(false);
  // The iOS picker is a tall wheel, so it opens in a sheet; Android's is a one-line dropdown.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={pickedValue => onChange(pickedValue)}
      dropdownIconColor={colors.textSecondary}
      itemStyle={{color: colors.textPrimary}}
      style={!isWheel && [styles.dropdown, {color: colors.textPrimary}]}>
      {options.map(option => (
        <Picker.Item key={option.value} value={option.value} label={option.title} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return <FieldFrame {...fieldProps}>{picker}</FieldFrame>;
  }
  return (
    <FieldFrame {...fieldProps}>
      <FieldButton
        label={label}
        text={options.find(option => option.value === value)?.title ?? null}
        icon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={label} isOpen={isSheetOpen} isDraggable={false} onClose={closeSheet}>
        {picker}
        <Button title={t('done')} onPress={closeSheet} />
      </Sheet>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  dropdown: {flex: 1, minHeight: MIN_TARGET_SIZE},
});
