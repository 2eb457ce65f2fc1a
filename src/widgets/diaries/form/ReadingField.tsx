import type {ReactElement} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {NamedField} from '../../../features/diaries/diaryDefinitions';
import type {
  DiaryFormControl,
  DiaryFormSubject,
} from '../../../features/diaries/form/useDiaryEntryForm';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';
import {PickerField} from '../../../shared/ui/fields/PickerField';
import {AttackDurationField} from './AttackDurationField';
import {AttackIntakesField} from './AttackIntakesField';
import {CardSwitch} from './CardSwitch';
import {ChipField} from './ChipField';
import {PainScaleField} from './PainScaleField';

type ReadingFieldProps = {
  control: DiaryFormControl;
  subject: DiaryFormSubject;
  readingIndex: number;
  field: NamedField;
  autoFocus: boolean;
};

/** Renders the control that a diary's definition names for `field`. */
export const ReadingField = ({
  control,
  subject,
  readingIndex,
  field: {name: fieldName, hintKey, control: fieldControl},
  autoFocus,
}: ReadingFieldProps): ReactElement => {
  const {t} = useTranslation('diaries');
  const glucoseUnit = useWatch({control, name: 'glucoseUnit'});
  const name = `readings.${readingIndex}.${fieldName}` as const;
  const title = t(`fields.${fieldName}`);
  const label =
    readingIndex === 0 ? title : t('form.numberedLabel', {label: title, number: readingIndex + 1});
  const hint = hintKey && t(hintKey);
  const props = {control, name, label, hint};

  switch (fieldControl.kind) {
    case 'number': {
      const {unit, fractionDigits} = fieldControl.getRange(glucoseUnit);
      const inputMode = fractionDigits === 0 ? 'numeric' : 'decimal';
      return <FormTextField {...props} unit={unit} inputMode={inputMode} autoFocus={autoFocus} />;
    }
    case 'text':
      return <FormTextField {...props} />;
    case 'radio':
    case 'checkbox':
      return (
        <ChipField {...props} role={fieldControl.kind} options={fieldControl.listOptions(t)} />
      );
    case 'painScale':
      return <PainScaleField {...props} />;
    case 'attackDuration':
      return <AttackDurationField {...props} />;
    case 'attackIntakes':
      return <AttackIntakesField {...props} subject={subject} />;
    case 'switch':
      return (
        <Controller
          control={control}
          name={name}
          render={({field}) => (
            <CardSwitch
              title={label}
              subtitle={hint}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      );
    case 'picker':
      return (
        <Controller
          control={control}
          name={name}
          render={({field, fieldState}) => (
            <PickerField
              label={label}
              options={fieldControl.listOptions(t)}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      );
  }
};
