import type {Product} from '@apobell/contract/products';

import type {LocalDate} from '../../shared/datetime/localDate';
import type {Regimen} from './regimen/regimen';

export type MedicationEditParams = {
  medicationId?: string;
  /** The owner of a new medication. Defaults to the active profile. */
  profileId?: string;
  /** Prefills the form. The product search and the scanner also set it on a form that is open. */
  product?: Product;
  /** Set when `product` was scanned from a pack that states it. */
  expiryDate?: LocalDate;
  /** Set by the regimen screen on the form that is open. */
  regimen?: Regimen;
};

export type RegimenEditParams = {
  regimen: Regimen;
  /** The start date of the stored regimen. Absent for a new medication. */
  storedStartDate?: LocalDate;
};
