import {parseAmount} from '@apobell/contract/nameAmounts';

type Quantity = {value: number; unit: string};

/** The amount of one substance. `reference` is what it is contained in or released over. */
export type Strength = Quantity & {reference: Quantity | null};

const MICROGRAMS_BY_UNIT: Partial<Record<string, number>> = {µg: 1, mg: 1000, g: 1_000_000};

const UNIT_SPELLINGS = Object.entries({
  µg: '[uµμ]g|mcg|mi[kc]rog(?:r|ra|ramm?)?',
  mg: 'mg|milligramm',
  g: 'g',
  ml: 'ml|milliliter',
  µl: '[uµμ]l|mikroliter',
  mmol: 'mmol',
  h: 'h|std\\.?|stunden?',
  'Mio. I.E.': 'mio\\.? ?(?:i\\.? ?)?e\\.?',
  'I.E.': 'i\\.? ?[eu]\\.?',
  'E.': 'e\\.?|einheiten',
  '%': '%',
}).map(([unit, spellings]) => ({
  unit,
  pattern: new RegExp(`(?:(\\d) ?|(?<=\\d.*)(/))(?:${spellings})(?!\\p{L})`, 'giu'),
}));

const NUMBER = '\\d+(?:[.,]\\d+)*';
const AMOUNT_UNIT = '(?:[µm]?g|mmol|(?:Mio\\. )?I\\.E\\.|E\\.|%)(?!\\p{L})';
const REFERENCE_UNIT = '(?:[µm]?l|g|h|Hub|Sprühstoß|Dosis)(?!\\p{L})';
const AMOUNT = new RegExp(`(${NUMBER})(?: (${AMOUNT_UNIT}))?`, 'gu');
/** `5 mg`, `50/12,5 mg`, `5 mg/160`, `15 mg/5 ml` or `50 µg + 5 mg/ml`. */
const EXPRESSION = new RegExp(
  `(?<![\\p{L}\\d.,])((?:${NUMBER}[/+])*${NUMBER} ${AMOUNT_UNIT}` +
    `(?:(?:/| ?\\+ ?)${NUMBER}(?![\\d.,]| ${REFERENCE_UNIT})(?: ${AMOUNT_UNIT})?)*)` +
    `(?:/(?:(${NUMBER}) )?(${REFERENCE_UNIT}))?`,
  'gu',
);

/** As in `500 000` and the Swiss `5'600`. Other numbers after a space stand alone. */
const THOUSANDS_SEPARATOR = /(?<=\d)( (?=000(?!\d))|['’](?=\d\d0(?!\d)))/g;

const NUMBER_FORMAT = new Intl.NumberFormat('de-DE', {
  maximumFractionDigits: 6,
  useGrouping: 'min2',
});

/** Gives each unit one spelling: `25UG / Stunde` becomes `25 µg/h`. */
export const normaliseUnits = (text: string): string =>
  UNIT_SPELLINGS.reduce(
    (result, {unit, pattern}) =>
      result.replace(pattern, (_match, digit?: string) => (digit ? `${digit} ` : '/') + unit),
    text.replace(THOUSANDS_SEPARATOR, '.').replace(/ ?\/ ?| pro (?=Hub|Sprühstoß|Dosis|ml)/g, '/'),
  );

const parseExpression = ([, amountsText, referenceValue, referenceUnit]: string[]): Strength[] => {
  const amounts = [...amountsText.matchAll(AMOUNT)];
  const reference = referenceUnit
    ? {value: parseAmount(referenceValue ?? '1'), unit: referenceUnit}
    : null;
  return amounts.map(([, valueText], index) => {
    const [unit] = [...amounts.slice(index), ...amounts].flatMap(match => match[2] ?? []);
    return {value: parseAmount(valueText), unit, reference};
  });
};

/** Returns each statement of strength in `text`, whose units must be normalised. */
export const findStrengthExpressions = (text: string): Strength[][] =>
  [...text.matchAll(EXPRESSION)].map(parseExpression);

/** Returns null unless `text` consists of strengths alone. */
export const parseStrengths = (text: string): Strength[] | null => {
  const components = normaliseUnits(text).split(' + ');
  return components.every(component => component.match(EXPRESSION)?.[0] === component)
    ? components.flatMap(findStrengthExpressions).flat()
    : null;
};

const removeRoundingError = (value: number): number => Number(value.toPrecision(10));

export const isMassUnit = (unit: string): boolean => unit in MICROGRAMS_BY_UNIT;

/** Converts a mass to `unit`, which must be a unit of mass. Other amounts stay as they are. */
export const convertMass = (strength: Strength, unit: string): Strength => {
  const sourceFactor = MICROGRAMS_BY_UNIT[strength.unit];
  const targetFactor = MICROGRAMS_BY_UNIT[unit];
  return sourceFactor && targetFactor
    ? {
        ...strength,
        unit,
        value: removeRoundingError((strength.value * sourceFactor) / targetFactor),
      }
    : strength;
};

export const getComparableValue = (strength: Strength): number => convertMass(strength, 'µg').value;

/** Converts `100 mg/5 ml` to `20 mg/ml`. */
export const reduceReference = ({value, unit, reference}: Strength): Strength => ({
  value: removeRoundingError(value / (reference?.value ?? 1)),
  unit,
  reference: reference && {value: 1, unit: reference.unit},
});

const formatQuantity = ({value, unit}: Quantity): string =>
  `${NUMBER_FORMAT.format(value)} ${unit}`;

const formatReference = (reference: Quantity): string =>
  `/${reference.value === 1 ? reference.unit : formatQuantity(reference)}`;

export const formatStrengths = (strengths: Strength[]): string =>
  strengths
    .map(
      ({reference, ...amount}) =>
        formatQuantity(amount) + (reference ? formatReference(reference) : ''),
    )
    .join(' + ');

/** Equal for equal strengths, whatever their units of mass. */
export const getStrengthKey = (strength: Strength): string =>
  formatStrengths([convertMass(strength, 'mg')]);
