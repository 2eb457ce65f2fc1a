import {countDaysBetween, MAX_DATE} from '../../../shared/datetime/localDate';
import {
  addMinutes,
  splitWallClockTime,
  type WallClockTime,
} from '../../../shared/datetime/wallClockTime';
import {containsTime} from '../timeline/timeline';
import {getLastDate, listPhaseSpans, type Regimen} from './regimen';

/** `intake` and `break` are the two parts of a cycle. `day` counts from 1. */
type CourseProgress = {part: 'course' | 'intake' | 'break'; day: number; dayCount: number};

/** A day lasts 24 hours from `startsAt`, so a week from 14:00 has seven days and not eight. */
const getDayNumber = (startsAt: WallClockTime, time: WallClockTime): number => {
  const [start, end] = [startsAt, time].map(splitWallClockTime);
  return countDaysBetween(start.date, end.date) + (end.time < start.time ? 0 : 1);
};

/** Null outside the course, and for an open-ended course without a cycle. */
export const getCourseProgress = (regimen: Regimen, time: WallClockTime): CourseProgress | null => {
  const spans = listPhaseSpans(regimen);
  const span = spans.find(interval => containsTime(interval, time));
  if (span?.phase.kind === 'cycle') {
    const {intakeDays, breakDays} = span.phase;
    const day = ((getDayNumber(span.startsAt, time) - 1) % (intakeDays + breakDays)) + 1;
    return day <= intakeDays
      ? {part: 'intake', day, dayCount: intakeDays}
      : {part: 'break', day: day - intakeDays, dayCount: breakDays};
  }
  if (!span || (getLastDate(regimen) ?? MAX_DATE) === MAX_DATE) {
    return null;
  }
  const {startsAt} = spans[0];
  const lastMinute = addMinutes(spans[spans.length - 1].endsAt, -1);
  return {
    part: 'course',
    day: getDayNumber(startsAt, time),
    dayCount: getDayNumber(startsAt, lastMinute),
  };
};
