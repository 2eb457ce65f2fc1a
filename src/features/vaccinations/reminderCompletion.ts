import type {Vaccination, VaccinationReminder} from './vaccination';

const normaliseName = (name: string): string => name.toLowerCase().replace(/[\s®-]/g, '');

const hasSameName = (first: Vaccination, second: Vaccination): boolean =>
  first.vaccineName !== '' &&
  normaliseName(first.vaccineName) === normaliseName(second.vaccineName);

/** A lower number of the same vaccine is an older dose whose date was left at the default. */
const isLaterDose = (dose: Vaccination, previousDose: Vaccination): boolean =>
  dose.date > previousDose.date &&
  !(
    hasSameName(dose, previousDose) &&
    (dose.doseNumber ?? Infinity) < (previousDose.doseNumber ?? 0)
  );

/**
 * True when later records together cover all of the reminder's diseases. The name decides only
 * where diseases are missing, since a typed name such as "unknown" can stand for several vaccines.
 */
export const hasNextDose = (
  {profileId, vaccinationId, diseaseCodes, dueDate, createdDate = ''}: VaccinationReminder,
  vaccinations: Vaccination[],
): boolean => {
  const previousDose = vaccinations.find(({id}) => id === vaccinationId);
  // A reminder for a future date asks for a dose that had not been given when it was set.
  const earliestDate = previousDose && dueDate < createdDate ? '' : createdDate;
  const laterDoses = vaccinations.filter(
    dose =>
      dose.profileId === profileId &&
      dose.date >= earliestDate &&
      (!previousDose || isLaterDose(dose, previousDose)),
  );
  const isCovered = (code: string): boolean =>
    laterDoses.some(dose => dose.diseaseCodes.includes(code));
  const isSameVaccine = (dose: Vaccination): boolean =>
    (diseaseCodes.length === 0 || dose.diseaseCodes.length === 0) &&
    previousDose !== undefined &&
    hasSameName(dose, previousDose);
  return (
    laterDoses.some(isSameVaccine) || (diseaseCodes.length > 0 && diseaseCodes.every(isCovered))
  );
};

/** Completion is not stored, so deleting or correcting the next dose reopens the reminder. */
export const filterOpenReminders = (
  reminders: VaccinationReminder[],
  vaccinations: Vaccination[],
): VaccinationReminder[] =>
  reminders.filter(reminder => !reminder.isCompleted && !hasNextDose(reminder, vaccinations));

/** Returns the reminders that only the user's "Mark as done" keeps closed. */
export const filterReopenableReminders = (
  reminders: VaccinationReminder[],
  vaccinations: Vaccination[],
): VaccinationReminder[] =>
  reminders.filter(reminder => reminder.isCompleted && !hasNextDose(reminder, vaccinations));
