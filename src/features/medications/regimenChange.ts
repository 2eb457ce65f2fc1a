import type {LocalTime} from '../../shared/datetime/localDate';
import type {LocalDateTime} from '../../shared/datetime/zonedTime';
import {listRegimenTimes} from './intakes/doseExpansion';
import type {DueDose} from './intakes/dueDoses';
import {type Dose, isPastEndDate, type Regimen} from './medication';
import {toThousandths} from './thousandths';

export type ChangeStart = 'today' | 'tomorrow';

export type TimedDose = Dose & {time: LocalTime};

/** Today's doses after a change: the stored ones that stay, and those of the new regimen. */
export type DayPlan = {keptDoses: DueDose[]; addedDoses: TimedDose[]};

export type RegimenChange = {
  plans: Record<ChangeStart, DayPlan>;
  /** True when starting today would add a dose, drop one, or alter one whose time has passed. */
  needsChoice: boolean;
};

export const serialiseRegimen = ({
  doseUnit,
  frequency,
  intakeTimes,
  startDate,
  endDate,
}: Regimen): string =>
  JSON.stringify([
    doseUnit,
    Object.entries(frequency ?? {}).sort(),
    intakeTimes.map(({time, amount}) => [time, toThousandths(amount)]).sort(),
    startDate,
    endDate,
  ]);

const hasTime = (doses: {time: LocalTime}[], time: LocalTime): boolean =>
  doses.some(dose => dose.time === time);

const subtractDoses = (doses: TimedDose[], otherDoses: TimedDose[]): TimedDose[] =>
  doses.filter(
    dose =>
      !otherDoses.some(
        ({time, amount, unit}) =>
          time === dose.time && amount === dose.amount && unit === dose.unit,
      ),
  );

const listRegimenDoses = (regimen: Regimen, now: LocalDateTime): TimedDose[] =>
  listRegimenTimes(regimen, now.date)
    .map(({time, amount}) => ({time, amount, unit: regimen.doseUnit}))
    .sort((first, second) => first.time.localeCompare(second.time));

const planStartToday = (regimen: Regimen, todayDoses: DueDose[], now: LocalDateTime): DayPlan => {
  const regimenDoses = listRegimenDoses(regimen, now);
  const keptDoses = todayDoses.filter(dose => dose.log);
  // Moving a marked 08:00 dose to 09:00 at noon must not leave an overdue dose at 09:00.
  const movedCount = keptDoses.filter(dose => !hasTime(regimenDoses, dose.time)).length;
  const coveredDoses = regimenDoses
    .filter(dose => dose.time <= now.time && !hasTime(todayDoses, dose.time))
    .slice(0, movedCount);
  return {
    keptDoses,
    addedDoses: regimenDoses.filter(dose => !hasTime([...keptDoses, ...coveredDoses], dose.time)),
  };
};

/** Returns null when the edit changes no dose. */
export const planRegimenChange = (
  storedRegimen: Regimen,
  regimen: Regimen,
  todayDoses: DueDose[],
  now: LocalDateTime,
): RegimenChange | null => {
  if (serialiseRegimen(storedRegimen) === serialiseRegimen(regimen)) {
    return null;
  }
  const todayPlan = planStartToday(regimen, todayDoses, now);
  const unmarkedDoses = todayDoses.filter(dose => !dose.log);
  const droppedDoses = subtractDoses(unmarkedDoses, todayPlan.addedDoses);
  const newDoses = subtractDoses(todayPlan.addedDoses, unmarkedDoses);
  const replacesUpcomingDoses =
    droppedDoses.length === newDoses.length &&
    [...droppedDoses, ...newDoses].every(dose => dose.time > now.time);
  const isFirstStart =
    todayDoses.length === 0 &&
    (storedRegimen.frequency === null || storedRegimen.startDate > now.date);

  return {
    plans: {today: todayPlan, tomorrow: {keptDoses: todayDoses, addedDoses: []}},
    needsChoice: !replacesUpcomingDoses && !isFirstStart && !isPastEndDate(regimen, now.date),
  };
};

/** Pausing or ending removes the upcoming doses. Earlier ones can still be marked. */
export const planStop = (todayDoses: DueDose[], now: LocalDateTime): DayPlan => ({
  keptDoses: todayDoses.filter(dose => dose.log || dose.time <= now.time),
  addedDoses: [],
});

/** Resuming adds the upcoming doses, up to the number that `regimen` prescribes for a day. */
export const planResume = (
  regimen: Regimen,
  todayDoses: DueDose[],
  now: LocalDateTime,
): DayPlan => {
  const regimenDoses = listRegimenDoses(regimen, now);
  const upcomingDoses = regimenDoses.filter(
    dose => dose.time > now.time && !hasTime(todayDoses, dose.time),
  );
  const excessCount = todayDoses.length + upcomingDoses.length - regimenDoses.length;
  return {keptDoses: todayDoses, addedDoses: upcomingDoses.slice(Math.max(excessCount, 0))};
};

/**
 * Applies `regimen` at once, without a question: no unmarked dose of the former regimen stays.
 * A dose whose time has passed may have been taken, so it counts towards the day's number.
 */
export const planStartNow = (
  regimen: Regimen,
  todayDoses: DueDose[],
  now: LocalDateTime,
): DayPlan => {
  const earlierDoses = planStop(todayDoses, now).keptDoses;
  const unmarkedDoses = earlierDoses.filter(dose => !dose.log);
  return {
    keptDoses: earlierDoses.filter(dose => dose.log),
    addedDoses: [
      ...listRegimenDoses(regimen, now).filter(dose => hasTime(unmarkedDoses, dose.time)),
      ...planResume(regimen, earlierDoses, now).addedDoses,
    ],
  };
};
