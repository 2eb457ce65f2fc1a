import {z} from 'zod';

import {parsePastDateInput} from '../../shared/datetime/dateInput';
import {hasNextDose} from './reminderCompletion';
import {
  findStoredReminder,
  listOtherVaccinations,
  MAX_DOSE_NUMBER,
  parseDoseNumber,
  toVaccinationDraft,
  type VaccinationFormContext,
  type VaccinationFormValues,
} from './vaccinationForm';

const MAX_NAME_LENGTH = 200;
const MAX_BATCH_LENGTH = 40;
const MAX_NOTES_LENGTH = 2000;

const isValidDoseNumber = (text: string): boolean =>
  text.trim() === '' || parseDoseNumber(text) !== null;

const getDateError = (text: string, {today, profile, t}: VaccinationFormContext): string | null => {
  const date = parsePastDateInput(text, today);
  if (date === null) {
    return t('errors.dateInvalid');
  }
  if (date > today) {
    return t('errors.dateInFuture');
  }
  return date < (profile.birthDate ?? '') ? t('errors.dateBeforeBirth') : null;
};

const getReminderError = (
  values: VaccinationFormValues,
  context: VaccinationFormContext,
): string | null => {
  const {vaccination, reminder} = toVaccinationDraft(values, context);
  if (!reminder) {
    return null;
  }
  if (reminder.dueDate <= vaccination.date) {
    return context.t('errors.reminderTooEarly');
  }
  // A new reminder that a stored dose already completes would never be shown.
  const isNew = reminder.dueDate !== findStoredReminder(context)?.dueDate;
  return isNew && hasNextDose(reminder, [vaccination, ...listOtherVaccinations(context)])
    ? context.t('errors.nextDoseRecorded')
    : null;
};

export const createVaccinationSchema = (
  context: VaccinationFormContext,
): z.ZodType<VaccinationFormValues, VaccinationFormValues> => {
  const {t} = context;
  const createTextSchema = (maxLength: number): z.ZodString =>
    z.string().trim().max(maxLength, t('errors.tooLong', {maxLength}));
  return z
    .object({
      vaccineCode: z.string().nullable(),
      vaccineName: createTextSchema(MAX_NAME_LENGTH),
      diseaseCodes: z.array(z.string()),
      dateText: z.string(),
      doseNumber: z
        .string()
        .refine(isValidDoseNumber, t('errors.doseNumber', {maximum: MAX_DOSE_NUMBER}))
        .nullable(),
      batch: createTextSchema(MAX_BATCH_LENGTH),
      pack: z.object({batch: z.string(), expiryDate: z.string()}).partial().nullable(),
      vaccinationLocation: createTextSchema(MAX_NAME_LENGTH),
      notes: createTextSchema(MAX_NOTES_LENGTH),
      followsSuggestion: z.boolean(),
      reminderDate: z.iso.date().nullable(),
      dueDiseaseCodes: z.array(z.string()),
    })
    .superRefine((values, refinement) => {
      const isVaccineMissing = values.vaccineName === '' && values.diseaseCodes.length === 0;
      const messages = {
        vaccineName: isVaccineMissing ? t('errors.nameMissing') : null,
        dateText: getDateError(values.dateText, context),
        reminderDate: getReminderError(values, context),
      };
      for (const [field, message] of Object.entries(messages)) {
        if (message !== null) {
          refinement.addIssue({code: 'custom', path: [field], message});
        }
      }
    });
};
