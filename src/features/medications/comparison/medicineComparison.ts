import {isStrengthInName, listAmounts} from '@apobell/contract/nameAmounts';
import type {ProductSummary} from '@apobell/contract/products';
import {getSubstanceKey} from '@apobell/contract/substances';
import {foldText} from '@apobell/contract/textFolding';

import type {MedicationDetails} from '../medication';
import {getMedicationName} from '../productPrefill';
import {type ParsedName, parseName, parseSubstance, removePlaceholder} from './medicineName';

/** What identifies a medicine. One that was entered by hand has only its name. */
export type Medicine = Pick<
  MedicationDetails,
  'name' | 'productId' | 'substances' | 'compositionKey' | 'formCategory'
>;

/** From the closest to the loosest. `possiblySame`: nothing differs, but nothing proves it. */
const RELATIONS = ['sameProduct', 'sameComposition', 'possiblySame', 'sharedSubstance'] as const;

export type MedicineRelation = (typeof RELATIONS)[number];

type MedicineComparison = {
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

type ParsedMedicine = ParsedName & {
  brandKey: string;
  /** Display names by `getSubstanceKey`. */
  substances: Map<string, string>;
  substanceKeys: string[];
  /** False when all that is known comes from the name. */
  hasStoredSubstances: boolean;
  substanceCount: number;
};

// A plan compares each row with every other one, so each medicine is parsed only once.
const parsedMedicines = new WeakMap<Medicine, ParsedMedicine>();

const parseMedicine = ({name, substances}: Medicine): ParsedMedicine => {
  const parsedName = parseName(name);
  const knownNames =
    substances.length > 0 ? substances.map(parseSubstance) : parsedName.aliasedSubstances;
  return {
    ...parsedName,
    brandKey: foldText(parsedName.brandName),
    substances: new Map(knownNames.map(item => [getSubstanceKey(item), item])),
    substanceKeys: knownNames.map(getSubstanceKey),
    hasStoredSubstances: substances.length > 0,
    // `Ramipril comp 5/25` names one substance of two, but has an amount for each.
    substanceCount: substances.length || Math.max(1, listAmounts(name).length),
  };
};

const getParsedMedicine = (medicine: Medicine): ParsedMedicine => {
  const parsed = parsedMedicines.get(medicine) ?? parseMedicine(medicine);
  parsedMedicines.set(medicine, parsed);
  return parsed;
};

const containsSubstance = (medicine: ParsedMedicine, key: string): boolean =>
  medicine.substances.has(key) || (!medicine.hasStoredSubstances && medicine.containsKey(key));

const findSubstanceOverlap = (
  first: ParsedMedicine,
  second: ParsedMedicine,
): SubstanceOverlap | null => {
  const sharedKeys = [...first.substanceKeys, ...second.substanceKeys].filter(
    key => containsSubstance(first, key) && containsSubstance(second, key),
  );
  const isMatchedByBrand =
    !(first.hasStoredSubstances && second.hasStoredSubstances) &&
    first.brandKey !== '' &&
    first.brandKey === second.brandKey;
  if (sharedKeys.length === 0 && !isMatchedByBrand) {
    return null;
  }

  const substances = new Map([...first.substances, ...second.substances]);
  const sharedSubstances = [...substances]
    .filter(([key]) => sharedKeys.includes(key))
    .map(([, name]) => name);
  if (sharedSubstances.length > 0) {
    const hasSameSubstances =
      sharedSubstances.length === substances.size ||
      (isMatchedByBrand && first.substanceCount === second.substanceCount);
    return {sharedSubstances, hasSameSubstances};
  }
  const brandSubstances = substances.size > 0 ? [...substances.values()] : [first.brandName];
  return {sharedSubstances: brandSubstances, hasSameSubstances: true};
};

/** True when `text` contains the medicine's brand name or one of its substances. */
export const isNamedIn = (medicine: Medicine, text: string): boolean => {
  const {brandKey, substances} = getParsedMedicine(medicine);
  const {containsKey, aliasedSubstances} = parseName(text);
  return (
    [brandKey, ...substances.keys()].some(key => key !== '' && containsKey(key)) ||
    aliasedSubstances.some(name => substances.has(getSubstanceKey(name)))
  );
};

/** True only when both names state a strength. `1 g` equals `1000 mg`. */
export const haveOtherStrengths = (first: string, second: string): boolean =>
  first !== second &&
  [first, second].every(name => listAmounts(removePlaceholder(name)).length > 0) &&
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
  const overlap = findSubstanceOverlap(getParsedMedicine(first), getParsedMedicine(second));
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
