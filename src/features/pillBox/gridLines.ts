import {groupItems} from '@apobell/contract/groupItems';
import type {i18n as Translator} from 'i18next';

import {formatDate} from '../../shared/datetime/dateFormat';
import {countDaysBetween, type LocalDate} from '../../shared/datetime/localDate';
import {formatDose, formatDoseAmount} from '../medications/doseFormat';
import {countPieces, WEEK_DAY_COUNT, type WeekPlan, type WeekRow} from './weekPlan';

/** `cells` has a text for each of `DAY_PERIODS`, which is empty for an empty compartment. */
export type GridLine = {dates: LocalDate[]; cells: string[]};

/** Two doses in one compartment read `1 + 1`, never as one dose of 2. `10 mg` never reads `10`. */
export const listDayLines = ({days, remarks}: WeekRow, translator: Translator): GridLine[] => {
  const t = translator.getFixedT(null, 'medications');
  const formatCellDose = remarks.includes('measuredUnit') ? formatDose : formatDoseAmount;
  return days.map(({date, compartments}) => ({
    dates: [date],
    cells: compartments.map(doses => doses.map(dose => formatCellDose(dose, t)).join(' + ')),
  }));
};

export const listPieceCountLines = (plan: WeekPlan): GridLine[] =>
  plan.dates.map((date, dayIndex) => ({
    dates: [date],
    cells: countPieces(plan, dayIndex).map(count => (count > 0 ? String(count) : '')),
  }));

/** Joins the days with equal cells, and omits those without a dose. */
export const mergeEqualLines = (lines: GridLine[]): GridLine[] =>
  [...groupItems(lines, ({cells}) => cells.join('|')).values()]
    .map(group => ({dates: group.flatMap(({dates}) => dates), cells: group[0].cells}))
    .filter(({cells}) => cells.some(Boolean));

/** Writes `Daily`, `Tue–Fri` or `Mon, Thu`. */
export const formatLineDates = (
  dates: LocalDate[],
  style: 'weekday' | 'shortWeekday',
  translator: Translator,
): string => {
  if (dates.length === WEEK_DAY_COUNT) {
    return translator.t('everyDay', {ns: 'pillBox'});
  }
  const names = dates.map(date => formatDate(date, style, translator.language));
  const lastIndex = dates.length - 1;
  const isRange = dates.length > 2 && countDaysBetween(dates[0], dates[lastIndex]) === lastIndex;
  return isRange ? `${names[0]}–${names[lastIndex]}` : names.join(', ');
};
