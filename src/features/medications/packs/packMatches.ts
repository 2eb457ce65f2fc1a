import {isStrengthInName} from '@apobell/contract/nameAmounts';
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
import type {DoseUnit, Medication} from '../medication';
import {listMedications} from '../medicationRepository';
import {PIECE_UNITS} from '../productPrefill';

export type MedicationMatch = MedicineMatch<Medication> & {
  /** The pack may be offered as the next pack of `medication`. */
  canReplace: boolean;
};

/** `id` is that of the medication in the form, which need not be stored. */
type Candidate = Medicine & Pick<Medication, 'id' | 'profileId'>;

const MODIFIED_RELEASE =
  /retard|\bret\b|depot|\b(zo[kt]|nk|long|uno|[smx]r|xl)\b|freisetz|prolong/i;
const SWALLOWED_UNITS: DoseUnit[] = ['tablet', 'capsule'];
const COMBINATION = /\+|[a-z] ?\/ ?[a-z]|\b(plus|comp|duo|hct|jod)/i;

/**
 * Without proof, the user may still compare the labels of two packs. That is offered only for
 * tablets and other pieces of one substance, when the medication's name is all that is known of it
 * and states the pack's strength. See also `isReleaseUnknown`.
 */
const canCompareByLabel = (product: ProductSummary, medication: Medication): boolean => {
  const {name, productId, formCategory, stockUnit} = medication;
  return (
    (productId === null || formCategory === null) &&
    product.baseSubstances.length === 1 &&
    PIECE_UNITS.includes(product.doseUnit) &&
    product.doseUnit === stockUnit &&
    product.strength !== null &&
    isStrengthInName(name, product.strength) &&
    !COMBINATION.test(name) &&
    MODIFIED_RELEASE.test(name) === MODIFIED_RELEASE.test(`${product.name} ${product.form}`)
  );
};

/** People often omit `retard` from a typed name, so its absence does not prove a plain form. */
export const isReleaseUnknown = ({relation, medication}: MedicationMatch): boolean =>
  relation === 'possiblySame' &&
  SWALLOWED_UNITS.includes(medication.stockUnit) &&
  !MODIFIED_RELEASE.test(medication.name);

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
