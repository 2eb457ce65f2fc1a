import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {toDurationInput} from '../../../features/diaries/definitions/migraineFields';
import {getElapsedMinutes} from '../../../features/diaries/migraineAttacks';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {AppText} from '../../../shared/ui/AppText';
import {Button} from '../../../shared/ui/buttons/Button';
import {FieldRow} from '../../../shared/ui/fields/FieldRow';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';
import {CardSwitch} from './CardSwitch';
import type {FieldControlProps} from './fieldProps';

/** Also edits `isOngoing`, since an ongoing attack has no duration. */
export const AttackDurationField = ({control, name, label}: FieldControlProps): ReactElement => {
  const {t} = useTranslation('diaries');
  const {currentTime, timeZone} = useCurrentTime();
  const recordedAt = useWatch({control, name: 'recordedAt'});
  const ongoing = useController({control, name: 'readings.0.isOngoing'}).field;
  const hours = useController({control, name: `${name}.hours`}).field;
  const minutes = useController({control, name: `${name}.minutes`}).field;
  const elapsedMinutes = getElapsedMinutes(recordedAt, currentTime, timeZone);

  const setDuration = (isOngoing: boolean, durationMinutes: number | null): void => {
    const input = toDurationInput(durationMinutes);
    ongoing.onChange(isOngoing);
    hours.onChange(input.hours);
    minutes.onChange(input.minutes);
  };

  return (
    <>
      <CardSwitch
        title={t('fields.isOngoing')}
        isOn={ongoing.value}
        onChange={isOngoing => setDuration(isOngoing, null)}
      />
      {!ongoing.value && (
        <>
          <AppText role="heading" variant="rowTitle">
            {label}
          </AppText>
          <FieldRow>
            <FormTextField
              control={control}
              name={hours.name}
              label={t('form.hours')}
              inputMode="numeric"
            />
            <FormTextField
              control={control}
              name={minutes.name}
              label={t('form.minutes')}
              inputMode="numeric"
            />
          </FieldRow>
        </>
      )}
      {hours.value === '' && minutes.value === '' && elapsedMinutes !== null && (
        <Button
          variant="tinted"
          icon={Timer}
          title={t('form.endedNow')}
          onPress={() => setDuration(false, elapsedMinutes)}
        />
      )}
    </>
  );
};
