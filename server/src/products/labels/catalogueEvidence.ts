import {alignWithRegister, readNameStrengths} from './nameStrength';
import type {ProductFacts} from './productFacts';
import {
  convertMass,
  getComparableValue,
  getStrengthKey,
  isMassUnit,
  parseStrengths,
  reduceReference,
  type Strength,
} from './strengths';

/** Tolerates a few typing errors in the register and in trade names. */
const MIN_AGREEMENT_SHARE = 0.95;
/** The unit in one trade name outweighs that of this many register rows. */
const STATED_UNIT_WEIGHT = 1000;
/** The digits of small strengths that makers choose. A converted amount rarely has them. */
const ROUND_DIGITS = /^([1-8]|12|15|16|24|25|32|75|125|375|625)$/;
/** Their packs state another measure: the element, the base, enzyme units or the dissolved part. */
const OTHER_MEASURE_SUBSTANCE =
  /^(calcium|magnesium|eisen|zink|natrium|kalium)(?!.*-Ion$).|embonat$|^pankrea|lipase|lösung|konzentrat/i;
const UNRELATED_STRENGTH = '';
/** An error in the register affects the pack sizes of one product. */
const MAX_OUTLIER_ROW_COUNT = 3;
const OUTLIER_RATIO = 20;

type FrequencyTable = Map<string, Map<string, number>>;

/** What the whole catalogue says about the packs whose own name says nothing. */
export type CatalogueEvidence = {
  addProduct: (product: ProductFacts) => void;
  /** Returns what the pack of a tablet, capsule or suppository says, or null when that is unknown. */
  inferPieceStrengths: (product: ProductFacts) => Strength[] | null;
  /** True when a register amount is far from the others of its substance: `50 mg/ml` for `50 µg/ml`. */
  hasOutlier: (product: ProductFacts) => boolean;
  /** Converts each mass to the unit in which most packs with these substances state such an amount. */
  convertToUsualUnits: (product: ProductFacts, strengths: Strength[]) => Strength[];
};

const addVote = (table: FrequencyTable, key: string, choice: string, weight = 1): void => {
  const counts = table.get(key) ?? new Map<string, number>();
  table.set(key, counts.set(choice, (counts.get(choice) ?? 0) + weight));
};

/** Returns undefined without votes, and null when no choice has `minShare` of them. */
const findMostFrequentChoice = (
  table: FrequencyTable,
  key: string,
  minShare: number,
): string | null | undefined => {
  const counts = [...(table.get(key) ?? [])].sort((first, second) => second[1] - first[1]);
  if (counts.length === 0) {
    return undefined;
  }
  const [[choice, count]] = counts;
  return count >= minShare * counts.reduce((sum, entry) => sum + entry[1], 0) ? choice : null;
};

export const isRoundAmount = ({value}: Strength): boolean =>
  value % 5 === 0 || ROUND_DIGITS.test(String(value).replace(/^[0.]+|\./g, ''));

/** Returns a key for each substance of a composition. The register's order does not matter. */
const listComponentKeys = ({activeIngredients}: ProductFacts, register: Strength[]): string[] => {
  const composition = register
    .map((strength, index) => `${activeIngredients[index]} ${getStrengthKey(strength)}`)
    .sort()
    .join('|');
  return activeIngredients.map(substance => `${substance} in ${composition}`);
};

/** A substance can have a unit for each magnitude (500 mg and 3 g), and another in combinations. */
const getMagnitudeKey = (
  {labelSubstances}: ProductFacts,
  strength: Strength,
  index: number,
): string =>
  [
    labelSubstances[index],
    labelSubstances.length > 1,
    strength.reference?.unit,
    Math.floor(Math.log10(getComparableValue(strength)) / 3),
  ].join();

/** Returns the register's amounts that other products can be compared with: per piece, ml, g or hour. */
const listComparableAmounts = (product: ProductFacts): {key: string; amount: number}[] =>
  (product.registerStrengths ?? []).flatMap((strength, index) => {
    const {value, unit, reference} = convertMass(reduceReference(strength), 'µg');
    const key = [product.labelSubstances[index], unit, reference?.unit].join();
    return product.isPiece || reference ? {key, amount: value} : [];
  });

/** The register writes `0,01 g` and `0,075 mg` where a pack of one substance has `10 mg` and `75 µg`. */
const getPrintedUnit = (strength: Strength, {isPiece, registerStrengths}: ProductFacts): string => {
  const {value, unit} = strength;
  const isOnlyRegisterAmount = registerStrengths?.length === 1 && registerStrengths[0] === strength;
  if (isPiece && isOnlyRegisterAmount && unit === 'mg' && value < 0.1) {
    return 'µg';
  }
  return unit === 'g' && value < 1 ? 'mg' : unit;
};

export const createCatalogueEvidence = (): CatalogueEvidence => {
  const statedByComponent: FrequencyTable = new Map();
  const agreementBySubstance: FrequencyTable = new Map();
  const roundnessBySubstance: FrequencyTable = new Map();
  const unitsByMagnitude: FrequencyTable = new Map();
  const amountsBySubstance: FrequencyTable = new Map();

  const addUnitVotes = (
    product: ProductFacts,
    strengths: Strength[] | null,
    weight: number,
  ): void =>
    strengths?.forEach((strength, index) => {
      if (product.labelSubstances[index] && isMassUnit(strength.unit)) {
        const unit = getPrintedUnit(strength, product);
        addVote(unitsByMagnitude, getMagnitudeKey(product, strength, index), unit, weight);
      }
    });

  const addPieceVotes = (
    product: ProductFacts,
    register: Strength[],
    stated: Strength[] | null,
  ): void => {
    const aligned = stated && alignWithRegister(stated, register);
    const componentKeys = listComponentKeys(product, register);
    product.activeIngredients.forEach((substance, index) => {
      addVote(roundnessBySubstance, substance, String(isRoundAmount(register[index])));
      if (stated) {
        const statedText = aligned ? getStrengthKey(aligned[index]) : UNRELATED_STRENGTH;
        addVote(statedByComponent, componentKeys[index], statedText);
        addVote(
          agreementBySubstance,
          substance,
          String(statedText === getStrengthKey(register[index])),
        );
      }
    });
  };

  /** Trade names decide. Without any, the amounts of a substance must all look chosen. */
  const isRegisteredAsLabelled = (substance: string): boolean => {
    const table = agreementBySubstance.has(substance) ? agreementBySubstance : roundnessBySubstance;
    return (
      !OTHER_MEASURE_SUBSTANCE.test(substance) &&
      findMostFrequentChoice(table, substance, MIN_AGREEMENT_SHARE) === 'true'
    );
  };

  return {
    addProduct: product => {
      const {publisherStrengths, registerStrengths, activeIngredients, isPiece} = product;
      const stated = readNameStrengths(product) ?? publisherStrengths;
      addUnitVotes(product, stated, STATED_UNIT_WEIGHT);
      addUnitVotes(product, registerStrengths, 1);
      for (const {key, amount} of listComparableAmounts(product)) {
        addVote(amountsBySubstance, key, String(amount));
      }
      if (isPiece && registerStrengths?.length === activeIngredients.length) {
        addPieceVotes(product, registerStrengths, stated);
      }
    },
    inferPieceStrengths: product => {
      const {registerStrengths, activeIngredients} = product;
      if (registerStrengths?.length !== activeIngredients.length) {
        return null;
      }
      const statedTexts = listComponentKeys(product, registerStrengths).map(key =>
        findMostFrequentChoice(statedByComponent, key, MIN_AGREEMENT_SHARE),
      );
      if (!statedTexts.includes(undefined)) {
        return statedTexts.every(Boolean) ? parseStrengths(statedTexts.join(' + ')) : null;
      }
      return activeIngredients.every(isRegisteredAsLabelled) &&
        registerStrengths.every(isRoundAmount)
        ? registerStrengths
        : null;
    },
    hasOutlier: product =>
      listComparableAmounts(product).some(({key, amount}) => {
        const rowCounts = {near: 0, far: 0};
        for (const [otherAmount, rowCount] of amountsBySubstance.get(key) ?? []) {
          const ratio = Number(otherAmount) / amount;
          rowCounts[Math.max(ratio, 1 / ratio) < OUTLIER_RATIO ? 'near' : 'far'] += rowCount;
        }
        return rowCounts.near <= Math.min(rowCounts.far, MAX_OUTLIER_ROW_COUNT);
      }),
    convertToUsualUnits: (product, strengths) =>
      strengths.map((strength, index) => {
        const unit = findMostFrequentChoice(
          unitsByMagnitude,
          getMagnitudeKey(product, strength, index),
          0,
        );
        // The register gives the same insulin in `E.` and in `I.E.`.
        return product.isInsulin && strength.unit === 'E.'
          ? {...strength, unit: 'I.E.'}
          : convertMass(strength, unit ?? strength.unit);
      }),
  };
};
