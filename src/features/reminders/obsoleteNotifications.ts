import {DAY_MS, HOUR_MS} from '../../shared/datetime/localDate';
import type {NotificationContent} from '../../shared/dependencies/notifier';
import {getAgeMs, getNotificationKind, listTargets} from './notificationContent';
import {isOneTimeKind, isSameTarget, type ReminderKind, type ReminderTarget} from './reminder';

/** An inexact alarm can be this late. A later delivery is a replay after a reboot. */
export const getMaxDeliveryDelayMs = (kind: ReminderKind): number =>
  isOneTimeKind(kind) ? Infinity : 3 * HOUR_MS;

/** Android shows about 50 notifications per app. */
const getMaxDisplayAgeMs = (kind: ReminderKind): number =>
  isOneTimeKind(kind) ? Infinity : DAY_MS;

type NotifierSnapshot = {
  pending: NotificationContent[];
  displayed: NotificationContent[];
  plannedIds: string[];
  openTargets: ReminderTarget[];
  profileIds: string[];
  currentTime: Date;
};

/** Returns the ids to cancel. A planned id is overwritten instead: cancelling it first can race. */
export const listObsoleteIds = ({
  pending,
  displayed,
  plannedIds,
  openTargets,
  profileIds,
  currentTime,
}: NotifierSnapshot): string[] => {
  const isStillRelevant = (
    notification: NotificationContent,
    getMaxAgeMs: (kind: ReminderKind) => number,
  ): boolean => {
    const kind = getNotificationKind(notification);
    const ageMs = getAgeMs(notification, currentTime);
    // `coverageEnd` asks for the synchronisation that is now running.
    if (kind === 'coverageEnd' || ageMs < 0 || ageMs > getMaxAgeMs(kind)) {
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
    ...pending.filter(notification => !isStillRelevant(notification, getMaxDeliveryDelayMs)),
    ...displayed.filter(notification => !isStillRelevant(notification, getMaxDisplayAgeMs)),
  ]
    .map(notification => notification.id)
    .filter(id => !plannedIds.includes(id));
};
