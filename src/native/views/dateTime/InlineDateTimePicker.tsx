import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {InlineDateTimePickerProps} from '../../../shared/dependencies/views';
import {buildPickerProps, formatPickedValue} from './pickerValues';

export const InlineDateTimePicker = ({
  label,
  language,
  colorScheme,
  onChange,
  ...options
}: InlineDateTimePickerProps): ReactElement => (
  <NativeDateTimePicker
    {...buildPickerProps(options)}
    accessibilityLabel={label}
    display="spinner"
    // The region gives both languages a 24-hour clock, and the day before the month.
    locale={`${language}_DE`}
    themeVariant={colorScheme}
    style={styles.picker}
    onValueChange={(_event, instant) => onChange(formatPickedValue(options.mode, instant))}
  />
);

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
