import notifee, {type Event, type EventDetail, EventType} from '@notifee/react-native';

import type {NotificationEvent, Notifier} from '../../shared/dependencies/notifier';
import {parseNotification} from './notificationFormat';

const RESPONSE_TYPES: Partial<Record<string, NotificationEvent['type']>> = {
  default: 'press',
  taken: 'taken',
  snooze: 'snooze',
};

export const createNotificationEvents = (): Pick<
  Notifier,
  'getLaunchEvent' | 'setEventHandler'
> => {
  const reportedResponseKeys = new Set<string>();

  // notifee reports a response both as an event and as the initial notification, in either order.
  // An initial notification with no `pressAction` is an old intent that Android has replayed.
  const takeNewResponse = ({notification, pressAction}: EventDetail): NotificationEvent | null => {
    const request = parseNotification(notification);
    const type = pressAction && RESPONSE_TYPES[pressAction.id];
    if (!request || !type) {
      return null;
    }
    const key = `${type} ${JSON.stringify(request)}`;
    if (reportedResponseKeys.has(key)) {
      return null;
    }
    reportedResponseKeys.add(key);
    return {type, notification: request};
  };

  const translateEvent = ({type, detail}: Event): NotificationEvent | null => {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      return takeNewResponse(detail);
    }
    // Scheduling and `displayNotification` also raise events, which must not start another synchronisation.
    const request = type === EventType.DELIVERED ? parseNotification(detail.notification) : null;
    return request?.date ? {type: 'delivered', notification: request} : null;
  };

  return {
    getLaunchEvent: async () => {
      const initialNotification = await notifee.getInitialNotification();
      return initialNotification ? takeNewResponse(initialNotification) : null;
    },
    setEventHandler: handleEvent => {
      const forwardEvent = async (notifeeEvent: Event): Promise<void> => {
        const event = translateEvent(notifeeEvent);
        if (event) {
          await handleEvent(event);
        }
      };
      notifee.onBackgroundEvent(forwardEvent);
      const removeForegroundListener = notifee.onForegroundEvent(forwardEvent);
      return () => {
        removeForegroundListener();
        // The background handler can only be replaced.
        notifee.onBackgroundEvent(async () => {});
      };
    },
  };
};
