import type {LocalTime} from '../../../shared/datetime/localDate';
import {filterByWeekday, listWeekdays, type WeekdayTime} from './kinds/weekdays';

/** A newly chosen day copies the doses of the first. Without a day, they remain with a NaN weekday. */
export const selectWeekdays = (intakeTimes: WeekdayTime[], weekdays: number[]): WeekdayTime[] => {
  const template = intakeTimes.filter(({weekday}) => Object.is(weekday, intakeTimes[0].weekday));
  return (weekdays.length > 0 ? [...weekdays].sort() : [NaN]).flatMap(weekday => {
    const dayTimes = filterByWeekday(intakeTimes, weekday);
    return dayTimes.length > 0 ? dayTimes : template.map(intakeTime => ({...intakeTime, weekday}));
  });
};

export const addTimeToEachDay = (intakeTimes: WeekdayTime[], time: LocalTime): WeekdayTime[] =>
  listWeekdays(intakeTimes).flatMap(weekday => {
    const dayTimes = filterByWeekday(intakeTimes, weekday);
    return [...dayTimes, {...dayTimes[0], time}];
  });

export const hasSameTimesEachDay = (intakeTimes: WeekdayTime[]): boolean => {
  const timeLists = listWeekdays(intakeTimes).map(weekday =>
    filterByWeekday(intakeTimes, weekday)
      .map(({time}) => time)
      .join(),
  );
  return new Set(timeLists).size <= 1;
};
