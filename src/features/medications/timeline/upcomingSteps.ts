import type {TFunction} from 'i18next';

import {MAX_WALL_CLOCK_TIME, type WallClockTime} from '../../../shared/datetime/wallClockTime';
import {joinTexts} from '../../../shared/text/joinTexts';
import {formatDose} from '../doseFormat';
import type {Medication} from '../medication';
import {findCurrentPhase, getTimelineDate} from '../medicationState';
import {formatList} from '../regimen/intakeTimes';
import {listPhaseTimes} from '../regimen/phase';
import {listPhaseSpans, type Regimen} from '../regimen/regimen';
import {formatPhaseAt} from '../regimen/regimenFormat';
import {formatEffectiveTime} from './timeFormat';
import {getVersionAt} from './timeline';
import {listTimelineDoses} from './timelineDoses';

/** A later phase or a planned change: from `startsAt`, the phase of `regimen` at that time applies. */
export type UpcomingStep = {startsAt: WallClockTime; regimen: Regimen};

/** Returns the steps after the current one, earliest first. */
export const listUpcomingSteps = ({
  currentRegimen,
  plannedChanges,
  timelineTime,
}: Medication): UpcomingStep[] =>
  [{startsAt: timelineTime, regimen: currentRegimen}, ...plannedChanges]
    .flatMap(({startsAt, regimen}, index) => {
      const endsAt = plannedChanges[index]?.startsAt ?? MAX_WALL_CLOCK_TIME;
      const phaseStarts = listPhaseSpans(regimen)
        .slice(1)
        .map(span => span.startsAt)
        .filter(time => startsAt < time && time < endsAt);
      return [startsAt, ...phaseStarts].map(time => ({startsAt: time, regimen}));
    })
    .slice(1);

/** Until a new strength starts, the current amounts do not refer to the medication's name. */
export const formatFormerStrength = (
  {timeline, timelineTime}: Medication,
  t: TFunction<'medications'>,
): string | null => {
  const {formerName} = getVersionAt(timeline, timelineTime);
  return formerName && t('schedule.formerStrength', {name: formerName});
};

export const formatCurrentPhase = (medication: Medication, t: TFunction<'medications'>): string =>
  joinTexts(
    [
      formatFormerStrength(medication, t),
      formatPhaseAt(medication.currentRegimen, medication.timelineTime, t),
    ],
    ' · ',
  );

/** Writes today's amounts for a phase whose amount at one time differs between days, or null. */
export const formatVaryingDose = (
  medication: Medication,
  t: TFunction<'medications'>,
): string | null => {
  const phase = findCurrentPhase(medication);
  const intakeTimes = phase ? listPhaseTimes(phase) : [];
  const variesByDay = intakeTimes.some(({time, amount}) =>
    intakeTimes.some(other => other.time === time && other.amount !== amount),
  );
  const today = getTimelineDate(medication);
  const doses = variesByDay
    ? listTimelineDoses(medication.timeline, {startDate: today, endDate: today})
    : [];
  const amounts = doses.map(dose => formatDose(dose, t));
  return amounts.length > 0 ? `${t('detail.today')}: ${formatList(amounts, t)}` : null;
};

export const formatUpcomingStep = (
  {startsAt, regimen}: UpcomingStep,
  t: TFunction<'medications'>,
): string =>
  t('schedule.fromDate', {
    date: formatEffectiveTime(startsAt, t),
    text: formatPhaseAt(regimen, startsAt, t),
  });
