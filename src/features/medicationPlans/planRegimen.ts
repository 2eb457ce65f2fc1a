import type {IntakeTime} from '../medications/regimen/intakeTimes';
import {AS_NEEDED_KIND} from '../medications/regimen/kinds/asNeeded';
import {listWeekdays} from '../medications/regimen/kinds/weekdays';
import type {Phase} from '../medications/regimen/phase';
import {getLastDate, listRegimenTimes, type Regimen} from '../medications/regimen/regimen';
import {setCourseEnd} from '../medications/regimen/regimenEdits';
import {type PeriodTimes, toIntakeTimes} from './periodTimes';
import {getDoseUnit, parseDoses, type PlanDosing} from './planDosing';
import {isReplacement} from './rowDetails';
import type {MatchedRow} from './rowMatching';

/** An as-needed `storedPhase` keeps its limits, which a plan cannot state. */
const listPlanPhases = (
  {frequency}: PlanDosing,
  intakeTimes: IntakeTime[],
  storedPhase?: Phase,
): Phase[] => {
  switch (frequency?.kind) {
    case undefined:
      return [];
    case 'daily':
      return [{dayCount: null, kind: 'daily', intakeTimes}];
    case 'weekdays': {
      const weekdayTimes = frequency.weekdays.flatMap(weekday =>
        intakeTimes.map(intakeTime => ({...intakeTime, weekday})),
      );
      return [{dayCount: null, kind: 'weekdays', intakeTimes: weekdayTimes}];
    }
    case 'asNeeded': {
      const phase = AS_NEEDED_KIND.createPhase({dayCount: null, intakeTimes});
      return [storedPhase?.kind === 'asNeeded' ? {...storedPhase, amount: phase.amount} : phase];
    }
  }
};

/** Returns the row's dosing at the clock times, and within the dates, of `base`. */
export const getPlanRegimen = (
  matchedRow: MatchedRow,
  dosing: PlanDosing,
  base: Regimen,
  times: PeriodTimes,
): Regimen => {
  const {row, product, stored} = matchedRow;
  const storedTimes = [...listRegimenTimes(base), ...base.suggestedTimes];
  const earlierPeriods = stored?.source
    ? parseDoses(stored.source.row).map(dose => dose.period)
    : [];
  const intakeTimes = toIntakeTimes(dosing.doses, times, storedTimes, earlierPeriods);
  const storedUnit = stored && !isReplacement(matchedRow) ? base.doseUnit : undefined;
  const doseUnit = getDoseUnit(row, product, storedUnit);
  const storedPhase = base.phases.length === 1 ? base.phases[0] : undefined;
  const phases = listPlanPhases(
    dosing,
    intakeTimes,
    doseUnit === storedUnit ? storedPhase : undefined,
  );
  // A date cannot express the partial last day of a course that began in the afternoon.
  const end =
    storedPhase && dosing.frequency
      ? {dayCount: storedPhase.dayCount, endDate: base.endDate}
      : {endDate: getLastDate(base)};
  return setCourseEnd(
    {...base, doseUnit, phases, suggestedTimes: dosing.frequency ? [] : intakeTimes},
    end,
  );
};

/** The intake times remain as a prefill for the form. */
export const removeSchedule = (regimen: Regimen): Regimen => {
  const intakeTimes = [...listRegimenTimes(regimen), ...regimen.suggestedTimes];
  const timesByClock = new Map(intakeTimes.map(({time, amount}) => [time, {time, amount}]));
  return {...regimen, phases: [], suggestedTimes: [...timesByClock.values()]};
};

const serialiseFrequency = ({phases}: Regimen): string =>
  JSON.stringify(
    phases.map(phase => ({
      ...phase,
      dayCount: undefined,
      intakeTimes: phase.kind === 'weekdays' ? listWeekdays(phase.intakeTimes) : undefined,
    })),
  );

const serialiseAmounts = (regimen: Regimen): string =>
  JSON.stringify([regimen.doseUnit, listRegimenTimes(regimen).map(({amount}) => amount)]);

export const hasSameFrequency = (first: Regimen, second: Regimen): boolean =>
  serialiseFrequency(first) === serialiseFrequency(second);

/** Ignores clock times and dates. */
export const hasSameDosage = (first: Regimen, second: Regimen): boolean =>
  hasSameFrequency(first, second) && serialiseAmounts(first) === serialiseAmounts(second);
