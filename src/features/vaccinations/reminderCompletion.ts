import type {Vaccination, VaccinationReminder} from './vaccination';

type PreviousDose = Pick<Vaccination, 'id' | 'profileId' | 'vaccineName' | 'date'>;

const normaliseName = (name: string): string => name.toLowerCase().replace(/[\s®-]/g, '');

/**
 * True when later records together cover all of `dueDiseaseCodes`. The name decides only where
 * diseases are missing, since a typed name such as "unknown" can stand for several vaccines.
 */
export const hasNextDose = (
  previousDose: PreviousDose,
  dueDiseaseCodes: string[],
  vaccinations: Vaccination[],
): boolean => {
  const laterDoses = vaccinations.filter(
    ({id, profileId, date}) =>
      profileId === previousDose.profileId && date > previousDose.date && id !== previousDose.id,
  );
  const previousName = normaliseName(previousDose.vaccineName);
  const isCovered = (code: string): boolean =>
    laterDoses.some(dose => dose.diseaseCodes.includes(code));
  const isSameVaccine = (dose: Vaccination): boolean =>
    (dueDiseaseCodes.length === 0 || dose.diseaseCodes.length === 0) &&
    normaliseName(dose.vaccineName) === previousName;
  return (
    laterDoses.some(isSameVaccine) ||
    (dueDiseaseCodes.length > 0 && dueDiseaseCodes.every(isCovered))
  );
};

/** Completion is not stored, so deleting or correcting the next dose reopens the reminder. */
export const filterOpenReminders = (
  reminders: VaccinationReminder[],
  vaccinations: Vaccination[],
): VaccinationReminder[] =>
  reminders.filter(({isCompleted, vaccinationId, diseaseCodes}) => {
    const previousDose = vaccinations.find(({id}) => id === vaccinationId);
    return !isCompleted && !(previousDose && hasNextDose(previousDose, diseaseCodes, vaccinations));
  });
