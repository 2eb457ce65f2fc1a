import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {type Diary, GLUCOSE_CONTEXTS} from '../../../features/diaries/diaryEntry';
import type {GlucoseUnit} from '../../../features/diaries/glucoseUnit';
import {MEASUREMENT_RANGES} from '../../../features/diaries/measurementRanges';
import type {DiaryFormControl} from '../../../features/diaries/useDiaryEntryForm';
import {FieldRow} from '../../../shared/ui/fields/FieldRow';
import {PickerField} from '../../../shared/ui/fields/PickerField';
import {Card} from '../../../shared/ui/layout/Card';
import {GlucoseUnitField} from '../GlucoseUnitField';
import {MeasurementField} from './MeasurementField';
import {MenstrualFields} from './MenstrualFields';
import {MigraineFields} from './MigraineFields';

type DiaryValueFieldsProps = {
  control: DiaryFormControl;
  diary: Diary;
  glucoseUnit: GlucoseUnit;
  isNewEntry: boolean;
};

export const DiaryValueFields = ({
  control,
  diary,
  glucoseUnit,
  isNewEntry,
}: DiaryValueFieldsProps): ReactElement => {
  const {t} = useTranslation(['diaries', 'common']);
  switch (diary.type) {
    case 'bloodPressure':
      return (
        <Card>
          <FieldRow minFieldWidth={150}>
            <MeasurementField
              control={control}
              name="systolic"
              range={MEASUREMENT_RANGES.systolic}
              label={t('form.systolic')}
              hint={t('form.systolicHint')}
              autoFocus={isNewEntry}
            />
            <MeasurementField
              control={control}
              name="diastolic"
              range={MEASUREMENT_RANGES.diastolic}
              label={t('form.diastolic')}
              hint={t('form.diastolicHint')}
            />
          </FieldRow>
          <MeasurementField
            control={control}
            name="pulse"
            range={MEASUREMENT_RANGES.pulse}
            label={t('form.pulse')}
          />
        </Card>
      );
    case 'bloodSugar':
      return (
        <Card>
          <MeasurementField
            control={control}
            name="glucose"
            range={MEASUREMENT_RANGES[glucoseUnit]}
            label={t('types.bloodSugar')}
            autoFocus={isNewEntry}
          />
          <Controller
            control={control}
            name="context"
            render={({field, fieldState}) => (
              <PickerField
                label={t('form.context')}
                options={[
                  {value: '', title: t('common:choose')},
                  ...GLUCOSE_CONTEXTS.map(value => ({value, title: t(`contexts.${value}`)})),
                ]}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          {/* Changing the unit keeps the typed number, which would alter a stored reading. */}
          {isNewEntry && <GlucoseUnitField profileId={diary.profileId} glucoseUnit={glucoseUnit} />}
        </Card>
      );
    case 'weight':
      return (
        <Card>
          <MeasurementField
            control={control}
            name="weightKg"
            range={MEASUREMENT_RANGES.weightKg}
            label={t('types.weight')}
            autoFocus={isNewEntry}
          />
        </Card>
      );
    case 'migraine':
      return <MigraineFields control={control} />;
    case 'menstrual':
      return <MenstrualFields control={control} />;
  }
};
