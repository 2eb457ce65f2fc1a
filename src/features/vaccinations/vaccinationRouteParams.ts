import type {Vaccine} from '@apobell/contract/vaccines';

export type VaccinationEditParams = {
  vaccinationId?: string;
  /** Prefills the form. The vaccine list and the scanner also set it on a form that is open. */
  vaccine?: Vaccine;
  /** The name of a scanned product that is not in the vaccine catalogue. */
  productName?: string;
  batch?: string;
};
export type VaccineListParams = undefined;
export type VaccineInfoParams = {vaccineCode: string};
