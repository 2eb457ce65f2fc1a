import type {SqlReader} from '../../../shared/database/database';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {toInstant, toLocalDateTime, type ZonedTime} from '../../../shared/datetime/zonedTime';
import {
  type AsNeededLog,
  type AsNeededSummary,
  findAsNeededPhase,
  readAsNeededSummary,
} from '../intakes/asNeededIntakes';
import {readDosesOfMedications} from '../intakes/dueDoses';
import {type Postponements, readPostponements} from '../intakes/postponements';
import type {Medication} from '../medication';
import {listMedications} from '../medicationRepository';
import {getLatestRegimen, isCourseOver} from '../medicationState';
import {hasSchedule} from '../regimen/regimen';
import {listTimelineLogs} from './asNeededTimeline';
import {type DoseSlot, groupIntoSlots} from './doseSlots';
import {type ListedDose, toListedDose} from './doseStatus';
import {listEarlierOpenDoses, listOpenSlotDoses} from './openDoses';

export type AsNeededMedication = AsNeededSummary & {medication: Medication};

export type DailyOverviewQuery = ZonedTime & {date: LocalDate; profileId?: string};

export type DailyOverview = {
  date: LocalDate;
  /** Of every status. */
  medications: Medication[];
  slots: DoseSlot<ListedDose>[];
  /** Oldest first, including those of earlier dates. Empty unless `date` is today. */
  openDoses: ListedDose[];
  /** Those that end today or later. */
  postponements: Postponements;
  asNeededLogs: AsNeededLog[];
  asNeededMedications: AsNeededMedication[];
  unscheduledMedications: Medication[];
};

/** Without `profileId`, it covers the whole family. */
export const readDailyOverview = async (
  reader: SqlReader,
  {date, profileId, ...now}: DailyOverviewQuery,
): Promise<DailyOverview> => {
  const {currentTime, timeZone} = now;
  const today = toLocalDateTime(currentTime, timeZone).date;
  const medications = await listMedications(reader, {profileId}, now);
  const postponements = await readPostponements(
    reader,
    toInstant({date: today, time: '00:00'}, timeZone),
  );
  const dayQuery = {profileId, startDate: date, endDate: date, includesHidden: date === today};
  // A dose that a short pause hid today can still be recorded once the medication is resumed.
  const doses = (await readDosesOfMedications(reader, medications, dayQuery, timeZone))
    .filter(({hiddenBy, medication}) => !hiddenBy || medication.status === 'active')
    .map(dose => toListedDose(dose, postponements, currentTime));
  const slots = groupIntoSlots(doses);
  const activeMedications = medications.filter(
    medication =>
      medication.status === 'active' &&
      medication.currentRegimen.startDate <= date &&
      !isCourseOver(medication, date),
  );

  return {
    date,
    medications,
    slots,
    openDoses:
      date === today
        ? [
            ...(await listEarlierOpenDoses(reader, medications, postponements, now)),
            ...listOpenSlotDoses(slots, currentTime),
          ]
        : [],
    postponements,
    asNeededLogs: await listTimelineLogs(reader, {date, profileId}, now),
    asNeededMedications: await Promise.all(
      activeMedications.filter(findAsNeededPhase).map(async medication => ({
        medication,
        ...(await readAsNeededSummary(reader, medication.id, currentTime)),
      })),
    ),
    unscheduledMedications: activeMedications.filter(
      medication => !hasSchedule(getLatestRegimen(medication)),
    ),
  };
};
