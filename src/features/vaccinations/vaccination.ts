import type {LocalDate} from '../../shared/datetime/localDate';

export const VACCINATION_REMINDER_TIME = '09:00';

export type Vaccination = {
  id: string;
  profileId: string;
  /** Null for a typed vaccine. */
  vaccineCode: string | null;
  /** Empty for a vaccination that was entered by its diseases. */
  vaccineName: string;
  /** Copied from the catalogue or chosen by the user, so the record is complete offline. */
  diseaseCodes: string[];
  date: LocalDate;
  doseNumber: number | null;
  batch: string | null;
  vaccinationLocation: string | null;
  notes: string | null;
};

export type VaccineChoice = Pick<Vaccination, 'vaccineCode' | 'vaccineName' | 'diseaseCodes'>;

export type VaccinationReminder = {
  id: string;
  profileId: string;
  /** The record of the previous dose. Null for a reminder that was set in the overview. */
  vaccinationId: string | null;
  dueDate: LocalDate;
  /** The vaccine's name, or else the diseases'. */
  title: string;
  /** The diseases that are due, which for a booster can be fewer than those of the record. */
  diseaseCodes: string[];
  /** When `dueDate` was chosen. Release 1.0 did not store it. */
  createdDate?: LocalDate;
  /** Marked as done by the user. Completion by a later dose is derived: see `hasNextDose`. */
  isCompleted: boolean;
};

export const getReminderStatus = (
  {dueDate}: VaccinationReminder,
  today: LocalDate,
): 'overdue' | 'dueToday' | 'upcoming' => {
  if (dueDate === today) {
    return 'dueToday';
  }
  return dueDate < today ? 'overdue' : 'upcoming';
};
