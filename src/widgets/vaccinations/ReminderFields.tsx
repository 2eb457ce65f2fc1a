import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {formatCalendarAge, formatCalendarDose} from '../../features/vaccinations/catalogueText';
import {formatDiseaseNames} from '../../features/vaccinations/diseases';
import {hasNextDose} from '../../features/vaccinations/reminderCompletion';
import {useReminderSuggestion} from '../../features/vaccinations/useReminderSuggestion';
import type {VaccinationFormMethods} from '../../features/vaccinations/useVaccinationForm';
import {
  listRemindersCompletedBy,
  toVaccinationEntry,
  type VaccinationFormContext,
} from '../../features/vaccinations/vaccinationForm';
import {formatDate} from '../../shared/datetime/dateFormat';
import {addDays, type LocalDate} from '../../shared/datetime/localDate';
import {Banner} from '../../shared/ui/feedback/Banner';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {Card} from '../../shared/ui/layout/Card';

type ReminderFieldsProps = {form: VaccinationFormMethods; context: VaccinationFormContext};

export const ReminderFields = ({form, context}: ReminderFieldsProps): ReactElement => {
  const {t, i18n} = useTranslation('vaccinations');
  const {control} = form;
  const {field, fieldState} = useController({control, name: 'reminderDate'});
  const {vaccination, reminder} = toVaccinationEntry(form.watch(), context);
  const suggestion = useReminderSuggestion(vaccination, context);
  const isCompleted =
    reminder &&
    (reminder.isCompleted ||
      hasNextDose(vaccination, reminder.diseaseCodes, context.records.vaccinations));

  const setReminder = (dueDate: LocalDate | null, boosterDiseaseCodes: string[]): void => {
    form.setValue('boosterDiseaseCodes', boosterDiseaseCodes);
    field.onChange(dueDate);
  };

  return (
    <Card>
      <DateTimeField
        mode="date"
        label={t('edit.reminder')}
        placeholder={t('edit.noReminder')}
        hint={t(isCompleted ? 'edit.reminderCompleted' : 'edit.reminderHint')}
        error={fieldState.error?.message}
        value={field.value}
        minimumDate={addDays(vaccination.date, 1)}
        onChange={field.onChange}
        onClear={() => setReminder(null, [])}
      />
      {suggestion && suggestion.dueDate !== field.value && (
        <Banner
          icon={CalendarClock}
          title={formatCalendarDose(suggestion.calendarRow, t)}
          message={t(
            suggestion.calendarRow.kind === 'booster'
              ? 'edit.boosterSuggestion'
              : 'edit.suggestion',
            {
              diseases: formatDiseaseNames(suggestion.diseaseCodes, t),
              age: formatCalendarAge(suggestion.calendarRow, t),
            },
          )}
          action={{
            title: t('edit.acceptSuggestion', {
              date: formatDate(suggestion.dueDate, 'medium', i18n.language),
            }),
            onPress: () => setReminder(suggestion.dueDate, suggestion.diseaseCodes),
          }}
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
