import type {Product} from '@apobell/contract/products';

export type MedicationEditParams = {
  medicationId?: string;
  /** The owner of a new medication. Defaults to the active profile. */
  profileId?: string;
  /** Prefills the form. The product search and the scanner also set it on a form that is open. */
  product?: Product;
};
