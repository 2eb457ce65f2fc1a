import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {Platform} from 'react-native';

import type {DateTimePicker, DateTimePickerOptions} from '../../../shared/dependencies/views';
import {appLifecycle} from '../../device/appLifecycle';
import {InlineDateTimePicker} from './InlineDateTimePicker';
import {buildPickerProps, formatPickedValue} from './pickerValues';

const openDialog = (options: DateTimePickerOptions): Promise<string | null> => {
  // The dialog has its own window, above the app lock. Android cannot dismiss it in the background.
  const unsubscribeFromState = appLifecycle.subscribeToState(
    state => state === 'active' && DateTimePickerAndroid.dismiss(options.mode),
  );
  return new Promise<string | null>((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...buildPickerProps(options),
      is24Hour: true,
      onValueChange: (_event, instant) => resolve(formatPickedValue(options.mode, instant)),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  ).finally(unsubscribeFromState);
};

export const createDateTimePicker = (): DateTimePicker =>
  Platform.OS === 'android'
    ? {presentation: 'dialog', openDialog}
    : {presentation: 'inline', View: InlineDateTimePicker};
