import type {Dependencies} from '../../shared/dependencies/dependencies';
import type {Unsubscribe} from '../../shared/dependencies/deviceServices';
import type {NotificationEvent} from '../../shared/dependencies/notifier';
import {getServices, type Services} from '../core/services/services';
import {isReplayedDelivery} from './dueNotifications';
import {handleDoseAction} from './notificationActions';
import {getReminderState} from './reminderState';
import {syncReminders} from './reminderSync';

export const handleNotificationEvent = async (
  services: Services,
  {type, notification}: NotificationEvent,
): Promise<void> => {
  if (type === 'press') {
    const reminderState = getReminderState(services);
    reminderState.unhandledTap = notification;
    reminderState.tapEvents.emitEvent();
    await syncReminders(services);
  } else if (type === 'delivered') {
    const isReplay = isReplayedDelivery(notification, services.clock.getCurrentTime());
    await syncReminders(services, isReplay ? [notification.id] : []);
  } else {
    await handleDoseAction(services, type, notification).finally(() => syncReminders(services));
  }
};

/** Entry points call this before rendering, so that it also runs while no screen is mounted. */
export const registerNotificationHandler = (dependencies: Dependencies): Unsubscribe =>
  dependencies.notifier.setEventHandler(event =>
    handleNotificationEvent(getServices(dependencies), event),
  );
