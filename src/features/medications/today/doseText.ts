import type {i18n} from 'i18next';

import {formatDate} from '../../../shared/datetime/dateFormat';
import {countDaysBetween, type LocalDate} from '../../../shared/datetime/localDate';
import type {ClockReading} from '../../../shared/datetime/useCurrentTime';
import {type LocalDateTime, toLocalDateTime} from '../../../shared/datetime/zonedTime';
import type {DueDose} from '../intakes/dueDoses';
import type {ListedDose} from './doseStatus';

/** Writes `08:00` for today, otherwise `yesterday, 08:00` or `Mon 4 Jan, 08:00`. */
export const formatRelativeTime = (
  {date, time}: LocalDateTime,
  today: LocalDate,
  translator: i18n,
): string => {
  const t = translator.getFixedT(null, 'today');
  switch (countDaysBetween(today, date)) {
    case 0:
      return time;
    case -1:
      return `${t('yesterday')}, ${time}`;
    case 1:
      return `${t('tomorrow')}, ${time}`;
    default:
      return `${formatDate(date, 'shortWeekdayAndDate', translator.language)}, ${time}`;
  }
};

/** Adds the time of a taken or postponed dose, with its day if that is not the dose's own. */
export const formatDoseStatus = (
  dose: ListedDose,
  {timeZone, today}: ClockReading,
  translator: i18n,
): string => {
  const t = translator.getFixedT(null, 'today');
  const formatTime = (instant: Date): string => {
    const {date, time} = toLocalDateTime(instant, timeZone);
    if (date === dose.date) {
      return time;
    }
    return date === today
      ? `${t('sameDay')}, ${time}`
      : formatRelativeTime({date, time}, today, translator);
  };
  if (dose.postponedUntil) {
    return t('postponedUntil', {time: formatTime(dose.postponedUntil)});
  }
  return dose.log?.takenAt
    ? `${t('states.taken')} (${formatTime(new Date(dose.log.takenAt))})`
    : t(`states.${dose.status}`);
};

/** Names the medicine of a single dose, and counts those of several. */
export const formatSlotTitle = (doses: DueDose[], translator: i18n): string =>
  doses.length === 1
    ? doses[0].medication.name
    : translator.t('slot.medicineCount', {ns: 'today', count: doses.length});

const MAX_SHORT_NAME_LENGTH = 12;

/** Cuts each long name to its first word. The result is a preview that omits the strengths. */
export const formatShortNames = (doses: DueDose[]): string =>
  [...new Set(doses.map(({medication}) => medication.name))]
    .map(name => (name.length > MAX_SHORT_NAME_LENGTH ? name.split(/[\s/]/)[0] : name))
    .join(', ');
