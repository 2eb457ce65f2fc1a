import type {TFunction} from 'i18next';

import {formatDecimal} from '../../shared/numbers/decimalFormat';
import {type Dose, type DoseUnit, isStandardDoseUnit} from './medication';
import {hasThirds, toThousandths} from './thousandths';

const MEASURED_UNITS: DoseUnit[] = ['ml', 'mg', 'g', 'iu', 'unit'];

const FRACTIONS_BY_THOUSANDTHS: Record<number, string | undefined> = {
  250: '¼',
  333: '⅓',
  500: '½',
  667: '⅔',
  750: '¾',
};

/** Returns the unit's name in the grammatical number for `count`. */
export const formatUnit = (unit: DoseUnit, count: number, t: TFunction<'medications'>): string =>
  isStandardDoseUnit(unit) ? t(`units.${unit}`, {count}) : unit;

const findFraction = (amount: number, prefersFraction: boolean): string | undefined => {
  const thousandths = toThousandths(amount);
  const fraction = FRACTIONS_BY_THOUSANDTHS[thousandths % 1000];
  return fraction && (prefersFraction || hasThirds(thousandths))
    ? `${Math.floor(amount) || ''}${fraction}`
    : undefined;
};

const isCountedUnit = (unit: DoseUnit): boolean =>
  isStandardDoseUnit(unit) && !MEASURED_UNITS.includes(unit);

const formatAmount = (
  {amount, unit}: Dose,
  prefersFraction: boolean,
  t: TFunction<'medications'>,
): string => {
  const fraction = findFraction(amount, prefersFraction);
  return fraction
    ? `${fraction} ${formatUnit(unit, Math.ceil(amount), t)}`
    : `${formatDecimal(amount, t('languageCode'))} ${formatUnit(unit, amount, t)}`;
};

/** Writes decimals, as for a stock: `19.5 tablets`. Thirds have no decimal and stay fractions. */
export const formatQuantity = (quantity: Dose, t: TFunction<'medications'>): string =>
  formatAmount(quantity, false, t);

/** Writes `½ tablet`, `1½ tablets` or `2.5 ml`. */
export const formatDose = (dose: Dose, t: TFunction<'medications'>): string =>
  formatAmount(dose, isCountedUnit(dose.unit), t);

/** Writes the number of `formatDose` without its unit. */
export const formatDoseAmount = ({amount, unit}: Dose, t: TFunction<'medications'>): string =>
  findFraction(amount, isCountedUnit(unit)) ?? formatDecimal(amount, t('languageCode'));
