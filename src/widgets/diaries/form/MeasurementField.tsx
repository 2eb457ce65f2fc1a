import type {ReactElement} from 'react';
import type {FieldPath} from 'react-hook-form';

import type {DiaryFormValues} from '../../../features/diaries/diaryFormValues';
import type {MeasurementRange} from '../../../features/diaries/measurementRanges';
import type {DiaryFormControl} from '../../../features/diaries/useDiaryEntryForm';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';

type MeasurementFieldProps = {
  control: DiaryFormControl;
  name: FieldPath<DiaryFormValues>;
  range: MeasurementRange;
  label: string;
  hint?: string;
  autoFocus?: boolean;
};

export const MeasurementField = ({range, ...fieldProps}: MeasurementFieldProps): ReactElement => (
  <FormTextField
    {...fieldProps}
    unit={range.unit}
    inputMode={range.fractionDigits === 0 ? 'numeric' : 'decimal'}
  />
);
