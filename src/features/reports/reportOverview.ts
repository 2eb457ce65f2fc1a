import type {SqlReader} from '../../shared/database/database';
import type {DateRange, LocalDate} from '../../shared/datetime/localDate';
import {listSourcedMedications, type SourcedMedication} from '../medicationPlans/planRepository';
import {getMedicationStatus} from '../medications/medication';
import {isDiarySection, type ReportSection} from './reportScope';

export const MAX_PDF_ENTRY_COUNT = 10_000;

/** A section without records may be absent. `intakes` counts medications, not doses. */
export type RecordCounts = Partial<Record<ReportSection, number>>;

export type ReportOverview = {recordCounts: RecordCounts; earliestDate: LocalDate};

/** Includes paused medications: a doctor needs to know about a pause. */
export const listCurrentMedications = async (
  reader: SqlReader,
  profileId: string,
  today: LocalDate,
): Promise<SourcedMedication[]> =>
  (await listSourcedMedications(reader, {profileId})).filter(
    medication => getMedicationStatus(medication, today) !== 'ended',
  );

export const readReportOverview = async (
  reader: SqlReader,
  profileId: string,
  {startDate, endDate}: DateRange,
  today: LocalDate,
): Promise<ReportOverview> => {
  const dates = [startDate, endDate];
  const countRows = await reader.selectRows<{section: ReportSection; recordCount: number}>(
    `SELECT diary_type AS section, COUNT(*) AS recordCount FROM diary_entries
       WHERE profile_id = ? AND substr(recorded_at, 1, 10) BETWEEN ? AND ? GROUP BY diary_type
     UNION ALL SELECT 'vaccinations', COUNT(*) FROM vaccinations WHERE profile_id = ?
     UNION ALL SELECT 'intakes', COUNT(*) FROM medications WHERE profile_id = ? AND id IN (
       SELECT medication_id FROM intake_schedules WHERE last_date >= ? AND first_date <= ?
       UNION SELECT medication_id FROM intake_logs WHERE date BETWEEN ? AND ?
       UNION SELECT medication_id FROM as_needed_logs WHERE date BETWEEN ? AND ?)`,
    [profileId, ...dates, profileId, profileId, ...dates, ...dates, ...dates],
  );
  const [{earliestDate}] = await reader.selectRows<{earliestDate: LocalDate}>(
    `SELECT MIN(date) AS earliestDate FROM (
       SELECT ? AS date
       UNION ALL SELECT substr(MIN(recorded_at), 1, 10) FROM diary_entries WHERE profile_id = ?
       UNION ALL SELECT MIN(date) FROM (
         SELECT medication_id, first_date AS date FROM intake_schedules
         UNION ALL SELECT medication_id, date FROM as_needed_logs)
       WHERE medication_id IN (SELECT id FROM medications WHERE profile_id = ?))`,
    [today, profileId, profileId],
  );
  const recordCounts = {
    ...Object.fromEntries(countRows.map(row => [row.section, row.recordCount])),
    medications: (await listCurrentMedications(reader, profileId, today)).length,
  };
  return {recordCounts, earliestDate};
};

export const exceedsPdfLimit = (sections: ReportSection[], recordCounts: RecordCounts): boolean =>
  sections.filter(isDiarySection).reduce((sum, type) => sum + (recordCounts[type] ?? 0), 0) >
  MAX_PDF_ENTRY_COUNT;
