import type {ReactElement} from 'react';

import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {
  splitWallClockTime,
  toWallClockTime,
  type WallClockTime,
} from '../../../shared/datetime/wallClockTime';
import {DateTimeField} from '../../../shared/ui/fields/DateTimeField';
import {FieldRow} from '../../../shared/ui/fields/FieldRow';

type WallClockFieldProps = {
  dateLabel: string;
  timeLabel: string;
  value: WallClockTime;
  error?: string;
  onChange: (value: WallClockTime) => void;
};

export const WallClockField = ({
  dateLabel,
  timeLabel,
  value,
  error,
  onChange,
}: WallClockFieldProps): ReactElement => {
  const {today} = useCurrentTime();
  const dateTime = splitWallClockTime(value);
  return (
    <FieldRow minFieldWidth={150}>
      <DateTimeField
        mode="date"
        label={dateLabel}
        value={dateTime.date}
        maximumDate={today}
        onChange={date => onChange(toWallClockTime({...dateTime, date}))}
      />
      <DateTimeField
        mode="time"
        label={timeLabel}
        value={dateTime.time}
        error={error}
        onChange={time => onChange(toWallClockTime({...dateTime, time}))}
      />
    </FieldRow>
  );
};
