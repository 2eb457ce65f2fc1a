import type {LocalDate} from '../../shared/datetime/localDate';

export type Vaccination = {
  id: string;
  profileId: string;
  /** Null for a typed vaccine. */
  vaccineCode: string | null;
  vaccineName: string;
  /** Copied from the catalogue or chosen by the user, so the record is complete offline. */
  diseaseCodes: string[];
  date: LocalDate;
  doseNumber: number | null;
  batch: string | null;
  vaccinationLocation: string | null;
  notes: string | null;
};

export type VaccinationReminder = {
  id: string;
  profileId: string;
  /** The record of the previous dose. */
  vaccinationId: string | null;
  dueDate: LocalDate;
  /** The vaccine's name. */
  title: string;
  /** The diseases that are due, which for a booster can be fewer than those of the record. */
  diseaseCodes: string[];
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
