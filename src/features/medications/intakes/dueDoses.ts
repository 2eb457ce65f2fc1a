import type {SqlReader} from '../../../shared/database/database';
import {addDays, type DateRange} from '../../../shared/datetime/localDate';
import {
  type LocalDateTime,
  toInstant,
  toLocalDateTime,
  type ZonedTime,
} from '../../../shared/datetime/zonedTime';
import type {Medication} from '../medication';
import {getScopeCondition, listMedications, type MedicationScope} from '../medicationRepository';
import {isReminderOn} from '../medicationState';
import {MAX_ZONE_OFFSET_DAYS, type ScheduledTime, type Timeline} from '../timeline/timeline';
import {listTimelineDoses, type TimelineDose} from '../timeline/timelineDoses';
import {selectTimelines} from '../timeline/timelineRepository';

/** Identifies a scheduled dose. Edits and time zone changes do not alter it. */
export type DoseKey = ScheduledTime & {medicationId: string};

/** `date` and `time` are in the phone's zone. They differ from the key only under home time. */
export type DueDose = DoseKey &
  LocalDateTime &
  Omit<TimelineDose, 'version'> & {
    /** The result of `getDoseId`. */
    id: string;
    profileId: string;
    /** For a dose from before a change of strength, its `name` is the former one. */
    medication: Medication;
    dueAt: Date;
    reminderOn: boolean;
  };

/** The dates are in the phone's zone. */
type DoseRange = DateRange & {includesHidden?: boolean};

export type DoseQuery = DoseRange & MedicationScope;

export const getDoseId = ({medicationId, scheduledDate, scheduledTime}: DoseKey): string =>
  `${medicationId}/${scheduledDate}/${scheduledTime}`;

export const toDueDose = (
  {scheduledDate, scheduledTime, amount, unit, log, hiddenBy, version}: TimelineDose,
  medication: Medication,
  timeZone: string,
): DueDose => {
  const homeZone = version.regimen.timeZone;
  const scheduled = {date: scheduledDate, time: scheduledTime};
  const dueAt = toInstant(scheduled, homeZone ?? timeZone);
  const {date, time} = homeZone ? toLocalDateTime(dueAt, timeZone) : scheduled;
  return {
    id: getDoseId({medicationId: medication.id, scheduledDate, scheduledTime}),
    medicationId: medication.id,
    profileId: medication.profileId,
    medication: version.formerName ? {...medication, name: version.formerName} : medication,
    scheduledDate,
    scheduledTime,
    dueAt,
    date,
    time,
    amount,
    unit,
    log,
    hiddenBy,
    reminderOn: isReminderOn(medication, scheduledTime),
  };
};

const addZoneMargin = ({startDate, endDate}: DateRange): DateRange => ({
  startDate: addDays(startDate, -MAX_ZONE_OFFSET_DAYS),
  endDate: addDays(endDate, MAX_ZONE_OFFSET_DAYS),
});

/** Returns one medication's doses without a read. The default `timeline` starts yesterday. */
export const listMedicationDoses = (
  medication: Medication,
  range: DoseRange,
  timeZone: string,
  timeline: Timeline = medication.timeline,
): DueDose[] => {
  const hasHomeTime = timeline.versions.some(({regimen}) => regimen.timeZone);
  return listTimelineDoses(timeline, hasHomeTime ? addZoneMargin(range) : range)
    .filter(({hiddenBy}) => range.includesHidden || !hiddenBy)
    .map(dose => toDueDose(dose, medication, timeZone))
    .filter(({date}) => range.startDate <= date && date <= range.endDate);
};

/** Like `listDueDoses`, for a caller that has already read the `medications` of `query`. */
export const readDosesOfMedications = async (
  reader: SqlReader,
  medications: Medication[],
  query: DoseQuery,
  timeZone: string,
): Promise<DueDose[]> => {
  const timelines = await selectTimelines(reader, getScopeCondition(query), addZoneMargin(query));
  return medications
    .flatMap(item => listMedicationDoses(item, query, timeZone, timelines.get(item.id)))
    .sort((first, second) => first.dueAt.getTime() - second.dueAt.getTime());
};

/** Returns the doses of any range with their logs, sorted by time and medication name. */
export const listDueDoses = async (
  reader: SqlReader,
  query: DoseQuery,
  now: ZonedTime,
): Promise<DueDose[]> =>
  readDosesOfMedications(reader, await listMedications(reader, query, now), query, now.timeZone);

/** Also finds a dose that a pause hides. Undefined when it is neither scheduled nor logged. */
export const findDueDose = async (
  reader: SqlReader,
  key: DoseKey,
  now: ZonedTime,
): Promise<DueDose | undefined> => {
  const {medicationId, scheduledDate} = key;
  const range = addZoneMargin({startDate: scheduledDate, endDate: scheduledDate});
  const doses = await listDueDoses(reader, {medicationId, ...range, includesHidden: true}, now);
  return doses.find(({id}) => id === getDoseId(key));
};
