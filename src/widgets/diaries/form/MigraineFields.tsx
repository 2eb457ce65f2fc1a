import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getElapsedDuration} from '../../../features/diaries/diaryFormValues';
import {MEASUREMENT_RANGES} from '../../../features/diaries/measurementRanges';
import type {DiaryFormControl} from '../../../features/diaries/useDiaryEntryForm';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {AppText} from '../../../shared/ui/AppText';
import {Button} from '../../../shared/ui/buttons/Button';
import {FieldRow} from '../../../shared/ui/fields/FieldRow';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';
import {Card} from '../../../shared/ui/layout/Card';
import {IntensityField} from './IntensityField';
import {MeasurementField} from './MeasurementField';

type MigraineFieldsProps = {control: DiaryFormControl};

export const MigraineFields = ({control}: MigraineFieldsProps): ReactElement => {
  const {t} = useTranslation('diaries');
  const {currentTime, timeZone} = useCurrentTime();
  const recordedAt = useWatch({control, name: 'recordedAt'});
  const hours = useController({control, name: 'hours'}).field;
  const minutes = useController({control, name: 'minutes'}).field;
  const isDurationEmpty = hours.value === '' && minutes.value === '';
  const elapsedDuration = getElapsedDuration(recordedAt, currentTime, timeZone);

  return (
    <>
      <IntensityField control={control} name="intensity" />
      <Card>
        <View>
          <AppText role="heading" variant="rowTitle">
            {t('form.duration')}
          </AppText>
          <AppText variant="metadata" color="textSecondary">
            {t('form.durationHint')}
          </AppText>
        </View>
        <FieldRow>
          <MeasurementField
            control={control}
            name="hours"
            range={MEASUREMENT_RANGES.hours}
            label={t('form.hours')}
          />
          <MeasurementField
            control={control}
            name="minutes"
            range={MEASUREMENT_RANGES.minutes}
            label={t('form.minutes')}
          />
        </FieldRow>
        {isDurationEmpty && elapsedDuration && (
          <Button
            variant="tinted"
            icon={Timer}
            title={t('form.endedNow')}
            onPress={() => {
              hours.onChange(elapsedDuration.hours);
              minutes.onChange(elapsedDuration.minutes);
            }}
          />
        )}
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="medicationTaken"
          label={t('form.medicationTaken')}
          hint={t('form.medicationHint')}
        />
      </Card>
    </>
  );
};
