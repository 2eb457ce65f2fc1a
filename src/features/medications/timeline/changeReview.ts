import type {SqlReader} from '../../../shared/database/database';
import {addDays, type LocalDate, MAX_DATE} from '../../../shared/datetime/localDate';
import {
  getDayStart,
  splitWallClockTime,
  type WallClockTime,
} from '../../../shared/datetime/wallClockTime';
import type {ZonedTime} from '../../../shared/datetime/zonedTime';
import {getMaxText} from '../../../shared/text/textOrder';
import {haveOtherStrengths} from '../comparison/medicineComparison';
import {type DueDose, toDueDose} from '../intakes/dueDoses';
import type {Medication, MedicationInput} from '../medication';
import {getScopeCondition} from '../medicationRepository';
import {getLatestRegimen, getTimelineDate} from '../medicationState';
import {isSameRegimen} from '../regimen/regimen';
import {
  applyChange,
  chooseChangeStart,
  getChangeRadiusDays,
  reducesStartDay,
  type RegimenChange,
} from './changeStart';
import {isMisdated} from './clockCheck';
import {MAX_ZONE_OFFSET_DAYS, type Timeline} from './timeline';
import {listTimelineDoses, type TimelineDose} from './timelineDoses';
import {selectTimelines} from './timelineRepository';

export type ChangeOptions = {
  /** Defaults to a comparison of the strengths that the two names state. */
  isStrengthChanged?: boolean;
  earliestDate?: LocalDate | null;
};

/** `doses` covers the intake days around the change, as they would be with this start. */
export type StartOption = {startsAt: WallClockTime; isNow: boolean; doses: DueDose[]};

export type ChangeReview = {
  /** The result of `chooseChangeStart`, which `saveMedication` uses by default. */
  proposal: StartOption;
  /** True when the proposal is later than requested. The screen then shows the next doses. */
  isPostponed: boolean;
  /** True when the proposal leaves its day with less than both regimens, which is shown too. */
  isDayReduced: boolean;
  /** Other starts, with other doses, that the user may confirm instead. */
  alternatives: StartOption[];
};

/** The number of intake days from the requested start that a `StartOption` shows. */
const PREVIEW_DAY_COUNT = 2;

/** Returns null when saving `input` needs no new version. */
export const findRegimenChange = (
  stored: Medication,
  input: MedicationInput,
  now: ZonedTime,
  {isStrengthChanged = haveOtherStrengths(stored.name, input.name), earliestDate}: ChangeOptions,
): RegimenChange | null => {
  // Saving again repairs a change that is planned only because the clock was set ahead.
  const needsRepair = stored.plannedChanges.some(version => isMisdated(version, now.currentTime));
  const isChanged = isStrengthChanged || !isSameRegimen(getLatestRegimen(stored), input.regimen);
  return isChanged || needsRepair
    ? {regimen: input.regimen, isStrengthChanged, earliestDate}
    : null;
};

/** Reads as much of the timeline as `chooseChangeStart` needs. */
export const readChangeTimeline = async (
  reader: SqlReader,
  {id, timeline, timelineTime}: Medication,
  {regimen}: RegimenChange,
): Promise<Timeline> => {
  const dayCount = getChangeRadiusDays(regimen) + MAX_ZONE_OFFSET_DAYS;
  const timelines = await selectTimelines(reader, getScopeCondition({medicationId: id}), {
    startDate: addDays(splitWallClockTime(timelineTime).date, -dayCount),
    endDate: MAX_DATE,
  });
  return timelines.get(id) ?? timeline;
};

/** Keeps the first intake days from `date` on, and the one before if `date` itself has no dose. */
const filterPreviewDoses = (doses: TimelineDose[], date: LocalDate): TimelineDose[] => {
  const dates = [...new Set(doses.map(dose => dose.scheduledDate))];
  const previewDates = [
    ...dates.filter(intakeDate => intakeDate <= date).slice(-1),
    ...dates.filter(intakeDate => intakeDate >= date).slice(0, PREVIEW_DAY_COUNT),
  ];
  return doses.filter(dose => previewDates.includes(dose.scheduledDate));
};

const serialiseDoses = ({doses}: StartOption): string =>
  JSON.stringify(doses.map(({id, amount, unit}) => [id, amount, unit]));

/** Describes when saving `input` would take effect. Null when it changes no dose. */
export const reviewChange = async (
  reader: SqlReader,
  stored: Medication,
  input: MedicationInput,
  now: ZonedTime,
  options: ChangeOptions = {},
): Promise<ChangeReview | null> => {
  const change = findRegimenChange(stored, input, now, options);
  if (!change) {
    return null;
  }
  const timeline = await readChangeTimeline(reader, stored, change);
  const proposedStart = chooseChangeStart(timeline, change, now);
  const today = getTimelineDate(stored);
  const requestedDate = getMaxText(today, change.earliestDate ?? today);
  const requestedStart = getMaxText(stored.timelineTime, getDayStart(requestedDate));
  const radiusDays = getChangeRadiusDays(change.regimen);
  const range = {
    startDate: addDays(requestedDate, -radiusDays),
    endDate: addDays(requestedDate, PREVIEW_DAY_COUNT * Math.max(radiusDays, 7)),
  };

  const startOptions = [proposedStart, requestedStart, getDayStart(addDays(requestedDate, 1))].map(
    startsAt => {
      const doses = listTimelineDoses(applyChange(timeline, change, startsAt), range);
      return {
        startsAt,
        isNow: startsAt === stored.timelineTime,
        doses: filterPreviewDoses(doses, requestedDate).map(dose =>
          toDueDose(dose, stored, now.timeZone),
        ),
      };
    },
  );
  const [proposal, ...alternatives] = startOptions.filter(
    (option, index) => startOptions.map(serialiseDoses).indexOf(serialiseDoses(option)) === index,
  );
  return {
    proposal,
    isPostponed: proposedStart > requestedStart,
    isDayReduced: reducesStartDay(timeline, change, proposedStart),
    alternatives,
  };
};
