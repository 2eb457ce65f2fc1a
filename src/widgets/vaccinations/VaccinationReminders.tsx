import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useNotificationPermission} from '../../features/reminderSetup/useNotificationPermission';
import {filterOpenReminders} from '../../features/vaccinations/reminderCompletion';
import {
  useDeleteVaccinationReminder,
  useUpdateVaccinationReminder,
} from '../../features/vaccinations/useVaccinationReminderActions';
import type {VaccinationReminder} from '../../features/vaccinations/vaccination';
import {type VaccinationRecords} from '../../features/vaccinations/vaccinationRepository';
import type {VaccinationEditParams} from '../../features/vaccinations/vaccinationRouteParams';
import {getNextDoseParams} from '../../features/vaccinations/vaccinePick';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {ReminderPermissionBanner} from '../reminders/ReminderPermissionBanner';
import {ReminderDateSheet} from './ReminderDateSheet';
import {VaccinationReminderRow} from './VaccinationReminderRow';

type VaccinationRemindersProps = {
  records: VaccinationRecords;
  onOpenForm: (params: VaccinationEditParams) => void;
};

export const VaccinationReminders = ({
  records,
  onOpenForm,
}: VaccinationRemindersProps): ReactElement => {
  const {t} = useTranslation('vaccinations');
  const {today} = useCurrentTime();
  const requestConfirmation = useConfirmation();
  const permission = useNotificationPermission();
  const update = useUpdateVaccinationReminder();
  const deletion = useDeleteVaccinationReminder();
  const [editedReminder, setEditedReminder] = useState<VaccinationReminder | null>(null);
  const reminders = filterOpenReminders(records.reminders, records.vaccinations);
  const lastCompleted = records.reminders.find(
    ({id, isCompleted}) => isCompleted && id === update.variables?.id,
  );

  const confirmDeletion = async ({id, title}: VaccinationReminder): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('reminders.deleteTitle'),
      message: title,
      confirmTitle: t('deletion.confirm'),
    });
    if (isConfirmed) {
      deletion.mutate(id);
    }
  };

  const renderReminder = (reminder: VaccinationReminder): ReactElement => {
    const previousDose = records.vaccinations.find(({id}) => id === reminder.vaccinationId);
    return (
      <VaccinationReminderRow
        key={reminder.id}
        reminder={reminder}
        vaccineName={previousDose?.vaccineName}
        today={today}
        isNotificationBlocked={Boolean(permission && permission.notifications !== 'granted')}
        onRecordDose={() =>
          onOpenForm(getNextDoseParams(previousDose, reminder.diseaseCodes, today))
        }
        onChangeDate={() => setEditedReminder(reminder)}
        onComplete={() => update.mutate({...reminder, isCompleted: true})}
        onDelete={() => confirmDeletion(reminder)}
      />
    );
  };

  return (
    <>
      {lastCompleted && (
        <Gutter>
          <Banner
            tone="success"
            message={t('reminders.completed', {name: lastCompleted.title})}
            action={{
              title: t('reminders.undo'),
              onPress: () => update.mutate({...lastCompleted, isCompleted: false}),
            }}
            onDismiss={update.reset}
          />
        </Gutter>
      )}
      {reminders.length > 0 && (
        <>
          <ReminderPermissionBanner />
          <SectionHeading title={t('reminders.title')} />
          <RowGroup>{reminders.map(renderReminder)}</RowGroup>
        </>
      )}
      <ReminderDateSheet reminder={editedReminder} onClose={() => setEditedReminder(null)} />
    </>
  );
};
