import type {TFunction} from 'i18next';

import {formatDate} from '../../../shared/datetime/dateFormat';
import {addDays, type LocalDate} from '../../../shared/datetime/localDate';
import type {WallClockTime} from '../../../shared/datetime/wallClockTime';
import {joinTexts} from '../../../shared/text/joinTexts';
import {getMaxText} from '../../../shared/text/textOrder';
import {getZoneCity} from '../timeline/timeFormat';
import {listRegimenDoses, type ScheduledDose} from '../timeline/timelineDoses';
import {getPhaseKind} from './phase';
import {MAX_GAP_DAYS, type PhaseText} from './phaseKind';
import {
  findPhaseSpan,
  getLastDate,
  hasEndedBefore,
  listPhaseSpans,
  type PhaseSpan,
  type Regimen,
} from './regimen';

export const describePhaseSpan = (
  {phase, firstDate}: PhaseSpan,
  {doseUnit, timeZone}: Regimen,
  t: TFunction<'medications'>,
): PhaseText => {
  const text = getPhaseKind(phase.kind).describePhase(phase, {unit: doseUnit, firstDate, t});
  return timeZone === null
    ? text
    : {
        ...text,
        frequency: t('schedule.inZone', {frequency: text.frequency, city: getZoneCity(timeZone)}),
      };
};

/** Writes the phase at `time`: `Once a week on Monday: 1 tablet at 08:00`. */
export const formatPhaseAt = (
  regimen: Regimen,
  time: WallClockTime,
  t: TFunction<'medications'>,
): string => {
  const span = findPhaseSpan(regimen, time);
  if (!span) {
    return t('schedule.missing');
  }
  const {frequency, dosage} = describePhaseSpan(span, regimen, t);
  return `${frequency}: ${dosage}`;
};

/** Writes every phase. Several phases have a line each, which starts with its first date. */
export const formatRegimen = (regimen: Regimen, t: TFunction<'medications'>): string => {
  const spans = listPhaseSpans(regimen);
  const lines = spans.map(({startsAt, firstDate}) => {
    const text = formatPhaseAt(regimen, startsAt, t);
    const date = formatDate(firstDate, 'dayAndMonth', t('languageCode'));
    return spans.length > 1 ? t('schedule.fromDate', {date, text}) : text;
  });
  return lines.join('\n') || t('schedule.missing');
};

export const formatPeriod = (regimen: Regimen, t: TFunction<'medications'>): string => {
  const start = formatDate(regimen.startDate, 'long', t('languageCode'));
  const lastDate = getLastDate(regimen);
  return lastDate === null
    ? t('schedule.openPeriod', {start})
    : t('schedule.closedPeriod', {start, end: formatDate(lastDate, 'long', t('languageCode'))});
};

/** Writes the schedule, its period, and the number of doses or the next intake day. */
export const summariseRegimen = (
  regimen: Regimen,
  today: LocalDate,
  t: TFunction<'medications'>,
): string => {
  const {startDate, phases} = regimen;
  const listYearDoses = (firstDate: LocalDate): ScheduledDose[] =>
    listRegimenDoses(regimen, {startDate: firstDate, endDate: addDays(firstDate, MAX_GAP_DAYS)});
  const endsWithinYear = hasEndedBefore(regimen, addDays(startDate, MAX_GAP_DAYS));
  const doseCount = endsWithinYear ? listYearDoses(startDate).length : 0;
  const isDaily = phases.every(({kind}) => kind === 'daily');
  const nextDate = !isDaily && listYearDoses(getMaxText(startDate, today)).at(0)?.scheduledDate;
  const sentences = [
    phases.length > 1 ? t('regimen.stepCount', {count: phases.length}) : formatRegimen(regimen, t),
    formatPeriod(regimen, t),
    doseCount > 0 && t('regimen.doseCount', {count: doseCount}),
    nextDate &&
      t('regimen.nextIntakeDate', {
        date: formatDate(nextDate, 'weekdayAndDate', t('languageCode')),
      }),
  ];
  return `${joinTexts(sentences, '. ')}.`;
};
