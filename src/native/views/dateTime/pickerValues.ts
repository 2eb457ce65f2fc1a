import {toInstant, toLocalDateTime} from '../../../shared/datetime/zonedTime';
import type {DateTimePickerOptions} from '../../../shared/dependencies/views';
import {clock} from '../../device/clock';

type PickerMode = DateTimePickerOptions['mode'];

type PickerProps = {
  mode: PickerMode;
  timeZoneName: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
};

// Times use UTC, where no clock change skips an hour. Dates use the phone's zone, in which
// Android's calendar applies the minimum and maximum.
const getPickerTimeZone = (mode: PickerMode): string =>
  mode === 'time' ? 'UTC' : clock.getTimeZone();

/** The native pickers work on instants, while the app's values have no time zone. */
export const buildPickerProps = ({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerOptions): PickerProps => {
  const timeZoneName = getPickerTimeZone(mode);
  if (mode === 'time') {
    return {mode, timeZoneName, value: toInstant({date: '2000-01-01', time: value}, timeZoneName)};
  }
  const getNoon = (date: string): Date => toInstant({date, time: '12:00'}, timeZoneName);
  return {
    mode,
    timeZoneName,
    value: getNoon(value),
    minimumDate: minimumDate ? getNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? getNoon(maximumDate) : undefined,
  };
};

export const formatPickedValue = (mode: PickerMode, instant: Date): string =>
  toLocalDateTime(instant, getPickerTimeZone(mode))[mode];
