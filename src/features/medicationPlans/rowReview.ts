import type {LocalDate} from '../../shared/datetime/localDate';
import {createBlankMedication} from '../medications/blankMedication';
import {
  getMedicationStatus,
  isPastEndDate,
  isRecurring,
  type Medication,
} from '../medications/medication';
import {serialiseRegimen} from '../medications/regimenChange';
import type {ScheduleDescription} from '../medications/scheduleFormat';
import type {PlanMedication} from './medicationPlan';
import {type PeriodTimes, toIntakeTimes} from './periodTimes';
import {
  getDoseUnit,
  getPlanDosing,
  isWeeklyRowTakenDaily,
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
  /** The record after saving. A new one has no `id` and `createdAt` yet. */
  medication: Medication;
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

const serialiseDosage = ({frequency, doseUnit, intakeTimes}: ScheduleDescription): string =>
  JSON.stringify([frequency, doseUnit, intakeTimes.map(({amount}) => amount)]);

const getPlanSchedule = (
  {row, product}: ResolvedRow,
  {frequency, doses}: PlanDosing,
  {stored, times, today}: RowContext,
): ScheduleDescription => ({
  frequency,
  doseAmount: doses[0]?.amount ?? 1,
  doseUnit: getDoseUnit(row, product, stored?.doseUnit),
  // Without a frequency, these times only prefill the form.
  intakeTimes: toIntakeTimes(doses, times, stored?.intakeTimes ?? []),
  startDate: stored?.startDate ?? today,
  endDate: stored && !isPastEndDate(stored, today) ? stored.endDate : null,
});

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
  const base = stored ?? createBlankMedication(context.profileId, today);
  const name = edit?.name ?? findName(resolvedRow, stored);
  const dosing = withholdDailyDosing(getPlanDosing(row, {product, name, noteText}), stored);
  const dosingKey = getDosingKey(row, noteText);
  // A row that was saved without its name can turn out to be a weekly medicine.
  const isNewlyWeekly =
    dosing.unscheduledReason === 'weekly' &&
    base.frequency?.kind === 'daily' &&
    base.name === getFallbackName(row) &&
    name !== undefined;
  const keepsSchedule =
    source?.isListed === true &&
    source.dosingKey === dosingKey &&
    !isNewlyWeekly &&
    !isWeeklyRowTakenDaily(row, base.frequency);
  const storedStatus = getMedicationStatus(base, today);
  const isAdded = !stored || (storedStatus === 'ended' && !keepsSchedule);
  const planSchedule = getPlanSchedule(resolvedRow, dosing, context);
  const schedule = edit?.schedule ?? (keepsSchedule ? base : planSchedule);
  const clearsStock = base.stockCount !== null && schedule.doseUnit !== base.doseUnit;

  const medication: Medication = {
    ...base,
    ...schedule,
    ...(clearsStock && {stockCount: null, refillThreshold: null, refillReminder: false}),
    name: name ?? getFallbackName(row),
    // The user may have linked the pack that the pharmacy dispensed instead.
    productId: row.pzn && row.pzn !== source?.row.pzn ? row.pzn : base.productId,
    intakeAdvice: mergeIntakeAdvice(row, source?.row, base.intakeAdvice),
    status: isAdded ? 'active' : storedStatus,
  };

  const hasNewFrequency =
    !isAdded &&
    base.frequency !== null &&
    JSON.stringify(base.frequency) !== JSON.stringify(schedule.frequency);
  const noticeConditions: [RowNotice, boolean][] = [
    ['scheduleStopped', hasNewFrequency && schedule.frequency === null],
    ['frequencyChanged', hasNewFrequency && isRecurring(schedule.frequency)],
    [
      'differsFromPlan',
      dosing.frequency !== null && serialiseDosage(schedule) !== serialiseDosage(planSchedule),
    ],
    ['stockCleared', clearsStock],
    ['unnamed', name === undefined],
    ['paused', medication.status === 'paused'],
    ['ended', medication.status === 'ended'],
  ];
  const isUnchanged =
    serialiseRegimen(base) === serialiseRegimen(schedule) &&
    (!source || hasSameWording(resolvedRow, base));
  const storedChange = isUnchanged ? 'unchanged' : 'changed';
  return {
    ...resolvedRow,
    change: isAdded ? 'added' : storedChange,
    stored,
    medication,
    dosingKey,
    unscheduledReason: schedule.frequency ? undefined : (dosing.unscheduledReason ?? 'wasNotDaily'),
    notices: noticeConditions.filter(([, applies]) => applies).map(([notice]) => notice),
  };
};
