import type {ProductSummary} from '@apobell/contract/products';

import {formatWeekday} from '../../shared/datetime/dateFormat';
import {joinTexts} from '../../shared/text/joinTexts';
import {parseSubstance} from '../medications/comparison/medicineName';
import {getMedicationName, getNameWithStrength} from '../medications/productPrefill';
import {DAY_PERIODS, type PlanMedication} from './medicationPlan';
import {FORM_NAMES, SECTION_TITLES} from './planCodes';
import type {SourcedMedication} from './planRepository';

export const getFormName = ({form = ''}: PlanMedication): string => FORM_NAMES.get(form) ?? form;

/** One field can hold a combination, and a salt in brackets: `Amlodipin (Besilat)/Valsartan`. */
export const listRowSubstances = ({substances}: PlanMedication): string[] => {
  const names = substances.flatMap(({name = ''}) => name.split(/[/\\+]/));
  return [...new Set(names.map(parseSubstance).filter(Boolean))];
};

export const formatSubstances = ({substances}: PlanMedication): string =>
  substances.map(({name, strength}) => joinTexts([name, strength], ' ')).join(', ');

/** An invalid weekday is returned as the plan has it. */
export const formatPlanWeekday = ({weekday = ''}: PlanMedication, language: string): string =>
  /^[1-7]$/.test(weekday) ? formatWeekday(Number(weekday), 'weekday', language) : weekday;

/** Writes `1 – 0 – 1/2 – 0 Stück`, or the free-text dosing with its unit. */
export const formatPlanDosage = ({doses, dosingText, unit}: PlanMedication): string => {
  if (!DAY_PERIODS.some(period => doses[period])) {
    return joinTexts([dosingText, unit && `(${unit})`], ' ');
  }
  const amounts = DAY_PERIODS.map(period => doses[period] ?? '0').join(' – ');
  return joinTexts([joinTexts([amounts, unit], ' '), dosingText], ', ');
};

/** What the plan states overrides the catalogue. Returns undefined when neither has a name. */
export const findRowName = (row: PlanMedication, product?: ProductSummary): string | undefined => {
  const strengths = row.substances.map(({strength}) => strength);
  if (row.name) {
    const name = row.name.replaceAll('\n', ' ');
    const strength = joinTexts(strengths, ' / ') || null;
    return product && !strength
      ? getMedicationName({...product, name})
      : getNameWithStrength({name, strength});
  }
  return formatSubstances(row) || (product && getMedicationName(product));
};

/** The placeholder name until the user or the catalogue supplies one. */
export const getFallbackName = ({pzn, reason}: PlanMedication): string =>
  joinTexts([reason?.replaceAll('\n', ' '), pzn && `PZN ${pzn}`], ' · ') || '?';

export const hasFallbackName = ({name, source}: SourcedMedication): boolean =>
  source !== undefined && name === getFallbackName(source.row);

/** A free-text heading can hold the dates of a course. Undefined for a standard heading. */
export const getCustomTitle = ({sectionTitle}: PlanMedication): string | undefined =>
  [...SECTION_TITLES.values()].some(title => title === sectionTitle) ? undefined : sectionTitle;

const listAdviceLines = (row: PlanMedication): string[] => {
  const texts = [
    getCustomTitle(row),
    row.dosingText && formatPlanDosage(row),
    row.instructions,
    row.additionalText,
  ];
  return joinTexts(texts, '\n').split('\n');
};

/** Replaces the lines that came from `earlierRow`, and keeps those that the user wrote. */
export const mergeIntakeAdvice = (
  row: PlanMedication,
  earlierRow: PlanMedication | undefined,
  storedAdvice: string | null,
): string | null => {
  const earlierLines = earlierRow ? listAdviceLines(earlierRow) : [];
  const userLines = (storedAdvice ?? '').split('\n').filter(line => !earlierLines.includes(line));
  return joinTexts([...new Set([...listAdviceLines(row), ...userLines])], '\n') || null;
};

const listTexts = (row: PlanMedication): (string | undefined)[] => [
  row.sectionTitle,
  findRowName(row),
  row.form,
  row.pzn && `PZN ${row.pzn}`,
  formatPlanDosage(row),
  row.instructions,
  row.additionalText,
  row.reason,
];

/** Returns the wording of `earlierRow` that `row` no longer has. */
export const listReplacedTexts = (row: PlanMedication, earlierRow: PlanMedication): string[] =>
  listTexts(earlierRow).flatMap(text => (text && !listTexts(row).includes(text) ? text : []));
