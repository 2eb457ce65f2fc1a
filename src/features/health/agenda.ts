import {groupItems} from '@apobell/contract/groupItems';

import type {SqlReader} from '../../shared/database/database';
import {toInstant} from '../../shared/datetime/zonedTime';
import {compareText} from '../../shared/text/textOrder';
import {type DueMeasurement, listDueMeasurements} from '../diaries/dueMeasurements';
import {
  type DailyOverview,
  type DailyOverviewQuery,
  readDailyOverview,
} from '../medications/today/dailyOverview';
import {type DoseSlot, getSlotId} from '../medications/today/doseSlots';
import {
  type DueStatus,
  getDueStatus,
  isStopped,
  type ListedDose,
} from '../medications/today/doseStatus';

export type ListedMeasurement = DueMeasurement & {status: DueStatus | 'taken'};

export type AgendaSlot = DoseSlot<ListedDose> & {measurements: ListedMeasurement[]};

/** A day's doses together with the measurements that the diaries' reminders ask for. */
export type Agenda = Omit<DailyOverview, 'slots'> & {slots: AgendaSlot[]};

type AgendaSummary = {
  itemCount: number;
  markedCount: number;
  visibleSlots: AgendaSlot[];
  /** The slots after the visible ones. */
  laterSlotCount: number;
};

export const readAgenda = async (reader: SqlReader, query: DailyOverviewQuery): Promise<Agenda> => {
  const {date, profileId, currentTime, timeZone} = query;
  const overview = await readDailyOverview(reader, query);
  const dueMeasurements = await listDueMeasurements(reader, {
    profileId,
    startDate: date,
    endDate: date,
  });
  const measurements = dueMeasurements.map((measurement): ListedMeasurement => ({
    ...measurement,
    status: measurement.isLogged
      ? 'taken'
      : getDueStatus(toInstant(measurement, timeZone), currentTime),
  }));
  const slotsById = new Map<string, AgendaSlot>(
    overview.slots.map(slot => [getSlotId(slot), {...slot, measurements: []}]),
  );
  for (const [slotId, group] of groupItems(measurements, getSlotId)) {
    const doses = slotsById.get(slotId)?.doses ?? [];
    slotsById.set(slotId, {
      date,
      time: group[0].time,
      profileId: group[0].profileId,
      doses,
      measurements: group,
    });
  }
  const slots = [...slotsById.values()].sort((first, second) =>
    compareText(getSlotId(first), getSlotId(second)),
  );
  return {...overview, slots};
};

export const listSlotItems = ({
  doses,
  measurements,
}: AgendaSlot): (ListedDose | ListedMeasurement)[] => [...doses, ...measurements];

const isMarked = ({status}: ListedDose | ListedMeasurement): boolean =>
  status === 'taken' || status === 'skipped';

/**
 * Selects consecutive slots for `maxLineCount` lines, from the first that has an unmarked item.
 * The count of later slots takes a line of its own.
 */
export const summariseSlots = (slots: AgendaSlot[], maxLineCount: number): AgendaSummary => {
  const countedSlots = slots
    .map(slot => ({...slot, doses: slot.doses.filter(dose => !isStopped(dose))}))
    .filter(slot => listSlotItems(slot).length > 0);
  const items = countedSlots.flatMap(listSlotItems);
  const pendingIndex = countedSlots.findIndex(slot => !listSlotItems(slot).every(isMarked));
  const hasLaterSlots = pendingIndex >= 0 && countedSlots.length - pendingIndex > maxLineCount;
  const slotCount = hasLaterSlots ? maxLineCount - 1 : maxLineCount;
  const leadingSlots = hasLaterSlots
    ? countedSlots.slice(0, pendingIndex + slotCount)
    : countedSlots;
  return {
    itemCount: items.length,
    markedCount: items.filter(isMarked).length,
    visibleSlots: leadingSlots.slice(-slotCount),
    laterSlotCount: countedSlots.length - leadingSlots.length,
  };
};
