import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {filterReopenableReminders} from '../../features/vaccinations/reminderCompletion';
import {useUpdateVaccinationReminder} from '../../features/vaccinations/useVaccinationReminderActions';
import type {VaccinationRecords} from '../../features/vaccinations/vaccinationRepository';
import {formatDate} from '../../shared/datetime/dateFormat';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';

type CompletedRemindersProps = {records: VaccinationRecords};

export const CompletedReminders = ({records}: CompletedRemindersProps): ReactElement | null => {
  const {t, i18n} = useTranslation('vaccinations');
  const update = useUpdateVaccinationReminder();
  const reminders = filterReopenableReminders(records.reminders, records.vaccinations);
  if (reminders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('reminders.completedTitle')} />
      <RowGroup>
        {reminders.map(reminder => {
          const date = formatDate(reminder.dueDate, 'medium', i18n.language);
          return (
            <RowLayout
              key={reminder.id}
              title={reminder.title}
              subtitle={date}
              trailing={
                <IconButton
                  icon={Undo2}
                  color="accent"
                  label={t('reminders.reopen', {name: reminder.title, date})}
                  onPress={() => update.mutate({...reminder, isCompleted: false})}
                />
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
};
