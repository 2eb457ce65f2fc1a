import type {Vaccine} from '@apobell/contract/vaccines';

import type {LocalDate} from '../../shared/datetime/localDate';
import type {VaccineChoice} from './vaccination';

export type ScannedPack = {batch?: string; expiryDate?: LocalDate};

/** Prefills the form. The vaccine list and the scanner also set these on a form that is open. */
export type VaccinePickParams = {
  vaccine?: Vaccine;
  /** The name of a scanned product, or a search text, that is not in the vaccine catalogue. */
  productName?: string;
  /** `productName` is a scanned product, which may be no vaccine at all. */
  isScannedProduct?: boolean;
  /** For a vaccination without a product. */
  diseaseCodes?: string[];
  pack?: ScannedPack;
};

export type VaccinationEditParams = VaccinePickParams & {
  vaccinationId?: string;
  /** Starts a new record with the vaccine and location of this one. */
  previousVaccinationId?: string;
  /** The id and initial date of the record that follows "Save and add another". */
  nextEntry?: {id: string; date: LocalDate};
};

/**
 * A row picks the vaccine for the form, unless `isForReading` makes it open the information.
 * `pack` is a scanned pack that the user is identifying by name.
 */
export type VaccineListParams = {isForReading?: boolean; pack?: ScannedPack} | undefined;
export type VaccineInfoParams = VaccineChoice;
