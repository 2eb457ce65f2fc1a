import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useSubmitVaccinationReminder} from '../../features/vaccinations/useVaccinationReminderActions';
import type {VaccinationReminder} from '../../features/vaccinations/vaccination';
import {moveReminder} from '../../features/vaccinations/vaccinationReminder';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {Button} from '../../shared/ui/buttons/Button';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {PastReminderNotice} from './PastReminderNotice';

type ReminderDateFormProps = {reminder: VaccinationReminder; onSaved: () => void};

export const ReminderDateForm = ({reminder, onSaved}: ReminderDateFormProps): ReactElement => {
  const {t} = useTranslation(['vaccinations', 'common']);
  const {today} = useCurrentTime();
  const saving = useSubmitVaccinationReminder();
  const [dueDate, setDueDate] = useState(reminder.dueDate);

  const saveReminder = (): void =>
    saving.mutate(moveReminder(reminder, dueDate, today), {onSuccess: onSaved});

  return (
    <>
      <DateTimeField
        mode="date"
        label={reminder.title}
        hint={t('edit.reminderHint')}
        value={dueDate}
        minimumDate={today}
        onChange={setDueDate}
      />
      <PastReminderNotice dueDate={dueDate} />
      <Button title={t('common:save')} isBusy={saving.isBusy} onPress={saveReminder} />
    </>
  );
};
