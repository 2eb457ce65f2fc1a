import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePostponeDose} from '../../../features/medications/intakes/postponementHooks';
import {
  findPostponementError,
  getPostponementInstant,
  type PostponementError,
} from '../../../features/medications/intakes/postponements';
import type {ListedDose} from '../../../features/medications/today/doseStatus';
import type {LocalTime} from '../../../shared/datetime/localDate';
import {readZonedTime, toLocalDateTime} from '../../../shared/datetime/zonedTime';
import {useDependencies} from '../../../shared/dependencies/DependenciesContext';
import {DateTimeField} from '../../../shared/ui/fields/DateTimeField';

type PostponeFieldProps = {dose: ListedDose; onPostponed: () => void};

export const PostponeField = ({dose, onPostponed}: PostponeFieldProps): ReactElement => {
  const {t} = useTranslation(['today', 'reminders']);
  const {clock} = useDependencies();
  const postponement = usePostponeDose();
  const [error, setError] = useState<PostponementError | null>(null);

  const saveTime = (time: LocalTime | null): void => {
    const now = readZonedTime(clock);
    const until = time === null ? null : getPostponementInstant(dose, time, now);
    const newError = until && findPostponementError(dose, until, now);
    setError(newError);
    if (!newError) {
      postponement.mutate({dose, until}, {onSuccess: until ? onPostponed : undefined});
    }
  };

  return (
    <DateTimeField
      mode="time"
      label={t('dose.postpone')}
      placeholder={t('dose.postponePlaceholder')}
      hint={t('dose.postponeHint')}
      error={error ? t(`reminders:postponement.${error}`) : undefined}
      value={dose.postponedUntil && toLocalDateTime(dose.postponedUntil, clock.getTimeZone()).time}
      onChange={saveTime}
      onClear={() => saveTime(null)}
    />
  );
};
