import type {CalendarRow, LocalisedText} from '@apobell/contract/vaccines';
import type {TFunction} from 'i18next';

import {formatDate} from '../../shared/datetime/dateFormat';
import {joinTexts} from '../../shared/text/joinTexts';
import type {OverviewRow} from './calendar/calendarComparison';
import type {NextDose} from './calendar/primaryCourse';

export const formatCalendarAge = (
  {age: {unit, from, to}}: CalendarRow,
  t: TFunction<'vaccinations'>,
): string => {
  const age = t(`calendar.${unit}`, {count: to ?? from});
  if (to === undefined) {
    return t('calendar.fromAge', {age});
  }
  return from === to ? t('calendar.atAge', {age}) : t('calendar.ageRange', {from, age});
};

export const formatCalendarDose = (
  {kind, doseNumber, intervalYears}: CalendarRow,
  t: TFunction<'vaccinations'>,
): string =>
  [
    t(`calendar.kinds.${kind}`),
    doseNumber && t('calendar.dose', {doseNumber}),
    intervalYears && t('calendar.interval', {count: intervalYears}),
  ]
    .filter(Boolean)
    .join(', ');

export const formatDoseCount = (
  {enteredCount, expectedCount, seasonYear}: OverviewRow,
  t: TFunction<'vaccinations'>,
): string => {
  const text =
    enteredCount > expectedCount
      ? t('overview.enteredCount', {enteredCount})
      : t('overview.enteredShare', {enteredCount, expectedCount});
  return seasonYear === undefined
    ? text
    : t('overview.inSeason', {text, season: `${seasonYear}/${String(seasonYear + 1).slice(2)}`});
};

const formatDoseName = ({row, doseNumber}: NextDose, t: TFunction<'vaccinations'>): string => {
  if (doseNumber) {
    return t('history.dose', {doseNumber});
  }
  return t(
    row.kind === 'booster' || row.kind === 'antibody' ? `overview.${row.kind}` : 'overview.dose',
  );
};

export const formatNextDose = (
  {nextDose, status}: OverviewRow,
  t: TFunction<'vaccinations'>,
  language: string,
): string | undefined =>
  nextDose &&
  t(status === 'open' ? 'overview.nextOpen' : 'overview.nextFrom', {
    dose: formatDoseName(nextDose, t),
    date: formatDate(nextDose.date, 'numeric', language),
  });

export const selectTranslation = (text: LocalisedText, language: string): string =>
  language === 'de' ? text.de : text.en;

/** Returns the row's ages, followed by its note. */
export const formatCalendarRow = (
  row: CalendarRow,
  t: TFunction<'vaccinations'>,
  language: string,
): string =>
  joinTexts([formatCalendarAge(row, t), row.note && selectTranslation(row.note, language)], '. ');
