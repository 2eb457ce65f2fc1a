// A plan has no notation for a taper or for doses by weekday, so it prints one row for each step.
import {groupItems} from '@apobell/contract/groupItems';

import type {LocalDate} from '../../shared/datetime/localDate';
import {joinTexts} from '../../shared/text/joinTexts';
import type {DoseUnit} from '../medications/medication';
import {createRegimen, type Regimen} from '../medications/regimen/regimen';
import {type PlanMedication, planMedicationSchema} from './medicationPlan';
import {type PeriodTimes, toIntakeTimes} from './periodTimes';
import {isDailyRow, parseDoses} from './planDosing';
import type {SourcedMedication} from './planRepository';
import {findRowName, formatPlanDosage, getCustomTitle, getFallbackName} from './planWording';
import type {ResolvedRow} from './rowMatching';

const getMedicineKey = (row: PlanMedication): string =>
  JSON.stringify([row.pzn ?? findRowName(row) ?? getFallbackName(row), row.form, row.unit]);

const sharePeriod = (rows: ResolvedRow[]): boolean => {
  const periods = rows.flatMap(({row}) => parseDoses(row).map(({period}) => period));
  return new Set(periods).size < periods.length;
};

const formatStep = (row: PlanMedication): string => {
  const text = joinTexts(
    [formatPlanDosage({...row, unit: undefined}), row.instructions, row.additionalText],
    ', ',
  );
  return `• ${joinTexts([getCustomTitle(row), text], ': ')}`;
};

const mergeRows = (rows: ResolvedRow[]): ResolvedRow => {
  const steps = rows.map(({row}) => row);
  const [{sectionTitle}] = steps;
  // Parsing gives the key order of a stored row, with which its JSON is compared.
  const row = planMedicationSchema.parse({
    ...steps[0],
    sectionTitle: steps.every(step => step.sectionTitle === sectionTitle)
      ? sectionTitle
      : undefined,
    doses: {},
    dosingText: steps.map(formatStep).join('\n'),
    instructions: undefined,
    additionalText: undefined,
  });
  return {...rows[0], row, steps};
};

/**
 * Merges the daily rows of one medicine that would add up at a time of day into one row, whose
 * dosing is their text. Rows that are already stored as several medications stay separate.
 */
export const mergeSteps = (
  rows: ResolvedRow[],
  medications: SourcedMedication[],
): ResolvedRow[] => {
  const getKey = ({row}: {row: PlanMedication}): string => getMedicineKey(row);
  const dailyRowsByKey = groupItems(
    rows.filter(({row}) => isDailyRow(row)),
    getKey,
  );
  const sourcesByKey = groupItems(
    medications.flatMap(({source}) => (source?.isListed && isDailyRow(source.row) ? source : [])),
    getKey,
  );
  return rows.flatMap(row => {
    const group = dailyRowsByKey.get(getKey(row)) ?? [];
    if (!group.includes(row) || !sharePeriod(group)) {
      return row;
    }
    const storedCount = sourcesByKey.get(getKey(row))?.length ?? 0;
    if (storedCount > 1) {
      return {...row, steps: [row.row]};
    }
    return row === group[0] ? mergeRows(group) : [];
  });
};

/** Returns a prefill for the form. The durations are NaN, since only the plan's text states them. */
export const getStepRegimen = (
  steps: PlanMedication[],
  doseUnit: DoseUnit,
  times: PeriodTimes,
  today: LocalDate,
): Regimen =>
  createRegimen(
    doseUnit,
    today,
    steps.map((step, index) => ({
      kind: 'daily',
      dayCount: index < steps.length - 1 ? NaN : null,
      intakeTimes: toIntakeTimes(parseDoses(step), times, [], []),
    })),
  );
