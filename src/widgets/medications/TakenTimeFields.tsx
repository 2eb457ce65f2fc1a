import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {DueDose} from '../../features/medications/intakes/dueDoses';
import {useCorrectIntakeTime} from '../../features/medications/intakes/intakeHooks';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {type LocalDateTime, toInstant, toLocalDateTime} from '../../shared/datetime/zonedTime';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {FieldRow} from '../../shared/ui/fields/FieldRow';

type TakenTimeFieldsProps = {dose: DueDose};

/** Shows the real time of a taken dose, and saves a correction at once. Empty for other doses. */
export const TakenTimeFields = ({dose}: TakenTimeFieldsProps): ReactElement | null => {
  const {t} = useTranslation('medications', {keyPrefix: 'takenTime'});
  const {clock} = useDependencies();
  const {timeZone, today} = useCurrentTime();
  const correction = useCorrectIntakeTime(dose);
  // A time in the future stays on screen unsaved, so that its date can be corrected next.
  const [futureValue, setFutureValue] = useState<LocalDateTime | null>(null);
  if (!dose.log?.takenAt) {
    return null;
  }
  const value = futureValue ?? toLocalDateTime(new Date(dose.log.takenAt), timeZone);

  const changeValue = (newValue: LocalDateTime): void => {
    const takenAt = toInstant(newValue, timeZone);
    const isFuture = takenAt > clock.getCurrentTime();
    setFutureValue(isFuture ? newValue : null);
    if (!isFuture) {
      correction.mutate(takenAt);
    }
  };

  return (
    <FieldRow minFieldWidth={150}>
      <DateTimeField
        mode="date"
        label={t('date')}
        value={value.date}
        maximumDate={today}
        onChange={date => changeValue({...value, date})}
      />
      <DateTimeField
        mode="time"
        label={t('time')}
        error={futureValue ? t('future') : undefined}
        value={value.time}
        onChange={time => changeValue({...value, time})}
      />
    </FieldRow>
  );
};
