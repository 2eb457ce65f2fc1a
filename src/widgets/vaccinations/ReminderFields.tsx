import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {hasNextDose} from '../../features/vaccinations/reminderCompletion';
import type {VaccinationFormMethods} from '../../features/vaccinations/useVaccinationForm';
import {
  getDueDiseaseCodes,
  listOtherVaccinations,
  listRemindersCompletedBy,
  type VaccinationDraft,
  type VaccinationFormContext,
} from '../../features/vaccinations/vaccinationForm';
import {formatDate} from '../../shared/datetime/dateFormat';
import {addDays, type LocalDate} from '../../shared/datetime/localDate';
import {Banner} from '../../shared/ui/feedback/Banner';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {Card} from '../../shared/ui/layout/Card';
import {PastReminderNotice} from './PastReminderNotice';
import {ReminderSuggestionBanner} from './ReminderSuggestionBanner';

type ReminderFieldsProps = {
  form: VaccinationFormMethods;
  draft: VaccinationDraft;
  context: VaccinationFormContext;
};

export const ReminderFields = ({
  form,
  draft: {vaccination, reminder, suggestion},
  context,
}: ReminderFieldsProps): ReactElement => {
  const {t, i18n} = useTranslation('vaccinations');
  const {field, fieldState} = useController({control: form.control, name: 'reminderDate'});
  const isCompleted =
    reminder &&
    (reminder.isCompleted ||
      hasNextDose(reminder, [vaccination, ...listOtherVaccinations(context)]));
  const isSuggestionOffered =
    suggestion && suggestion.date > context.today && suggestion.date !== reminder?.dueDate;

  const setReminderDate = (dueDate: LocalDate | null): void => {
    const dueDiseaseCodes = dueDate && reminder ? getDueDiseaseCodes(reminder, vaccination) : [];
    form.setValues({followsSuggestion: false, dueDiseaseCodes}, {shouldDirty: true});
    field.onChange(dueDate);
  };

  const acceptSuggestion = (): void => {
    form.setValues({followsSuggestion: true}, {shouldDirty: true});
    field.onChange(null);
  };

  return (
    <Card>
      <DateTimeField
        mode="date"
        label={t('edit.reminder')}
        placeholder={t('edit.noReminder')}
        hint={t(isCompleted ? 'edit.reminderCompleted' : 'edit.reminderHint')}
        error={fieldState.error?.message}
        value={reminder?.dueDate ?? null}
        minimumDate={addDays(vaccination.date, 1)}
        onChange={setReminderDate}
        onClear={() => setReminderDate(null)}
      />
      {reminder && !isCompleted && <PastReminderNotice dueDate={reminder.dueDate} />}
      {isSuggestionOffered && (
        <ReminderSuggestionBanner
          suggestion={suggestion}
          hasBirthDate={context.profile.birthDate !== null}
          onAccept={acceptSuggestion}
        />
      )}
      {listRemindersCompletedBy(vaccination, context.records).map(({id, title, dueDate}) => (
        <Banner
          key={id}
          tone="success"
          message={t('edit.completesReminder', {
            name: title,
            date: formatDate(dueDate, 'medium', i18n.language),
          })}
        />
      ))}
    </Card>
  );
};
