import type {SqlReader} from '../../shared/database/database';
import {readZonedTime, type ZonedTime} from '../../shared/datetime/zonedTime';
import type {Dependencies} from '../../shared/dependencies/dependencies';
import type {Unsubscribe} from '../../shared/dependencies/deviceServices';
import type {NotificationContent, NotificationEvent} from '../../shared/dependencies/notifier';
import {getServices, type Services} from '../core/services/services';
import {type DueDose, findDueDose} from '../medications/intakes/dueDoses';
import {setDoseStates} from '../medications/intakes/intakeLogging';
import {getAgeMs, getNotificationKind, listTargets} from './notificationContent';
import {getMaxDeliveryDelayMs} from './obsoleteNotifications';
import {getImmediateDate, getTargetKey} from './reminder';
import {getReminderState} from './reminderState';
import {syncReminders} from './reminderSync';
import {snoozeDoses} from './snoozeRepository';

/** An action on an outdated notification must not override what the user marked since. */
const listUnmarkedDoses = async (
  reader: SqlReader,
  notification: NotificationContent,
  now: ZonedTime,
): Promise<DueDose[]> => {
  const unmarkedDoses: DueDose[] = [];
  for (const target of listTargets(notification)) {
    const key = {medicationId: target.recordId, ...getTargetKey(target)};
    const dose = await findDueDose(reader, key, now);
    if (dose && !dose.log && !dose.hiddenBy) {
      unmarkedDoses.push(dose);
    }
  }
  return unmarkedDoses;
};

/** The system has removed the notification, so a failed write is reported by a new one. */
const handleAction = async (
  services: Services,
  {type, notification}: NotificationEvent,
): Promise<void> => {
  const {clock, database} = services;
  const reminderState = getReminderState(services);
  try {
    await database.runTransaction(async transaction => {
      const doses = await listUnmarkedDoses(transaction, notification, readZonedTime(clock));
      await (type === 'taken'
        ? setDoseStates(transaction, doses, 'taken', clock)
        : snoozeDoses(transaction, doses, clock.getCurrentTime()));
    });
  } catch (error) {
    reminderState.actionFailure = {
      noticeAt: getImmediateDate(clock.getCurrentTime()),
      targets: listTargets(notification),
    };
    throw error;
  } finally {
    await syncReminders(services);
  }
};

export const handleNotificationEvent = async (
  services: Services,
  event: NotificationEvent,
): Promise<void> => {
  const {clock} = services;
  const reminderState = getReminderState(services);
  const {type, notification} = event;
  if (type === 'press') {
    reminderState.unhandledTap = notification;
    reminderState.tapEvents.emitEvent();
    await syncReminders(services);
  } else if (type === 'delivered') {
    const isReplay =
      getAgeMs(notification, clock.getCurrentTime()) >
      getMaxDeliveryDelayMs(getNotificationKind(notification));
    await syncReminders(services, isReplay ? [notification.id] : []);
  } else {
    await handleAction(services, event);
  }
};

/** Entry points call this before rendering, so that it also runs while no screen is mounted. */
export const registerNotificationHandler = (dependencies: Dependencies): Unsubscribe =>
  dependencies.notifier.setEventHandler(event =>
    handleNotificationEvent(getServices(dependencies), event),
  );
