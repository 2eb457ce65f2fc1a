import type {Vaccine} from '@apobell/contract/vaccines';

export type VaccinationEditParams = {
  vaccinationId?: string;
  /** Prefills the form. The vaccine list and the scanner also set it on a form that is open. */
  vaccine?: Vaccine;
  batch?: string;
};
export type VaccineListParams = undefined;
export type VaccineInfoParams = {vaccineCode: string};
