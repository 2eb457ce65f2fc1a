import type {i18n} from 'i18next';

import {formatDate} from '../../shared/datetime/dateFormat';
import type {LocalDate} from '../../shared/datetime/localDate';
import {getWallDate} from '../../shared/datetime/wallClockTime';
import {joinTexts} from '../../shared/text/joinTexts';
import type {HealthSummary} from './healthSummary';

export const describeHealthSummary = (
  {
    medicationCount,
    activeMedications,
    lowStockCount,
    vaccinationCount,
    nextVaccination,
    latestDiaryEntry,
  }: HealthSummary,
  today: LocalDate,
  translator: i18n,
): {medication: string; vaccinations: string; diaries: string} => {
  const t = translator.getFixedT(null, 'health');
  const reminderText =
    nextVaccination &&
    t(nextVaccination.dueDate <= today ? 'vaccinations.due' : 'vaccinations.next', {
      name: nextVaccination.title,
      date: formatDate(nextVaccination.dueDate, 'medium', translator.language),
    });
  return {
    medication: joinTexts(
      [
        medicationCount > 0
          ? t('medication.summary', {count: activeMedications.length})
          : t('medication.empty'),
        lowStockCount > 0 && t('medication.lowStock', {count: lowStockCount}),
      ],
      ' · ',
    ),
    vaccinations: joinTexts(
      [
        vaccinationCount > 0
          ? t('vaccinations.summary', {count: vaccinationCount})
          : t('vaccinations.empty'),
        reminderText,
      ],
      ' · ',
    ),
    diaries: latestDiaryEntry
      ? t('diaries.summary', {
          type: translator.t(`types.${latestDiaryEntry.type}`, {ns: 'diaries'}),
          date: formatDate(getWallDate(latestDiaryEntry.recordedAt), 'medium', translator.language),
        })
      : t('diaries.empty'),
  };
};
