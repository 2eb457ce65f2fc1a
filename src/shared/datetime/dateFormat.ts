import type {LocalDate} from './localDate';

const DATE_STYLES = {
  numeric: {day: '2-digit', month: '2-digit', year: 'numeric'},
  medium: {day: 'numeric', month: 'short', year: 'numeric'},
  long: {day: 'numeric', month: 'long', year: 'numeric'},
  dayAndMonth: {day: 'numeric', month: 'short'},
  weekdayAndDate: {weekday: 'long', day: 'numeric', month: 'long'},
  shortWeekdayAndDate: {weekday: 'short', day: 'numeric', month: 'short'},
  monthAndYear: {month: 'long', year: 'numeric'},
  year: {year: 'numeric'},
  month: {month: 'long'},
  shortMonth: {month: 'short'},
  weekday: {weekday: 'long'},
  shortWeekday: {weekday: 'short'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Hermes creates each formatter through a slow native call.
const formatters = new Map<string, Intl.DateTimeFormat>();

export const formatDate = (date: LocalDate, style: DateStyle, language: string): string => {
  const key = `${language}:${style}`;
  // British English puts the day first, as users in Germany expect.
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
  formatters.set(key, formatter);
  return formatter.format(new Date(date));
};

/** `weekday` is the ISO weekday. 1 January 2024 was a Monday. */
export const formatWeekday = (
  weekday: number,
  style: 'weekday' | 'shortWeekday',
  language: string,
): string => formatDate(`2024-01-0${weekday}`, style, language);
