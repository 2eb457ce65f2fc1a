import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {DiaryFormControl} from '../../../features/diaries/useDiaryEntryForm';
import {splitWallClockTime, toWallClockTime} from '../../../features/diaries/wallClockTime';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {DateTimeField} from '../../../shared/ui/fields/DateTimeField';
import {FieldRow} from '../../../shared/ui/fields/FieldRow';

type RecordedAtFieldProps = {control: DiaryFormControl; dateLabel: string};

export const RecordedAtField = ({control, dateLabel}: RecordedAtFieldProps): ReactElement => {
  const {t} = useTranslation('diaries');
  const {today} = useCurrentTime();
  const {field, fieldState} = useController({control, name: 'recordedAt'});
  const value = splitWallClockTime(field.value);
  return (
    <FieldRow minFieldWidth={150}>
      <DateTimeField
        mode="date"
        label={dateLabel}
        value={value.date}
        maximumDate={today}
        onChange={date => field.onChange(toWallClockTime({...value, date}))}
      />
      <DateTimeField
        mode="time"
        label={t('form.time')}
        value={value.time}
        error={fieldState.error?.message}
        onChange={time => field.onChange(toWallClockTime({...value, time}))}
      />
    </FieldRow>
  );
};
