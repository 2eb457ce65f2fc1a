import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {LocalDate} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {
  listCombinedDiseases,
  listOverviewRows,
  type OverviewRow,
} from './calendar/calendarComparison';
import {formatDiseaseNames} from './diseases';
import {filterOpenReminders} from './reminderCompletion';
import {useVaccineCatalogue} from './useVaccineCatalogue';
import type {VaccinationReminder} from './vaccination';
import {createRowReminder} from './vaccinationReminder';
import type {VaccinationRecords} from './vaccinationRepository';
import type {VaccinationEditParams} from './vaccinationRouteParams';
import {getNextDoseParams} from './vaccinePick';

type VaccinationOverviewState = {
  rows: OverviewRow[];
  findReminder: (row: OverviewRow) => VaccinationReminder | undefined;
  draftReminder: (row: OverviewRow) => VaccinationReminder;
  getFormParams: (row: OverviewRow) => VaccinationEditParams;
};

export const useVaccinationOverview = (
  profileId: string,
  birthDate: LocalDate,
  {vaccinations, reminders}: VaccinationRecords,
): VaccinationOverviewState => {
  const {t} = useTranslation('vaccinations');
  const {currentTime, timeZone, today} = useCurrentTime();
  const {recommendations} = useVaccineCatalogue();
  const rows = useMemo(
    () => listOverviewRows({vaccinations, birthDate, today}, recommendations),
    [vaccinations, birthDate, today, recommendations],
  );
  const openReminders = filterOpenReminders(reminders, vaccinations);
  return {
    rows,
    findReminder: ({code}) => openReminders.find(({diseaseCodes}) => diseaseCodes.includes(code)),
    draftReminder: row => {
      const diseaseCodes = listCombinedDiseases(row, rows);
      const fields = {profileId, diseaseCodes, title: formatDiseaseNames(diseaseCodes, t)};
      return createRowReminder(row, fields, toLocalDateTime(currentTime, timeZone));
    },
    getFormParams: row => getNextDoseParams(row.lastDose, listCombinedDiseases(row, rows), today),
  };
};
