import type {
  NotificationContent,
  NotificationEvent,
  NotificationRequest,
  Notifier,
} from '../../src/shared/dependencies/notifier';
import type {Device} from './device';

export type StandInNotifier = Notifier & {
  /** Lets time pass with the phone switched on: each notification is delivered when it is due. */
  advanceClock: (targetTime: Date) => Promise<void>;
  respondToNotification: (id: string, type: 'press' | 'taken' | 'snooze') => Promise<void>;
  setLaunchEvent: (event: NotificationEvent) => void;
  /** Removes the alarms and the displayed notifications and keeps the pending list, as Android does. */
  simulateForceStop: () => void;
};

const removeByIds = <Item extends {id: string}>(items: Item[], ids: string[]): Item[] =>
  items.filter(item => !ids.includes(item.id));

export const createNotifier = ({getState, updateState}: Device): StandInNotifier => {
  let eventHandler: ((event: NotificationEvent) => Promise<void>) | undefined;
  let launchEvent: NotificationEvent | null = null;

  const removeDisplayed = (ids: string[]): void =>
    updateState({displayedNotifications: removeByIds(getState().displayedNotifications, ids)});

  const findNextDue = (latestTime: Date): NotificationRequest | undefined =>
    getState()
      .pendingNotifications.filter(
        ({id, date}) => date <= latestTime && !getState().lostAlarmIds.includes(id),
      )
      .sort((first, second) => first.date.getTime() - second.date.getTime())[0];

  const showNotification = (content: NotificationContent): void => {
    const {displayedNotifications, notificationPermission} = getState();
    if (notificationPermission === 'granted') {
      updateState({
        displayedNotifications: [...removeByIds(displayedNotifications, [content.id]), content],
      });
    }
  };

  const deliverNotification = async (notification: NotificationRequest): Promise<void> => {
    const {currentTime, pendingNotifications, reportsDeliveries} = getState();
    updateState({
      currentTime: notification.date > currentTime ? notification.date : currentTime,
      pendingNotifications: removeByIds(pendingNotifications, [notification.id]),
    });
    showNotification(notification);
    // notifee reports the delivery on Android even when the system suppresses the notification.
    if (reportsDeliveries) {
      await eventHandler?.({type: 'delivered', notification});
    }
  };

  return {
    get capacity() {
      return getState().notificationCapacity;
    },
    get canIdentifyResponses() {
      return getState().canIdentifyResponses;
    },
    configureLabels: async () => {},
    scheduleNotification: async request => {
      const {currentTime, pendingNotifications, notificationCapacity, lostAlarmIds} = getState();
      if (request.date <= currentTime) {
        throw new Error(`date must be in the future, received ${request.date.toISOString()}`);
      }
      // Past its capacity, iOS drops requests without an error.
      updateState({
        pendingNotifications: [...removeByIds(pendingNotifications, [request.id]), request].slice(
          -notificationCapacity,
        ),
        lostAlarmIds: lostAlarmIds.filter(id => id !== request.id),
      });
    },
    displayNotification: async content => showNotification(content),
    cancelNotifications: async ids =>
      updateState({
        pendingNotifications: removeByIds(getState().pendingNotifications, ids),
        displayedNotifications: removeByIds(getState().displayedNotifications, ids),
      }),
    dismissNotifications: async ids => removeDisplayed(ids),
    listPendingNotifications: async () => getState().pendingNotifications,
    listDisplayedNotifications: async () => getState().displayedNotifications,
    getPermissionStatus: async () => {
      const {notificationPermission, areExactAlarmsAllowed, isBatteryOptimised} = getState();
      return {
        notifications: notificationPermission,
        areExactAlarmsAllowed,
        isBatteryOptimised,
        hasPowerManager: isBatteryOptimised,
      };
    },
    requestPermission: async () => {
      if (getState().notificationPermission === 'undetermined') {
        updateState({notificationPermission: getState().notificationPromptResult});
      }
    },
    openSettings: async page =>
      updateState({openedUrls: [...getState().openedUrls, `app-settings:${page}`]}),
    getLaunchEvent: async () => {
      const event = launchEvent;
      launchEvent = null;
      return event;
    },
    setEventHandler: handleEvent => {
      eventHandler = handleEvent;
      return () => {
        eventHandler = undefined;
      };
    },

    advanceClock: async targetTime => {
      for (let next = findNextDue(targetTime); next; next = findNextDue(targetTime)) {
        await deliverNotification(next);
      }
      updateState({currentTime: targetTime});
    },
    respondToNotification: async (id, type) => {
      const {displayedNotifications, canIdentifyResponses} = getState();
      const notification = displayedNotifications.find(candidate => candidate.id === id);
      if (!notification) {
        throw new Error(`id must name a displayed notification, received ${id}`);
      }
      removeDisplayed([id]);
      const [latestNotification] = displayedNotifications.slice(-1);
      await eventHandler?.({
        type,
        notification: canIdentifyResponses ? notification : latestNotification,
      });
    },
    simulateForceStop: () =>
      updateState({
        lostAlarmIds: getState().pendingNotifications.map(({id}) => id),
        displayedNotifications: [],
      }),
    setLaunchEvent: event => {
      removeDisplayed([event.notification.id]);
      launchEvent = event;
    },
  };
};
