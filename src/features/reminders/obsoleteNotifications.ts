import {DAY_MS, HOUR_MS} from '../../shared/datetime/localDate';
import type {NotificationContent} from '../../shared/dependencies/notifier';
import {getAgeMs, listTargets} from './notificationContent';
import type {ReminderTarget} from './reminder';

/** An inexact alarm can be this late. A later delivery is a replay after a reboot. */
export const MAX_DELIVERY_DELAY_MS = 3 * HOUR_MS;

/** Android shows about 50 notifications per app. Those that fire only once stay while open. */
const getMaxDisplayAgeMs = (notification: NotificationContent): number =>
  listTargets(notification).some(({kind}) => kind === 'refill' || kind === 'vaccination')
    ? Infinity
    : DAY_MS;

type NotifierSnapshot = {
  pending: NotificationContent[];
  displayed: NotificationContent[];
  plannedIds: string[];
  openTargets: ReminderTarget[];
  profileIds: string[];
  currentTime: Date;
};

const isSameTarget = (first: ReminderTarget, second: ReminderTarget): boolean =>
  first.date === second.date &&
  first.time === second.time &&
  first.kind === second.kind &&
  first.recordId === second.recordId &&
  first.profileId === second.profileId;

/** Returns the ids to cancel. A planned id is overwritten instead: cancelling it first can race. */
export const listObsoleteIds = ({
  pending,
  displayed,
  plannedIds,
  openTargets,
  profileIds,
  currentTime,
}: NotifierSnapshot): string[] => {
  const isStillRelevant = (notification: NotificationContent, maxAgeMs: number): boolean => {
    const ageMs = getAgeMs(notification, currentTime);
    if (ageMs < 0 || ageMs > maxAgeMs) {
      return false;
    }
    const targets = listTargets(notification);
    const namesDeletedProfile = targets.some(target => !profileIds.includes(target.profileId));
    const isOpen =
      targets.length === 0 ||
      targets.some(target => openTargets.some(openTarget => isSameTarget(target, openTarget)));
    return isOpen && !namesDeletedProfile;
  };

  return [
    // A notification that is due but still pending is waiting for its inexact alarm.
    ...pending.filter(notification => !isStillRelevant(notification, MAX_DELIVERY_DELAY_MS)),
    ...displayed.filter(
      notification => !isStillRelevant(notification, getMaxDisplayAgeMs(notification)),
    ),
  ]
    .map(notification => notification.id)
    .filter(id => !plannedIds.includes(id));
};
