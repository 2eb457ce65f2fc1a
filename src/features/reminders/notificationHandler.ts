import type {SqlReader} from '../../shared/database/database';
import type {Dependencies} from '../../shared/dependencies/dependencies';
import type {Unsubscribe} from '../../shared/dependencies/deviceServices';
import type {NotificationContent, NotificationEvent} from '../../shared/dependencies/notifier';
import {type DueDose, listMedicationDoses} from '../intakes/dueDoses';
import {setDoseStates} from '../intakes/intakeLogging';
import {getServices, type Services} from '../services/services';
import {getAgeMs, listTargets} from './notificationContent';
import {MAX_DELIVERY_DELAY_MS} from './obsoleteNotifications';
import {syncReminders} from './reminderSync';
import {snoozeDoses} from './snoozeRepository';

/** An action on an outdated notification must not override what the user marked since. */
const listUnmarkedDoses = async (
  reader: SqlReader,
  notification: NotificationContent,
): Promise<DueDose[]> => {
  const unmarkedDoses: DueDose[] = [];
  for (const {recordId, date, time} of listTargets(notification)) {
    const doses = await listMedicationDoses(reader, {medicationId: recordId, date});
    unmarkedDoses.push(...doses.filter(dose => dose.time === time && !dose.log));
  }
  return unmarkedDoses;
};

export const handleNotificationEvent = async (
  services: Services,
  {type, notification}: NotificationEvent,
): Promise<void> => {
  const {clock, database, reminderState} = services;
  if (type === 'press') {
    reminderState.unhandledTap = notification;
    reminderState.tapEvents.emitEvent();
  } else if (type === 'taken') {
    await database.runTransaction(async transaction =>
      setDoseStates(
        transaction,
        await listUnmarkedDoses(transaction, notification),
        'taken',
        clock,
      ),
    );
  } else if (type === 'snooze') {
    await database.runTransaction(async transaction =>
      snoozeDoses(
        transaction,
        await listUnmarkedDoses(transaction, notification),
        clock.getCurrentTime(),
      ),
    );
  }
  const isReplay =
    type === 'delivered' && getAgeMs(notification, clock.getCurrentTime()) > MAX_DELIVERY_DELAY_MS;
  await syncReminders(services, isReplay ? [notification.id] : []);
};

/** Entry points call this before rendering, so that it also runs while no screen is mounted. */
export const registerNotificationHandler = (dependencies: Dependencies): Unsubscribe =>
  dependencies.notifier.setEventHandler(async event =>
    handleNotificationEvent(await getServices(dependencies), event),
  );
