import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useNotificationPermission} from '../../features/reminderSetup/useNotificationPermission';
import {filterOpenReminders} from '../../features/vaccinations/reminderCompletion';
import {useCompleteVaccinationReminder} from '../../features/vaccinations/useCompleteVaccinationReminder';
import {type VaccinationRecords} from '../../features/vaccinations/vaccinationRepository';
import type {VaccinationEditParams} from '../../features/vaccinations/vaccinationRouteParams';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {ReminderPermissionBanner} from '../reminders/ReminderPermissionBanner';
import {VaccinationReminderRow} from './VaccinationReminderRow';

type VaccinationRemindersProps = {
  records: VaccinationRecords;
  onOpenForm: (params: VaccinationEditParams) => void;
};

export const VaccinationReminders = ({
  records,
  onOpenForm,
}: VaccinationRemindersProps): ReactElement | null => {
  const {t} = useTranslation('vaccinations');
  const {today} = useCurrentTime();
  const showToast = useShowToast();
  const permission = useNotificationPermission();
  const completion = useCompleteVaccinationReminder();
  const reminders = filterOpenReminders(records.reminders, records.vaccinations);
  if (reminders.length === 0) {
    return null;
  }
  return (
    <>
      <ReminderPermissionBanner />
      <SectionHeading title={t('reminders.title')} />
      <RowGroup>
        {reminders.map(reminder => (
          <VaccinationReminderRow
            key={reminder.id}
            reminder={reminder}
            today={today}
            isNotificationBlocked={Boolean(permission && permission.notifications !== 'granted')}
            onOpenForm={onOpenForm}
            onComplete={() =>
              completion.mutate(reminder.id, {onSuccess: () => showToast(t('reminders.completed'))})
            }
          />
        ))}
      </RowGroup>
    </>
  );
};
