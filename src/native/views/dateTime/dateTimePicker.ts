import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {Platform} from 'react-native';

import type {DateTimePicker, DateTimePickerOptions} from '../../../shared/dependencies/views';
import {InlineDateTimePicker} from './InlineDateTimePicker';
import {buildPickerProps, formatPickedValue} from './pickerValues';

const openDialog = (options: DateTimePickerOptions): Promise<string | null> =>
  new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...buildPickerProps(options),
      is24Hour: true,
      onValueChange: (_event, instant) => resolve(formatPickedValue(options.mode, instant)),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );

export const createDateTimePicker = (): DateTimePicker =>
  Platform.OS === 'android'
    ? {presentation: 'dialog', openDialog}
    : {presentation: 'inline', View: InlineDateTimePicker};
