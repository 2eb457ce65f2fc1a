import {z} from 'zod';

import {DAY_MS} from '../../shared/datetime/localDate';
import {getNextLocalDateTime} from '../../shared/datetime/nextLocalTime';
import {type LocalDateTime, toInstant, type ZonedTime} from '../../shared/datetime/zonedTime';
import type {Setting} from '../core/settings/settingsRepository';
import {getCategory, REMINDER_KIND_NAMES} from './kinds/reminderKinds';
import {isSameOccurrence} from './notificationPayload';
import {getNotificationId, type ReminderItem} from './reminder';

/** How long a delivery is remembered while its item is not listed, as during a pause. */
const RETENTION_MS = 366 * DAY_MS;

const ENTRY_SCHEMA = z.object({
  kind: z.enum(REMINDER_KIND_NAMES),
  profileId: z.string().nullable(),
  recordId: z.string(),
  occurrenceId: z.string(),
  date: z.iso.date(),
  time: z.iso.time({precision: -1}),
  /** `blocked`: notifications were refused, or the reminder had no slot. */
  state: z.enum(['scheduled', 'blocked', 'delivered']),
});

export type DeliveryEntry = z.infer<typeof ENTRY_SCHEMA>;

/** What became of each one-time reminder on this phone, so that it is delivered exactly once. */
export const DELIVERY_LOG_SETTING: Setting<DeliveryEntry[]> = {
  name: 'reminderDeliveryLog',
  schema: z.array(ENTRY_SCHEMA),
  defaultValue: [],
};

type DeliveryContext = ZonedTime & {
  isPermitted: boolean;
  pendingIds: string[];
  displayedIds: string[];
};

const isEntryOf = (entry: DeliveryEntry, item: ReminderItem): boolean =>
  entry.kind === item.kind && isSameOccurrence(entry, item);

const getEntryId = (entry: DeliveryEntry, timeZone: string): string =>
  getNotificationId(entry.kind, toInstant(entry, timeZone), timeZone);

/** iOS reports no delivery, so it is inferred: the notification left the pending list while permitted. */
const isDelivered = (entry: DeliveryEntry, context: DeliveryContext): boolean => {
  const {currentTime, timeZone, isPermitted, pendingIds, displayedIds} = context;
  const id = getEntryId(entry, timeZone);
  const hasFired = entry.state === 'scheduled' && isPermitted && !pendingIds.includes(id);
  return (
    toInstant(entry, timeZone) <= currentTime &&
    (entry.state === 'delivered' || hasFired || displayedIds.includes(id))
  );
};

const chooseDueTime = (
  item: ReminderItem,
  entry: DeliveryEntry,
  context: DeliveryContext,
): LocalDateTime => {
  const {currentTime, timeZone, pendingIds} = context;
  const isPending = pendingIds.includes(getEntryId(entry, timeZone));
  const isLate = isPending && toInstant(entry, timeZone) <= currentTime;
  if (isLate || isDelivered(entry, context)) {
    return entry;
  }
  if (item.dueAt > currentTime) {
    return item;
  }
  return isPending ? entry : getNextLocalDateTime(item.time, context);
};

/** Keeps each delivered item in the past, and moves each missed one to its next time of day. */
export const applyDeliveryLog = (
  items: ReminderItem[],
  log: DeliveryEntry[],
  context: DeliveryContext,
): ReminderItem[] =>
  items.map(item => {
    const entry =
      getCategory(item) === 'oneTime' && log.find(candidate => isEntryOf(candidate, item));
    if (!entry) {
      return item;
    }
    const {date, time} = chooseDueTime(item, entry, context);
    return {...item, date, time, dueAt: toInstant({date, time}, context.timeZone)};
  });

type SyncOutcome = {
  /** The result of `applyDeliveryLog`. */
  items: ReminderItem[];
  scheduledItems: ReminderItem[];
  profileIds: string[];
};

export const updateDeliveryLog = (
  log: DeliveryEntry[],
  {items, scheduledItems, profileIds}: SyncOutcome,
  context: DeliveryContext,
): DeliveryEntry[] => {
  const {currentTime, timeZone, isPermitted} = context;
  const oneTimeItems = items.filter(item => getCategory(item) === 'oneTime');
  const deliveredEntries = log
    .filter(entry => isDelivered(entry, context))
    .filter(({profileId}) => profileId === null || profileIds.includes(profileId))
    .filter(
      entry =>
        currentTime.getTime() - toInstant(entry, timeZone).getTime() < RETENTION_MS ||
        oneTimeItems.some(item => isEntryOf(entry, item)),
    )
    .map((entry): DeliveryEntry => ({...entry, state: 'delivered'}));
  const openEntries = oneTimeItems
    .filter(item => item.dueAt > currentTime || scheduledItems.includes(item))
    .map((item): DeliveryEntry => {
      const {kind, profileId, recordId, occurrenceId, date, time} = item;
      const state = isPermitted && scheduledItems.includes(item) ? 'scheduled' : 'blocked';
      return {kind, profileId, recordId, occurrenceId, date, time, state};
    });
  return [...deliveredEntries, ...openEntries];
};
