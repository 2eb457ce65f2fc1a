import type {Vaccine} from '@apobell/contract/vaccines';

import type {LocalDate} from '../../shared/datetime/localDate';
import type {Vaccination} from './vaccination';

export type ScannedPack = {batch?: string; expiryDate?: LocalDate};

export type VaccinationEditParams = {
  vaccinationId?: string;
  /** Starts a new record as the next dose after this one. */
  previousVaccinationId?: string;
  /** Prefills the form. The vaccine list and the scanner also set it on a form that is open. */
  vaccine?: Vaccine;
  /** The name of a scanned product, or a search text, that is not in the vaccine catalogue. */
  productName?: string;
  /** `productName` is a scanned product, which may be no vaccine at all. */
  isScannedProduct?: boolean;
  pack?: ScannedPack;
  batch?: string;
};
/** A row picks the vaccine for the form, unless `isForReading` makes it open the information. */
export type VaccineListParams = {isForReading?: boolean; pack?: ScannedPack} | undefined;
export type VaccineInfoParams = Pick<Vaccination, 'vaccineCode' | 'vaccineName' | 'diseaseCodes'>;
