import type {IntakeTime} from '../medications/regimen/intakeTimes';
import {listWeekdays} from '../medications/regimen/kinds/weekdays';
import type {Phase} from '../medications/regimen/phase';
import {getLastDate, listRegimenTimes, type Regimen} from '../medications/regimen/regimen';
import {type PeriodTimes, toIntakeTimes} from './periodTimes';
import {getDoseUnit, parseDoses, type PlanDosing} from './planDosing';
import {isReplacement} from './rowDetails';
import type {MatchedRow} from './rowMatching';

const listPlanPhases = ({frequency}: PlanDosing, intakeTimes: IntakeTime[]): Phase[] => {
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
      const limits = {minIntervalHours: null, maxAmountPer24Hours: null};
      return [{dayCount: null, kind: 'asNeeded', amount: intakeTimes[0].amount, ...limits}];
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
  return {
    ...base,
    doseUnit: getDoseUnit(row, product, storedUnit),
    endDate: getLastDate(base),
    phases: listPlanPhases(dosing, intakeTimes),
    suggestedTimes: dosing.frequency ? [] : intakeTimes,
  };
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
