import type {ProductSummary} from '@apobell/contract/products';

import {parseAmountInput, STOCK_LIMITS} from '../medications/amountInput';
import type {DoseUnit, StandardDoseUnit} from '../medications/medication';
import {findPieceUnit, PIECE_UNITS} from '../medications/productPrefill';
import {listWeekdays} from '../medications/regimen/kinds/weekdays';
import type {Phase} from '../medications/regimen/phase';
import {hasSchedule, type Regimen} from '../medications/regimen/regimen';
import {namesWeeklyOnlyMedicine} from '../medications/regimen/weeklyRule';
import {DAY_PERIODS, type DayPeriod, type PlanMedication} from './medicationPlan';
import {hasRestrictiveWording, hasWeeklyWording} from './planRemarks';
import {formatSubstances} from './planWording';

/** Why a row gets no schedule until the user chooses one. */
export type UnscheduledReason =
  'weekly' | 'freeText' | 'section' | 'instructions' | 'unclear' | 'wasNotDaily';

export type PeriodDose = {period: DayPeriod; amount: number};

type PlanFrequency = {kind: 'daily'} | {kind: 'weekdays'; weekdays: number[]};

export type PlanDosing = {doses: PeriodDose[]} & (
  | {frequency: PlanFrequency; unscheduledReason?: undefined}
  | {frequency: null; unscheduledReason: UnscheduledReason}
);

/** `name` is the medication's name in the app, which the user may have typed. */
type DosingContext = {product?: ProductSummary; name?: string; noteText?: string};

/** An allow-list: any other heading may limit its rows to a need, a date or a period. */
const DAILY_SECTION =
  /^(dauermedikation|selbstmedikation|fertigspritze|anwendung unter die haut|intra(muskuläre|venöse) anwendung)$/i;
const WEEKLY_SECTION = /^wöchentliche anwendung$/i;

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
  findPieceUnit(row.form ?? product?.form ?? '');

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
  weekday !== undefined || /wöchentlich/i.test(sectionTitle);

const isEveryDay = (phase: Phase): boolean =>
  phase.kind === 'daily' ||
  (phase.kind === 'weekdays' && listWeekdays(phase.intakeTimes).length === 7) ||
  (phase.kind === 'interval' && phase.intervalDays === 1);

/** Returns no dose when one of the four is unreadable, since a part of a dosage is a wrong dosage. */
const parseDoses = (row: PlanMedication): PeriodDose[] => {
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

const findUnscheduledReason = (
  row: PlanMedication,
  {product, name, noteText}: DosingContext,
): UnscheduledReason | undefined => {
  const {weekday, sectionTitle} = row;
  const remarks = [row.instructions, row.additionalText, row.reason, row.unit, noteText].join(' ');
  const names = [
    name,
    row.name,
    formatSubstances(row),
    product?.name,
    product?.activeIngredients,
  ].join(' ');
  const rowText = `${names} ${remarks}`;
  const hasWeekday = /^[1-7]$/.test(weekday ?? '');
  const mayBeWeekly =
    isWeeklyRow(row) || namesWeeklyOnlyMedicine(rowText) || hasWeeklyWording(rowText);

  if (row.kind === 'recipe' || row.dosingText !== undefined) {
    return 'freeText';
  }
  if (mayBeWeekly && !hasWeekday) {
    return 'weekly';
  }
  if (sectionTitle && !DAILY_SECTION.test(sectionTitle) && !WEEKLY_SECTION.test(sectionTitle)) {
    return 'section';
  }
  if (parseDoses(row).length === 0 || !(row.unit ?? findRowPieceUnit(row, product))) {
    return 'unclear';
  }
  return hasRestrictiveWording(remarks) || /bedarf/i.test(names) ? 'instructions' : undefined;
};

/** Free text is never interpreted as a schedule. It can only withhold one. */
export const getPlanDosing = (row: PlanMedication, context: DosingContext): PlanDosing => {
  const doses = parseDoses(row);
  const unscheduledReason = findUnscheduledReason(row, context);
  if (unscheduledReason) {
    return {doses, frequency: null, unscheduledReason};
  }
  return {
    doses,
    frequency: row.weekday ? {kind: 'weekdays', weekdays: [Number(row.weekday)]} : {kind: 'daily'},
  };
};

/** Plans before version 2.8 cannot mark a dose as weekly, so a scan never makes `stored` daily. */
export const withholdDailyDosing = (dosing: PlanDosing, stored?: Regimen): PlanDosing =>
  dosing.frequency?.kind === 'daily' &&
  stored &&
  !(hasSchedule(stored) && stored.phases.every(isEveryDay))
    ? {doses: dosing.doses, frequency: null, unscheduledReason: 'wasNotDaily'}
    : dosing;
