import type {i18n} from 'i18next';

import {formatDate} from '../../shared/datetime/dateFormat';
import type {LocalDate} from '../../shared/datetime/localDate';
import type {HealthSummary} from './healthSummary';

const joinParts = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const describeHealthSummary = (
  {
    activeMedicationCount,
    lowStockCount,
    vaccinationCount,
    nextVaccination,
    latestDiaryEntry,
  }: HealthSummary,
  today: LocalDate,
  translator: i18n,
): {medication: string; vaccinations: string; diaries?: string} => {
  const t = translator.getFixedT(null, 'health');
  const reminderText =
    nextVaccination &&
    t(nextVaccination.dueDate <= today ? 'vaccinations.due' : 'vaccinations.next', {
      name: nextVaccination.title,
      date: formatDate(nextVaccination.dueDate, 'medium', translator.language),
    });
  return {
    medication: joinParts(
      t('medication.summary', {count: activeMedicationCount}),
      lowStockCount > 0 && t('medication.lowStock', {count: lowStockCount}),
    ),
    vaccinations: joinParts(t('vaccinations.summary', {count: vaccinationCount}), reminderText),
    diaries:
      latestDiaryEntry &&
      t('diaries.summary', {
        type: translator.t(`types.${latestDiaryEntry.type}`, {ns: 'diaries'}),
        date: formatDate(latestDiaryEntry.recordedAt.slice(0, 10), 'medium', translator.language),
      }),
  };
};
