import type {TFunction} from 'i18next';

import {formatDate} from '../../../shared/datetime/dateFormat';
import {addDays, type LocalDate} from '../../../shared/datetime/localDate';
import {getDayStart, splitWallClockTime} from '../../../shared/datetime/wallClockTime';
import {joinTexts} from '../../../shared/text/joinTexts';
import {getMaxText} from '../../../shared/text/textOrder';
import type {SourcedMedication} from '../../medicationPlans/planRepository';
import {formatPlanDosage} from '../../medicationPlans/planWording';
import type {Medication} from '../../medications/medication';
import {getLatestRegimen, getTimelineDate} from '../../medications/medicationState';
import {
  findPhaseSpan,
  getLastDate,
  hasEndedBefore,
  hasSchedule,
  type Regimen,
} from '../../medications/regimen/regimen';
import {formatPhaseAt} from '../../medications/regimen/regimenFormat';
import {listRegimenDoses} from '../../medications/timeline/timelineDoses';
import {
  formatFormerStrength,
  formatUpcomingStep,
  listUpcomingSteps,
  type UpcomingStep,
} from '../../medications/timeline/upcomingSteps';
import type {Paragraph} from './reportBlocks';

export type SheetTranslators = {t: TFunction<'reports'>; tMedication: TFunction<'medications'>};

/** Without a schedule, the plan's wording is all that is known about the dose. */
const listPlanWording = (medication: SourcedMedication, t: TFunction<'reports'>): string[] => {
  const {source} = medication;
  if (hasSchedule(getLatestRegimen(medication)) || !source?.isListed) {
    return [];
  }
  const {row} = source;
  const wording = joinTexts([row.sectionTitle, formatPlanDosage(row)], '\n');
  return wording
    ? [t(row.weekday ? 'pdf.weeklyPlanWording' : 'pdf.planWording'), ...wording.split('\n')]
    : [];
};

/** True once the course has started, unless a step or change is ahead. */
export const hasConstantSchedule = (medication: Medication): boolean =>
  medication.currentRegimen.startDate <= getTimelineDate(medication) &&
  listUpcomingSteps(medication).length === 0;

/** Omits the current year, which the title states, so that a step fits on one line. */
const formatStep = (step: UpcomingStep, today: LocalDate, t: TFunction<'medications'>): string => {
  const {date, time} = splitWallClockTime(step.startsAt);
  return time === '00:00' && date.slice(0, 4) === today.slice(0, 4)
    ? t('schedule.fromDate', {
        date: formatDate(date, 'dayAndMonth', t('languageCode')),
        text: formatPhaseAt(step.regimen, step.startsAt, t),
      })
    : formatUpcomingStep(step, t);
};

/** With steps ahead, the current one is dated too: the page will still be read after it has ended. */
const listScheduleLines = (medication: Medication, t: TFunction<'medications'>): string[] => {
  const {currentRegimen: regimen, timelineTime} = medication;
  const today = getTimelineDate(medication);
  if (hasConstantSchedule(medication)) {
    // Amounts by weekday get a line each, so that no amount is read with another's days.
    return formatPhaseAt(regimen, timelineTime, t).split('; ');
  }
  const startsAt = getMaxText(
    findPhaseSpan(regimen, timelineTime)?.startsAt ?? '',
    getDayStart(today),
  );
  const currentSteps = hasEndedBefore(regimen, today) ? [] : [{startsAt, regimen}];
  return [...currentSteps, ...listUpcomingSteps(medication)].map(step => {
    const medicationAtStep = {...medication, timelineTime: getMaxText(step.startsAt, timelineTime)};
    return joinTexts(
      [formatStep(step, today, t), formatFormerStrength(medicationAtStep, t)],
      ' · ',
    );
  });
};

/** A course that starts during a day also ends during one, so its last dose is named. */
const formatCourseEnd = (regimen: Regimen, {t, tMedication}: SheetTranslators): string => {
  const endDate = getLastDate(regimen);
  if (!endDate) {
    return '';
  }
  const lastDose = listRegimenDoses(regimen, {startDate: addDays(endDate, -1), endDate}).at(-1);
  return lastDose && regimen.startTime !== '00:00'
    ? t('sheet.lastDose', {
        date: formatDate(lastDose.scheduledDate, 'medium', tMedication('languageCode')),
        time: lastDose.scheduledTime,
      })
    : t('sheet.until', {date: formatDate(endDate, 'medium', tMedication('languageCode'))});
};

/** A plan's free-text heading and dosage are also stored as advice, and are not printed twice. */
export const listAdviceParagraphs = (
  medication: SourcedMedication,
  context: SheetTranslators,
): Paragraph[] => {
  const planWording = listPlanWording(medication, context.t);
  const adviceLines = (medication.intakeAdvice ?? '')
    .split('\n')
    .filter(line => !planWording.includes(line));
  return [
    {text: formatCourseEnd(getLatestRegimen(medication), context), style: 'emphasis'},
    {text: joinTexts(adviceLines, ' · '), style: 'body'},
  ];
};

export const listScheduleParagraphs = (
  medication: SourcedMedication,
  {t, tMedication}: SheetTranslators,
): Paragraph[] => {
  const planWording = listPlanWording(medication, t);
  const lines = planWording.length > 0 ? planWording : listScheduleLines(medication, tMedication);
  const schedule = lines.join('\n');
  return medication.status === 'paused'
    ? [
        {text: tMedication('status.paused'), style: 'emphasis'},
        {text: t('sheet.beforePause', {schedule}), style: 'body'},
      ]
    : [{text: schedule, style: 'emphasis'}];
};
