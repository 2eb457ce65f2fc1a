import type {VaccineCatalogue} from '@apobell/contract/vaccineCatalogue';
import type {TFunction} from 'i18next';
import {z} from 'zod';

import {formatDateInput, parsePastDateInput} from '../../shared/datetime/dateInput';
import type {LocalDate} from '../../shared/datetime/localDate';
import {createRecordId} from '../../shared/identifiers/recordId';
import {parseDecimalInput} from '../../shared/numbers/decimalInput';
import type {Profile} from '../profiles/profileRepository';
import {
  type ReminderSuggestion,
  suggestDoseNumber,
  type SuggestionContext,
  suggestReminder,
} from './calendar/doseSuggestion';
import {formatVaccineName} from './diseases';
import {filterOpenReminders} from './reminderCompletion';
import type {Vaccination, VaccinationReminder, VaccineChoice} from './vaccination';
import type {VaccinationEntry, VaccinationRecords} from './vaccinationRepository';
import type {ScannedPack, VaccinationEditParams} from './vaccinationRouteParams';

export type VaccinationFormValues = VaccineChoice & {
  dateText: string;
  /** Null until the user edits it: the number then follows the vaccine and the date. */
  doseNumber: string | null;
  batch: string;
  /** The pack that `batch` was read from. */
  pack: ScannedPack | null;
  vaccinationLocation: string;
  notes: string;
  /** The reminder is the calendar's suggestion for the current values, not `reminderDate`. */
  followsSuggestion: boolean;
  reminderDate: LocalDate | null;
  /** Narrows the reminder to the diseases that are due. Empty means all of the vaccine's. */
  dueDiseaseCodes: string[];
};

/** `vaccinationId` is a new id unless a stored record is being edited. */
export type VaccinationFormContext = {
  vaccinationId: string;
  profile: Profile;
  records: VaccinationRecords;
  catalogue: VaccineCatalogue;
  today: LocalDate;
  t: TFunction<'vaccinations'>;
};

export type VaccinationDraft = VaccinationEntry & {suggestion: ReminderSuggestion | null};

export const MAX_DOSE_NUMBER = 99;

/** Returns null for empty or invalid text. */
export const parseDoseNumber = (text: string): number | null =>
  z.int().min(1).max(MAX_DOSE_NUMBER).safeParse(parseDecimalInput(text)).data ?? null;

export const findStoredReminder = ({
  records,
  vaccinationId,
}: VaccinationFormContext): VaccinationReminder | undefined =>
  records.reminders.find(reminder => reminder.vaccinationId === vaccinationId);

export const listOtherVaccinations = ({
  records,
  vaccinationId,
}: VaccinationFormContext): Vaccination[] =>
  records.vaccinations.filter(({id}) => id !== vaccinationId);

const toSuggestionContext = (context: VaccinationFormContext): SuggestionContext => ({
  vaccinations: listOtherVaccinations(context),
  birthDate: context.profile.birthDate,
  catalogue: context.catalogue,
});

/** Returns the form's `dueDiseaseCodes` for `reminder`. */
export const getDueDiseaseCodes = (
  reminder: VaccinationReminder,
  vaccination: Vaccination,
): string[] =>
  reminder.diseaseCodes.length === vaccination.diseaseCodes.length ? [] : reminder.diseaseCodes;

export const getInitialValues = (
  params: VaccinationEditParams,
  context: VaccinationFormContext,
): VaccinationFormValues => {
  const {vaccinations} = context.records;
  const stored = vaccinations.find(({id}) => id === context.vaccinationId);
  const template = stored ?? vaccinations.find(({id}) => id === params.previousVaccinationId);
  const reminder = findStoredReminder(context);
  const suggestion = stored && suggestReminder(stored, toSuggestionContext(context));
  return {
    vaccineCode: template?.vaccineCode ?? null,
    vaccineName: template?.vaccineName ?? '',
    diseaseCodes: template?.diseaseCodes ?? [],
    dateText: formatDateInput(stored?.date ?? params.nextEntry?.date ?? context.today),
    doseNumber: stored ? String(stored.doseNumber ?? '') : null,
    batch: stored?.batch ?? '',
    pack: null,
    vaccinationLocation: template?.vaccinationLocation ?? '',
    notes: stored?.notes ?? '',
    followsSuggestion: reminder !== undefined && reminder.dueDate === suggestion?.date,
    reminderDate: reminder?.dueDate ?? null,
    dueDiseaseCodes: stored && reminder ? getDueDiseaseCodes(reminder, stored) : [],
  };
};

const toVaccination = (
  values: VaccinationFormValues,
  context: VaccinationFormContext,
): Vaccination => {
  const vaccination: Vaccination = {
    id: context.vaccinationId,
    profileId: context.profile.id,
    vaccineCode: values.vaccineCode,
    vaccineName: values.vaccineName.trim(),
    diseaseCodes: values.diseaseCodes,
    // Text that is no date yet is previewed as today. The schema keeps it from being saved.
    date: parsePastDateInput(values.dateText, context.today) ?? context.today,
    doseNumber: parseDoseNumber(values.doseNumber ?? ''),
    batch: values.batch.trim() || null,
    vaccinationLocation: values.vaccinationLocation.trim() || null,
    notes: values.notes.trim() || null,
  };
  return values.doseNumber === null
    ? {...vaccination, doseNumber: suggestDoseNumber(vaccination, toSuggestionContext(context))}
    : vaccination;
};

/** Returns what saving `values` would store, with the calendar's suggestion for it. */
export const toVaccinationDraft = (
  values: VaccinationFormValues,
  context: VaccinationFormContext,
): VaccinationDraft => {
  const vaccination = toVaccination(values, context);
  const suggestion = suggestReminder(vaccination, toSuggestionContext(context));
  const followedSuggestion = values.followsSuggestion ? suggestion : null;
  const dueDate = followedSuggestion?.date ?? values.reminderDate;
  if (dueDate === null) {
    return {vaccination, reminder: null, suggestion};
  }
  const storedReminder = findStoredReminder(context);
  const isDateUnchanged = storedReminder?.dueDate === dueDate;
  const dueCodes = values.diseaseCodes.filter(code =>
    (followedSuggestion?.diseaseCodes ?? values.dueDiseaseCodes).includes(code),
  );
  const reminder: VaccinationReminder = {
    id: storedReminder?.id ?? createRecordId(),
    profileId: vaccination.profileId,
    vaccinationId: vaccination.id,
    dueDate,
    title: formatVaccineName(vaccination, context.t),
    diseaseCodes: dueCodes.length > 0 ? dueCodes : values.diseaseCodes,
    createdDate: isDateUnchanged ? storedReminder.createdDate : context.today,
    isCompleted: isDateUnchanged && storedReminder.isCompleted,
  };
  return {vaccination, reminder, suggestion};
};

/** True for a dose numbered 1 that would count as a booster without its number. */
export const isPossibleBooster = (
  vaccination: Vaccination,
  context: VaccinationFormContext,
): boolean =>
  vaccination.doseNumber === 1 &&
  suggestReminder({...vaccination, doseNumber: null}, toSuggestionContext(context))?.row.kind ===
    'booster';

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
