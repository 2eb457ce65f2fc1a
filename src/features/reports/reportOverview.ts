import type {SqlReader} from '../../shared/database/database';
import type {LocalDate} from '../../shared/datetime/localDate';
import type {ClockReading} from '../../shared/datetime/useCurrentTime';
import type {ZonedTime} from '../../shared/datetime/zonedTime';
import {listSourcedMedications, type SourcedMedication} from '../medicationPlans/planRepository';
import {listAsNeededLogs} from '../medications/intakes/asNeededIntakes';
import {type DoseQuery, listDueDoses} from '../medications/intakes/dueDoses';
import {getScopeCondition} from '../medications/medicationRepository';
import {listFirstStartDates} from '../medications/timeline/timelineRepository';
import {filterOpenReminders} from '../vaccinations/reminderCompletion';
import {readVaccinationRecords} from '../vaccinations/vaccinationRepository';
import {type PeriodChoice, resolveReportPeriod} from './reportPeriod';
import {isDiarySection, type ReportSection} from './reportScope';

export const MAX_PDF_ENTRY_COUNT = 10_000;

/** A section without records may be absent. `intakes` counts medications, not doses. */
export type RecordCounts = Partial<Record<ReportSection, number>>;

export type ReportOverview = {recordCounts: RecordCounts; earliestDate: LocalDate};

/** Includes paused medications: a doctor needs to know about a pause. */
export const listCurrentMedications = async (
  reader: SqlReader,
  profileId: string,
  now: ZonedTime,
): Promise<SourcedMedication[]> =>
  (await listSourcedMedications(reader, {profileId}, now)).filter(({status}) => status !== 'ended');

const countMedicationsWithIntakes = async (
  reader: SqlReader,
  query: DoseQuery,
  now: ZonedTime,
): Promise<number> => {
  const intakes = [
    ...(await listDueDoses(reader, query, now)),
    ...(await listAsNeededLogs(reader, query)),
  ];
  return new Set(intakes.map(({medicationId}) => medicationId)).size;
};

export const readReportOverview = async (
  reader: SqlReader,
  profileId: string,
  periodChoice: PeriodChoice,
  clockReading: ClockReading,
): Promise<ReportOverview> => {
  const [firstCourseDate] = [
    clockReading.today,
    ...(await listFirstStartDates(reader, getScopeCondition({profileId}))),
  ].sort();
  const [{earliestDate}] = await reader.selectRows<{earliestDate: LocalDate}>(
    `SELECT MIN(date) AS earliestDate FROM (
       SELECT ? AS date
       UNION ALL SELECT substr(MIN(recorded_at), 1, 10) FROM diary_entries WHERE profile_id = ?
       UNION ALL SELECT MIN(date) FROM (
         SELECT medication_id, date FROM intake_logs
         UNION ALL SELECT medication_id, date FROM as_needed_logs)
       WHERE medication_id IN (SELECT id FROM medications WHERE profile_id = ?))`,
    [firstCourseDate, profileId, profileId],
  );
  const {startDate, endDate} = resolveReportPeriod(periodChoice, earliestDate, clockReading.today);
  const countRows = await reader.selectRows<{section: ReportSection; recordCount: number}>(
    `SELECT diary_type AS section, COUNT(*) AS recordCount FROM diary_entries
       WHERE profile_id = ? AND substr(recorded_at, 1, 10) BETWEEN ? AND ? GROUP BY diary_type`,
    [profileId, startDate, endDate],
  );
  const {vaccinations, reminders} = await readVaccinationRecords(reader, profileId);
  const recordCounts = {
    ...Object.fromEntries(countRows.map(row => [row.section, row.recordCount])),
    vaccinations: vaccinations.length + filterOpenReminders(reminders, vaccinations).length,
    medications: (await listCurrentMedications(reader, profileId, clockReading)).length,
    intakes: await countMedicationsWithIntakes(
      reader,
      {profileId, startDate, endDate},
      clockReading,
    ),
  };
  return {recordCounts, earliestDate};
};

export const exceedsPdfLimit = (sections: ReportSection[], recordCounts: RecordCounts): boolean =>
  sections.filter(isDiarySection).reduce((sum, type) => sum + (recordCounts[type] ?? 0), 0) >
  MAX_PDF_ENTRY_COUNT;
