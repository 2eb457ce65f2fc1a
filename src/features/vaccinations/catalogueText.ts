import type {CalendarRow, LocalisedText} from '@apobell/contract/vaccines';
import type {TFunction} from 'i18next';

export const formatCalendarAge = (
  {age: {unit, from, to}}: CalendarRow,
  t: TFunction<'vaccinations'>,
): string => {
  const age = t(`calendar.${unit}`, {count: to ?? from});
  if (to === undefined) {
    return t('calendar.fromAge', {age});
  }
  return from === to ? t('calendar.atAge', {age}) : t('calendar.ageRange', {from, age});
};

export const formatCalendarDose = (
  {kind, doseNumber, intervalYears}: CalendarRow,
  t: TFunction<'vaccinations'>,
): string =>
  [
    t(`calendar.kinds.${kind}`),
    doseNumber && t('calendar.dose', {doseNumber}),
    intervalYears && t('calendar.interval', {count: intervalYears}),
  ]
    .filter(Boolean)
    .join(', ');

export const selectTranslation = (text: LocalisedText, language: string): string =>
  language === 'de' ? text.de : text.en;
