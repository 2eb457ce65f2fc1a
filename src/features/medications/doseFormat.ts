import type {TFunction} from 'i18next';

import {formatDecimal} from '../../shared/numbers/decimalFormat';
import {type Dose, type DoseUnit, isStandardDoseUnit} from './medication';

const MEASURED_UNITS: DoseUnit[] = ['ml', 'mg', 'g', 'iu', 'unit'];

const FRACTION_SYMBOLS: Record<number, string | undefined> = {0.25: '¼', 0.5: '½', 0.75: '¾'};

/** Returns the unit's name in the grammatical number for `count`. */
export const formatUnit = (unit: DoseUnit, count: number, t: TFunction<'medications'>): string =>
  isStandardDoseUnit(unit) ? t(`units.${unit}`, {count}) : unit;

/** Writes decimals, as for a stock: `19.5 tablets`. */
export const formatQuantity = ({amount, unit}: Dose, t: TFunction<'medications'>): string =>
  `${formatDecimal(amount, t('languageCode'))} ${formatUnit(unit, amount, t)}`;

/** Writes `½ tablet`, `1½ tablets` or `2.5 ml`. */
export const formatDose = ({amount, unit}: Dose, t: TFunction<'medications'>): string => {
  const isCountable = isStandardDoseUnit(unit) && !MEASURED_UNITS.includes(unit);
  const fractionSymbol = FRACTION_SYMBOLS[amount % 1];
  return isCountable && fractionSymbol
    ? `${Math.floor(amount) || ''}${fractionSymbol} ${formatUnit(unit, Math.ceil(amount), t)}`
    : formatQuantity({amount, unit}, t);
};
