import type {ProductSummary} from '@apobell/contract/products';

import type {SqlReader} from '../../../shared/database/database';
import type {ZonedTime} from '../../../shared/datetime/zonedTime';
import {
  compareMedicines,
  listMedicineMatches,
  type Medicine,
  type MedicineMatch,
  toMedicine,
} from '../comparison/medicineComparison';
import type {Medication} from '../medication';
import {listMedications} from '../medicationRepository';
import {getProductPrefill, PIECE_UNITS} from '../productPrefill';

export type MedicationMatch = MedicineMatch<Medication> & {
  /** The pack may be offered as the next pack of `medication`. */
  canReplace: boolean;
};

/** `id` is that of the medication in the form, which need not be stored. */
export type Candidate = Medicine & Pick<Medication, 'id' | 'profileId'>;

const MODIFIED_RELEASE =
  /retard|\bret\b|depot|\b(zo[kt]|nk|long|uno|[smx]r|xl)\b|freisetz|prolong/i;

/**
 * Without proof, the user may still compare two packs of tablets or other pieces. That is not
 * offered for a liquid, or where the catalogue knows both products and cannot equate them.
 */
const canCompareByLabel = (product: ProductSummary, medication: Medication): boolean =>
  (medication.productId === null || medication.formCategory === null) &&
  PIECE_UNITS.includes(product.doseUnit) &&
  product.doseUnit === medication.stockUnit &&
  !getProductPrefill(product).isStrengthMissing &&
  MODIFIED_RELEASE.test(`${product.name} ${product.form}`) ===
    MODIFIED_RELEASE.test(medication.name);

const canReplaceWith = (
  product: ProductSummary,
  {relation, medication}: MedicineMatch<Medication>,
): boolean =>
  relation === 'possiblySame'
    ? canCompareByLabel(product, medication)
    : relation !== 'sharedSubstance';

/** Returns null when the pack shares nothing with `medication`. */
export const matchPack = (
  product: ProductSummary,
  medication: Medication,
): MedicationMatch | null => {
  const [match] = listMedicineMatches(toMedicine(product), [medication]);
  return match ? {...match, canReplace: canReplaceWith(product, match)} : null;
};

/**
 * Returns the person's active and paused medications that share a substance with `candidate`, the
 * closest first. An edit reports only what the stored medication did not already share in that way.
 */
export const listOverlaps = async (
  reader: SqlReader,
  candidate: Candidate,
  product: ProductSummary | undefined,
  now: ZonedTime,
): Promise<MedicationMatch[]> => {
  const medications = await listMedications(reader, {profileId: candidate.profileId}, now);
  const stored = medications.find(({id}) => id === candidate.id);
  const others = medications.filter(other => other !== stored && other.status !== 'ended');
  return listMedicineMatches(candidate, others)
    .filter(
      ({medication, relation}) =>
        !stored || compareMedicines(stored, medication)?.relation !== relation,
    )
    .map(match => ({
      ...match,
      canReplace: product !== undefined && canReplaceWith(product, match),
    }));
};
