import {isStrengthInName, listAmounts} from '@apobell/contract/nameAmounts';
import type {ProductSummary} from '@apobell/contract/products';
import {getBaseSubstance, getSubstanceKey} from '@apobell/contract/substances';
import {foldText} from '@apobell/contract/textFolding';

import type {MedicationDetails} from '../medication';
import {getMedicationName} from '../productPrefill';
import {getBrandName, listAliasedSubstances, namesSubstance} from './nameSubstances';

/** What identifies a medicine. One that was entered by hand has only its name. */
export type Medicine = Pick<
  MedicationDetails,
  'name' | 'productId' | 'substances' | 'compositionKey' | 'formCategory'
>;

/** From the closest to the loosest. `possiblySame`: nothing differs, but nothing proves it. */
const RELATIONS = ['sameProduct', 'sameComposition', 'possiblySame', 'sharedSubstance'] as const;

export type MedicineRelation = (typeof RELATIONS)[number];

export type MedicineComparison = {
  relation: MedicineRelation;
  /** For display. The common brand name when no substance is known. */
  sharedSubstances: string[];
  /** False when one of the two has a further substance. */
  hasSameSubstances: boolean;
};

export type MedicineMatch<Item extends Medicine> = MedicineComparison & {medication: Item};

type SubstanceOverlap = Omit<MedicineComparison, 'relation'>;

export const toMedicine = (product: ProductSummary): Medicine => ({
  name: getMedicationName(product),
  productId: product.id,
  substances: product.baseSubstances,
  compositionKey: product.compositionKey,
  formCategory: product.formCategory,
});

const listKnownSubstances = ({name, substances}: Medicine): string[] =>
  substances.length > 0 ? substances.map(getBaseSubstance) : listAliasedSubstances(name);

const containsSubstance = (medicine: Medicine, substance: string): boolean =>
  listKnownSubstances(medicine).map(getSubstanceKey).includes(getSubstanceKey(substance)) ||
  (medicine.substances.length === 0 && namesSubstance(medicine.name, substance));

const findSubstanceOverlap = (first: Medicine, second: Medicine): SubstanceOverlap | null => {
  const pair = [first, second];
  const substances = [
    ...new Map(pair.flatMap(listKnownSubstances).map(name => [foldText(name), name])).values(),
  ];
  const sharedSubstances = substances.filter(substance =>
    pair.every(medicine => containsSubstance(medicine, substance)),
  );
  const brandName = getBrandName(first.name);
  const hasOnlyBrandName =
    pair.some(medicine => medicine.substances.length === 0) &&
    brandName !== '' &&
    foldText(brandName) === foldText(getBrandName(second.name));

  if (sharedSubstances.length > 0) {
    // `Ramipril comp 5/25` names one substance of two, but has an amount for each.
    const countSubstances = (medicine: Medicine): number =>
      medicine.substances.length ||
      Math.max(sharedSubstances.length, listAmounts(medicine.name).length);
    const hasSameSubstances =
      sharedSubstances.length === substances.length ||
      (hasOnlyBrandName && countSubstances(first) === countSubstances(second));
    return {sharedSubstances, hasSameSubstances};
  }
  return hasOnlyBrandName
    ? {sharedSubstances: substances.length > 0 ? substances : [brandName], hasSameSubstances: true}
    : null;
};

/** True only when both names state a strength. `1 g` equals `1000 mg`. */
export const haveOtherStrengths = (first: string, second: string): boolean =>
  [first, second].every(name => listAmounts(name).length > 0) &&
  !(isStrengthInName(first, second) && isStrengthInName(second, first));

const areKnownToDiffer = (first: Medicine, second: Medicine): boolean => {
  const pair = [first, second];
  const haveOtherForms =
    pair.every(({formCategory}) => formCategory !== null && formCategory !== 'other') &&
    first.formCategory !== second.formCategory;
  return (
    pair.every(({compositionKey}) => compositionKey !== null) ||
    haveOtherForms ||
    haveOtherStrengths(first.name, second.name)
  );
};

/** Compares what two medicines contain; it is no interaction check. Null when nothing is shared. */
export const compareMedicines = (first: Medicine, second: Medicine): MedicineComparison | null => {
  const overlap = findSubstanceOverlap(first, second);
  const fullOverlap = {sharedSubstances: overlap?.sharedSubstances ?? [], hasSameSubstances: true};
  if (first.productId !== null && first.productId === second.productId) {
    return {...fullOverlap, relation: 'sameProduct'};
  }
  if (first.compositionKey !== null && first.compositionKey === second.compositionKey) {
    return {...fullOverlap, relation: 'sameComposition'};
  }
  if (!overlap) {
    return null;
  }
  const isPossiblySame = overlap.hasSameSubstances && !areKnownToDiffer(first, second);
  return {...overlap, relation: isPossiblySame ? 'possiblySame' : 'sharedSubstance'};
};

/** Returns those of `medications` that share something with `candidate`, the closest first. */
export const listMedicineMatches = <Item extends Medicine>(
  candidate: Medicine,
  medications: Item[],
): MedicineMatch<Item>[] =>
  medications
    .flatMap(medication => {
      const comparison = compareMedicines(candidate, medication);
      return comparison ? {...comparison, medication} : [];
    })
    .sort(
      (first, second) => RELATIONS.indexOf(first.relation) - RELATIONS.indexOf(second.relation),
    );
