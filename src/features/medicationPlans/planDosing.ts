import type {ProductSummary} from '@apobell/contract/products';

import {parseAmountInput, STOCK_LIMITS} from '../medications/amountInput';
import type {Medicine} from '../medications/comparison/medicineComparison';
import type {DoseUnit, StandardDoseUnit} from '../medications/medication';
import {findPieceUnit, PIECE_UNITS} from '../medications/productPrefill';
import {namesWeeklyOnlyMedicine} from '../medications/regimen/weeklyRule';
import {DAY_PERIODS, type DayPeriod, type PlanMedication} from './medicationPlan';
import {formatPlanDosage, getFormName} from './planWording';

/** Why no schedule is proposed for a row. */
export type UnscheduledReason = 'weekly' | 'freeText' | 'unclear' | 'steps';

export type PeriodDose = {period: DayPeriod; amount: number};

type PlanFrequency = {kind: 'daily' | 'asNeeded'} | {kind: 'weekdays'; weekdays: number[]};

export type PlanDosing = {doses: PeriodDose[]} & (
  | {frequency: PlanFrequency; unscheduledReason?: undefined}
  | {frequency: null; unscheduledReason: UnscheduledReason}
);

const AS_NEEDED_SECTION = /^bedarfsmedikation$/i;
const WEEKLY_WORD = /wöchentlich/i;

const PIECE_UNIT_NAME = 'Stück';

const STANDARD_UNITS = new Map<string, StandardDoseUnit>([
  ['Beutel', 'sachet'],
  ['Hub', 'puff'],
  ['Tropfen', 'drop'],
  ['Sprühstoß', 'spray'],
  ['E', 'unit'],
  ['IE', 'iu'],
  ['I.E.', 'iu'],
  ['ml', 'ml'],
  ['mg', 'mg'],
  ['g', 'g'],
]);

const findRowPieceUnit = (row: PlanMedication, product?: ProductSummary): DoseUnit | undefined =>
  findPieceUnit(getFormName(row)) ?? PIECE_UNITS.find(unit => unit === product?.doseUnit);

/** Returns `storedUnit` when the plan's unit counts the same things, so that the stock stays valid. */
export const getDoseUnit = (
  row: PlanMedication,
  product?: ProductSummary,
  storedUnit?: DoseUnit,
): DoseUnit => {
  const pieceUnit = findRowPieceUnit(row, product);
  if (row.unit === PIECE_UNIT_NAME || (row.unit === undefined && pieceUnit)) {
    const storedPieceUnit = [...PIECE_UNITS, PIECE_UNIT_NAME, 'unit'].find(
      unit => unit === storedUnit,
    );
    return storedPieceUnit ?? pieceUnit ?? PIECE_UNIT_NAME;
  }
  if (row.unit === undefined) {
    return storedUnit ?? 'unit';
  }
  const unit = STANDARD_UNITS.get(row.unit) ?? row.unit;
  return unit === 'iu' && storedUnit === 'unit' ? storedUnit : unit;
};

export const isWeeklyRow = ({weekday, sectionTitle = ''}: PlanMedication): boolean =>
  weekday !== undefined || WEEKLY_WORD.test(sectionTitle);

/** Returns no dose when one of the four is unreadable, since a part of a dosage is a wrong dosage. */
export const parseDoses = (row: PlanMedication): PeriodDose[] => {
  const doses: PeriodDose[] = [];
  for (const period of DAY_PERIODS) {
    const amount = parseAmountInput(row.doses[period] ?? '0', STOCK_LIMITS);
    if (amount === null) {
      return [];
    }
    doses.push({period, amount});
  }
  return doses.filter(({amount}) => amount > 0);
};

const getFrequency = ({weekday, sectionTitle = ''}: PlanMedication): PlanFrequency => {
  if (weekday !== undefined) {
    return {kind: 'weekdays', weekdays: [Number(weekday)]};
  }
  return {kind: AS_NEEDED_SECTION.test(sectionTitle) ? 'asNeeded' : 'daily'};
};

/** True for a row with amounts in its four columns that is neither weekly nor as needed. */
export const isDailyRow = (row: PlanMedication): boolean =>
  !isWeeklyRow(row) && getFrequency(row).kind === 'daily' && parseDoses(row).length > 0;

const findUnscheduledReason = (
  row: PlanMedication,
  {name, substances}: Medicine,
  product?: ProductSummary,
): UnscheduledReason | undefined => {
  const names = [...substances, name, product?.name].join(' ');
  const isWeekly = isWeeklyRow(row) || namesWeeklyOnlyMedicine(names) || WEEKLY_WORD.test(names);
  if (row.kind === 'recipe' || row.dosingText !== undefined) {
    return 'freeText';
  }
  if (isWeekly && !/^[1-7]$/.test(row.weekday ?? '')) {
    return 'weekly';
  }
  const amountCount = new Set(parseDoses(row).map(({amount}) => amount)).size;
  const hasClearAmounts =
    getFrequency(row).kind === 'asNeeded' ? amountCount === 1 : amountCount > 0;
  return hasClearAmounts && (row.unit ?? findRowPieceUnit(row, product)) ? undefined : 'unclear';
};

/** Reads the structured fields only. Free text is never interpreted as a schedule. */
export const getPlanDosing = (
  row: PlanMedication,
  medicine: Medicine,
  product?: ProductSummary,
): PlanDosing => {
  const doses = parseDoses(row);
  const unscheduledReason = findUnscheduledReason(row, medicine, product);
  return unscheduledReason
    ? {doses, frequency: null, unscheduledReason}
    : {doses, frequency: getFrequency(row)};
};

/**
 * Equal for two rows that prescribe the same. It ignores the catalogue, so a scan gives the same key
 * offline. Keys are stored: a new format would make every row of the next plan count as changed.
 */
export const getDosingKey = (row: PlanMedication, remarks: string[]): string => {
  const doses = parseDoses(row);
  const freeText =
    row.dosingText !== undefined || doses.length === 0 ? [formatPlanDosage(row)] : [];
  return JSON.stringify([{doses, frequency: getFrequency(row)}, row.unit, ...freeText, ...remarks]);
};
