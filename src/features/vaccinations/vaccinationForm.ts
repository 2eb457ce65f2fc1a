import type {TFunction} from 'i18next';
import {z} from 'zod';

import type {LocalDate} from '../../shared/datetime/localDate';
import {createRecordId} from '../../shared/identifiers/recordId';
import {parseDecimalInput} from '../../shared/numbers/decimalInput';
import type {Profile} from '../profiles/profileRepository';
import {filterOpenReminders, hasNextDose} from './reminderCompletion';
import type {Vaccination, VaccinationReminder} from './vaccination';
import type {VaccinationEntry, VaccinationRecords} from './vaccinationRepository';
import type {VaccinationEditParams} from './vaccinationRouteParams';

const MAX_NAME_LENGTH = 200;
const MAX_BATCH_LENGTH = 40;
const MAX_NOTES_LENGTH = 2000;
const MAX_DOSE_NUMBER = 99;

export type VaccinationFormValues = {
  vaccineCode: string | null;
  vaccineName: string;
  diseaseCodes: string[];
  date: LocalDate;
  doseNumber: string;
  batch: string;
  vaccinationLocation: string;
  notes: string;
  reminderDate: LocalDate | null;
  /** Narrows the reminder to a suggested booster's diseases. Empty means all of the vaccine's. */
  boosterDiseaseCodes: string[];
};

/** `vaccinationId` is a new id unless a stored record is being edited. */
export type VaccinationFormContext = {
  vaccinationId: string;
  profile: Profile;
  records: VaccinationRecords;
  today: LocalDate;
};

const findStoredReminder = ({
  records,
  vaccinationId,
}: VaccinationFormContext): VaccinationReminder | undefined =>
  records.reminders.find(reminder => reminder.vaccinationId === vaccinationId);

/** Returns the values that a pick from the vaccine list, or a scan, sets. */
export const getPickedValues = ({
  vaccine,
  productName,
  batch,
}: VaccinationEditParams): Partial<VaccinationFormValues> => {
  const vaccineName = vaccine?.name ?? productName;
  return {
    ...(vaccineName && {
      vaccineName,
      vaccineCode: vaccine?.code ?? null,
      diseaseCodes: vaccine?.diseaseCodes ?? [],
    }),
    ...(batch && {batch}),
  };
};

export const getInitialValues = (
  params: VaccinationEditParams,
  context: VaccinationFormContext,
): VaccinationFormValues => {
  const {vaccinations} = context.records;
  const stored = vaccinations.find(({id}) => id === context.vaccinationId);
  const previousDose = vaccinations.find(({id}) => id === params.previousVaccinationId);
  const template = stored ?? previousDose;
  const nextDoseNumber = previousDose?.doseNumber && previousDose.doseNumber + 1;
  const reminder = findStoredReminder(context);
  const isBooster = reminder && reminder.diseaseCodes.length !== stored?.diseaseCodes.length;
  return {
    vaccineCode: template?.vaccineCode ?? null,
    vaccineName: template?.vaccineName ?? '',
    diseaseCodes: template?.diseaseCodes ?? [],
    date: stored?.date ?? context.today,
    doseNumber: String(stored?.doseNumber ?? nextDoseNumber ?? ''),
    batch: stored?.batch ?? '',
    vaccinationLocation: template?.vaccinationLocation ?? '',
    notes: stored?.notes ?? '',
    reminderDate: reminder?.dueDate ?? null,
    boosterDiseaseCodes: isBooster ? reminder.diseaseCodes : [],
    ...getPickedValues(params),
  };
};

export const toVaccinationEntry = (
  values: VaccinationFormValues,
  context: VaccinationFormContext,
): VaccinationEntry => {
  const vaccination: Vaccination = {
    id: context.vaccinationId,
    profileId: context.profile.id,
    vaccineCode: values.vaccineCode,
    vaccineName: values.vaccineName.trim(),
    diseaseCodes: values.diseaseCodes,
    date: values.date,
    doseNumber: parseDecimalInput(values.doseNumber),
    batch: values.batch.trim() || null,
    vaccinationLocation: values.vaccinationLocation.trim() || null,
    notes: values.notes.trim() || null,
  };
  if (values.reminderDate === null) {
    return {vaccination, reminder: null};
  }
  const storedReminder = findStoredReminder(context);
  const boosterCodes = values.diseaseCodes.filter(code =>
    values.boosterDiseaseCodes.includes(code),
  );
  const reminder: VaccinationReminder = {
    id: storedReminder?.id ?? createRecordId(),
    profileId: vaccination.profileId,
    vaccinationId: vaccination.id,
    dueDate: values.reminderDate,
    title: vaccination.vaccineName,
    diseaseCodes: boosterCodes.length > 0 ? boosterCodes : values.diseaseCodes,
    isCompleted: storedReminder?.dueDate === values.reminderDate && storedReminder.isCompleted,
  };
  return {vaccination, reminder};
};

/** Returns the open reminders of other records that saving `vaccination` would complete. */
export const listRemindersCompletedBy = (
  vaccination: Vaccination,
  {vaccinations, reminders}: VaccinationRecords,
): VaccinationReminder[] => {
  const openReminders = filterOpenReminders(reminders, vaccinations).filter(
    reminder => reminder.vaccinationId !== vaccination.id,
  );
  const otherVaccinations = vaccinations.filter(({id}) => id !== vaccination.id);
  const remainingReminders = filterOpenReminders(openReminders, [
    ...otherVaccinations,
    vaccination,
  ]);
  return openReminders.filter(reminder => !remainingReminders.includes(reminder));
};

const isValidDoseNumber = (text: string): boolean =>
  text.trim() === '' ||
  z.int().min(1).max(MAX_DOSE_NUMBER).safeParse(parseDecimalInput(text)).success;

/** A new reminder on a record that already has its next dose would never be shown. */
const canReminderBecomeDue = (
  values: VaccinationFormValues,
  context: VaccinationFormContext,
): boolean => {
  const {vaccination, reminder} = toVaccinationEntry(values, context);
  return (
    !reminder ||
    reminder.dueDate === findStoredReminder(context)?.dueDate ||
    !hasNextDose(vaccination, reminder.diseaseCodes, context.records.vaccinations)
  );
};

export const createVaccinationSchema = (
  context: VaccinationFormContext,
  t: TFunction<'vaccinations'>,
): z.ZodType<VaccinationFormValues, VaccinationFormValues> => {
  const createTextSchema = (maxLength: number): z.ZodString =>
    z.string().trim().max(maxLength, t('errors.tooLong', {maxLength}));
  return z
    .object({
      vaccineCode: z.string().nullable(),
      vaccineName: createTextSchema(MAX_NAME_LENGTH).min(1, t('errors.nameMissing')),
      diseaseCodes: z.array(z.string()),
      date: z.iso
        .date()
        .refine(date => date <= context.today, t('errors.dateInFuture'))
        .refine(date => date >= (context.profile.birthDate ?? ''), t('errors.dateBeforeBirth')),
      doseNumber: z
        .string()
        .refine(isValidDoseNumber, t('errors.doseNumber', {maximum: MAX_DOSE_NUMBER})),
      batch: createTextSchema(MAX_BATCH_LENGTH),
      vaccinationLocation: createTextSchema(MAX_NAME_LENGTH),
      notes: createTextSchema(MAX_NOTES_LENGTH),
      reminderDate: z.iso.date().nullable(),
      boosterDiseaseCodes: z.array(z.string()),
    })
    .refine(({date, reminderDate}) => reminderDate === null || reminderDate > date, {
      path: ['reminderDate'],
      error: t('errors.reminderTooEarly'),
    })
    .refine(values => canReminderBecomeDue(values, context), {
      path: ['reminderDate'],
      error: t('errors.nextDoseRecorded'),
    });
};
