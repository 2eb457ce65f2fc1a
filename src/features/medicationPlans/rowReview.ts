import type {LocalDate} from '../../shared/datetime/localDate';
import {createBlankMedication} from '../medications/blankMedication';
import type {MedicationInput} from '../medications/medication';
import {toMedicationInput} from '../medications/medicationState';
import type {IntakeTime} from '../medications/regimen/intakeTimes';
import {listWeekdays} from '../medications/regimen/kinds/weekdays';
import type {Phase} from '../medications/regimen/phase';
import {
  getLastDate,
  hasEndedBefore,
  hasSchedule,
  isSameRegimen,
  listRegimenTimes,
  type Regimen,
} from '../medications/regimen/regimen';
import {exceedsOneDayInSeven} from '../medications/regimen/weeklyRule';
import type {PlanMedication} from './medicationPlan';
import {type PeriodTimes, toIntakeTimes} from './periodTimes';
import {
  getDoseUnit,
  getPlanDosing,
  isWeeklyRow,
  type PlanDosing,
  type UnscheduledReason,
  withholdDailyDosing,
} from './planDosing';
import type {SourcedMedication} from './planRepository';
import {findRowName, getFallbackName, mergeIntakeAdvice} from './planWording';
import type {RowEdit} from './rowEdit';
import {hasSameWording, type ResolvedRow} from './rowMatching';

type RowNotice =
  | 'unnamed'
  | 'scheduleStopped'
  | 'frequencyChanged'
  | 'differsFromPlan'
  | 'stockCleared'
  | 'paused'
  | 'ended';

export type RowReview = ResolvedRow & {
  change: 'added' | 'changed' | 'unchanged';
  stored?: SourcedMedication;
  /** What is saved. A new one has no `id` yet. */
  medication: MedicationInput;
  dosingKey: string;
  /** Set while `medication` has no schedule. */
  unscheduledReason?: UnscheduledReason;
  notices: RowNotice[];
};

type RowContext = {
  profileId: string;
  times: PeriodTimes;
  today: LocalDate;
  stored?: SourcedMedication;
  edit?: RowEdit;
  noteText: string;
};

/**
 * A schedule that the user chose depends on all of the row's text, not only on its amounts.
 * The key ignores the catalogue, so that a scan gives the same key offline.
 */
const getDosingKey = (row: PlanMedication, noteText: string): string => {
  const dosing = getPlanDosing(row, {noteText});
  return JSON.stringify(dosing.frequency ? [dosing, row.unit] : {...row, pzn: undefined});
};

const serialiseFrequency = ({phases}: Regimen): string =>
  JSON.stringify(
    phases.map(phase => ({
      ...phase,
      intakeTimes: phase.kind === 'weekdays' ? listWeekdays(phase.intakeTimes) : undefined,
    })),
  );

const serialiseDosage = (regimen: Regimen): string =>
  JSON.stringify([
    serialiseFrequency(regimen),
    regimen.doseUnit,
    listRegimenTimes(regimen).map(({amount}) => amount),
  ]);

const listPlanPhases = ({frequency}: PlanDosing, intakeTimes: IntakeTime[]): Phase[] => {
  if (frequency?.kind === 'weekdays') {
    const weekdayTimes = frequency.weekdays.flatMap(weekday =>
      intakeTimes.map(intakeTime => ({...intakeTime, weekday})),
    );
    return [{dayCount: null, kind: 'weekdays', intakeTimes: weekdayTimes}];
  }
  return frequency ? [{dayCount: null, kind: 'daily', intakeTimes}] : [];
};

const getPlanRegimen = (
  {row, product}: ResolvedRow,
  dosing: PlanDosing,
  base: Regimen,
  {stored, times, today}: RowContext,
): Regimen => {
  const storedTimes = [...listRegimenTimes(base), ...base.suggestedTimes];
  const intakeTimes = toIntakeTimes(dosing.doses, times, storedTimes);
  return {
    ...base,
    doseUnit: getDoseUnit(row, product, stored && base.doseUnit),
    endDate: hasEndedBefore(base, today) ? null : getLastDate(base),
    phases: listPlanPhases(dosing, intakeTimes),
    suggestedTimes: dosing.frequency ? [] : intakeTimes,
  };
};

/** The stored name stays unless it is the fallback or may describe another medicine. */
const findName = ({row, product}: ResolvedRow, stored?: SourcedMedication): string | undefined => {
  const earlierRow = stored?.source?.row;
  // A pack that the catalogue did not resolve may have another strength than the stored name.
  const isUnknownPack =
    row.pzn && !product && ![earlierRow?.pzn, stored?.productId].includes(row.pzn);
  const isOutdated =
    earlierRow &&
    (isUnknownPack ||
      stored.name === getFallbackName(earlierRow) ||
      findRowName(earlierRow) !== findRowName(row));
  return stored && !isOutdated ? stored.name : findRowName(row, product);
};

export const reviewRow = (resolvedRow: ResolvedRow, context: RowContext): RowReview => {
  const {row, product} = resolvedRow;
  const {stored, edit, today, noteText} = context;
  const source = stored?.source;
  const base = stored ? toMedicationInput(stored) : createBlankMedication(context.profileId, today);
  const name = edit?.name ?? findName(resolvedRow, stored);
  const dosing = withholdDailyDosing(
    getPlanDosing(row, {product, name, noteText}),
    stored && base.regimen,
  );
  const dosingKey = getDosingKey(row, noteText);
  // A row that was saved without its name can turn out to be a weekly medicine.
  const isNewlyWeekly =
    dosing.unscheduledReason === 'weekly' &&
    base.regimen.phases[0]?.kind === 'daily' &&
    base.name === getFallbackName(row) &&
    name !== undefined;
  const keepsSchedule =
    source?.isListed === true &&
    source.dosingKey === dosingKey &&
    !isNewlyWeekly &&
    !(isWeeklyRow(row) && exceedsOneDayInSeven(base.regimen));
  const storedStatus = stored?.status;
  const isAdded = !stored || (storedStatus === 'ended' && !keepsSchedule);
  const planRegimen = getPlanRegimen(resolvedRow, dosing, base.regimen, context);
  const regimen = edit?.regimen ?? (keepsSchedule ? base.regimen : planRegimen);
  const clearsStock =
    stored !== undefined && stored.stockCount !== null && regimen.doseUnit !== stored.stockUnit;

  const medication: MedicationInput = {
    ...base,
    regimen,
    hasIntakeReminders: edit?.hasIntakeReminders ?? base.hasIntakeReminders,
    ...(clearsStock && {stockCount: null, refillThreshold: null, refillReminder: false}),
    name: name ?? getFallbackName(row),
    // The user may have linked the pack that the pharmacy dispensed instead.
    productId: row.pzn && row.pzn !== source?.row.pzn ? row.pzn : base.productId,
    intakeAdvice: mergeIntakeAdvice(row, source?.row, base.intakeAdvice),
  };

  const hasNewFrequency =
    !isAdded &&
    hasSchedule(base.regimen) &&
    serialiseFrequency(base.regimen) !== serialiseFrequency(regimen);
  const noticeConditions: [RowNotice, boolean][] = [
    ['scheduleStopped', hasNewFrequency && !hasSchedule(regimen)],
    ['frequencyChanged', hasNewFrequency && listRegimenTimes(regimen).length > 0],
    [
      'differsFromPlan',
      dosing.frequency !== null && serialiseDosage(regimen) !== serialiseDosage(planRegimen),
    ],
    ['stockCleared', clearsStock],
    ['unnamed', name === undefined],
    ['paused', !isAdded && storedStatus === 'paused'],
    ['ended', !isAdded && storedStatus === 'ended'],
  ];
  const isUnchanged =
    isSameRegimen(base.regimen, regimen) && (!source || hasSameWording(resolvedRow, stored));
  const storedChange = isUnchanged ? 'unchanged' : 'changed';
  return {
    ...resolvedRow,
    change: isAdded ? 'added' : storedChange,
    stored,
    medication,
    dosingKey,
    unscheduledReason: hasSchedule(regimen)
      ? undefined
      : (dosing.unscheduledReason ?? 'wasNotDaily'),
    notices: noticeConditions.filter(([, applies]) => applies).map(([notice]) => notice),
  };
};
