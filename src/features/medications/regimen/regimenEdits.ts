import {groupItems} from '@apobell/contract/groupItems';

import {
  addDays,
  countDaysBetween,
  type LocalDate,
  type LocalTime,
  toLocalTime,
} from '../../../shared/datetime/localDate';
import type {IntakeTime} from './intakeTimes';
import {getPhaseKind, listPhaseTimes, type Phase, type PhaseKindName} from './phase';
import type {Regimen} from './regimen';

const DEFAULT_INTAKE_TIME: IntakeTime = {time: '08:00', amount: 1};

const SUGGESTED_HOURS = [
  8, 20, 12, 18, 22, 16, 10, 14, 6, 7, 9, 11, 13, 15, 17, 19, 21, 23, 0, 1, 2, 3, 4, 5,
];

/** Returns a time that is not in use, or undefined when there is one for every hour. */
export const suggestTime = (intakeTimes: IntakeTime[]): LocalTime | undefined =>
  SUGGESTED_HOURS.map(hour => toLocalTime(hour * 60)).find(
    candidate => !intakeTimes.some(({time}) => time === candidate),
  );

/** Returns the doses that a phase keeps when its kind changes: one for each distinct time. */
export const listInitialTimes = (regimen: Regimen, phaseIndex = 0): IntakeTime[] => {
  const phase = regimen.phases.at(phaseIndex);
  const times = phase ? listPhaseTimes(phase) : regimen.suggestedTimes;
  const groups = [...groupItems(times, ({time}) => time).values()];
  return groups.length > 0
    ? groups.map(([{time, amount}]) => ({time, amount}))
    : [DEFAULT_INTAKE_TIME];
};

export const replacePhase = (regimen: Regimen, phaseIndex: number, phase: Phase): Regimen => ({
  ...regimen,
  phases: [...regimen.phases.slice(0, phaseIndex), phase, ...regimen.phases.slice(phaseIndex + 1)],
});

export const setPhaseKind = (
  regimen: Regimen,
  phaseIndex: number,
  name: PhaseKindName,
): Regimen => {
  const formerPhase = regimen.phases.at(phaseIndex);
  if (formerPhase?.kind === name) {
    return regimen;
  }
  const phase = getPhaseKind(name).createPhase({
    dayCount: formerPhase?.dayCount ?? null,
    intakeTimes: listInitialTimes(regimen, phaseIndex),
  });
  const startTime = phaseIndex === 0 ? '00:00' : regimen.startTime;
  return {...replacePhase(regimen, phaseIndex, phase), startTime};
};

/** Repeats the last phase, which then needs a duration. */
export const appendPhase = (regimen: Regimen): Regimen => {
  const lastPhase = regimen.phases[regimen.phases.length - 1];
  const closedPhase = {...lastPhase, dayCount: lastPhase.dayCount ?? NaN};
  return {
    ...regimen,
    endDate: null,
    phases: [...regimen.phases.slice(0, -1), closedPhase, lastPhase],
  };
};

/** Once the first phase is over, the others keep their dates without it. */
const getStartWithoutFirstPhase = (
  {startDate, phases: [{dayCount}]}: Regimen,
  today: LocalDate,
): LocalDate =>
  dayCount && dayCount <= countDaysBetween(startDate, today)
    ? addDays(startDate, dayCount)
    : startDate;

export const removePhase = (regimen: Regimen, phaseIndex: number, today: LocalDate): Regimen => {
  const startDate =
    phaseIndex === 0 ? getStartWithoutFirstPhase(regimen, today) : regimen.startDate;
  const phases = regimen.phases.filter((_, index) => index !== phaseIndex);
  const lastPhase = phases[phases.length - 1];
  const dayCount = Number.isNaN(lastPhase.dayCount) ? null : lastPhase.dayCount;
  return replacePhase({...regimen, startDate, phases}, phases.length - 1, {...lastPhase, dayCount});
};

/** A course ends either after the days of its last phase or on a date, so each clears the other. */
export const setCourseEnd = (
  regimen: Regimen,
  {dayCount = null, endDate = null}: {dayCount?: number | null; endDate?: LocalDate | null},
): Regimen => ({
  ...regimen,
  endDate,
  phases: regimen.phases.map((phase, index, {length}) =>
    index === length - 1 ? {...phase, dayCount} : phase,
  ),
});

/**
 * True when `edited` counts days that `former` did not. "For 7 days" on a medication that began a
 * year ago must count from today.
 */
export const startsNewCount = (former: Regimen, edited: Regimen): boolean => {
  const [formerPhase, phase] = [former, edited].map(({phases}) => phases.at(0));
  return (
    formerPhase?.kind !== phase?.kind ||
    former.startTime !== edited.startTime ||
    (formerPhase?.dayCount === null && phase?.dayCount !== null)
  );
};
