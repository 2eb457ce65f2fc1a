import type {Transaction} from '../../shared/database/database';
import {MINUTE_MS} from '../../shared/datetime/localDate';
import {splitWallClockTime} from '../../shared/datetime/wallClockTime';
import {readZonedTime} from '../../shared/datetime/zonedTime';
import type {Clock} from '../../shared/dependencies/deviceServices';
import type {NotificationContent} from '../../shared/dependencies/notifier';
import type {Services} from '../core/services/services';
import {createI18n, LANGUAGES, resolveLanguage} from '../localisation/i18n';
import {type DueDose, findDueDose} from '../medications/intakes/dueDoses';
import {setDoseStates} from '../medications/intakes/intakeLogging';
import {isOutstandingDose} from '../medications/intakes/outstandingDose';
import {savePostponement} from '../medications/intakes/postponements';
import {getDoseLabel} from './kinds/doseKinds';
import type {ReminderTarget} from './kinds/reminderKind';
import {buildNotificationLabels} from './notificationContent';
import {parsePayload, serialisePayload} from './notificationPayload';
import {SNOOZE_MINUTES} from './reminder';

type DoseAction = 'taken' | 'snooze';

type ActionInput = {action: DoseAction; targets: ReminderTarget[]; body: string};

/** A target of release 1.0.0 has no `dose`, so only the text tells which amount was shown. */
const isShownDose = (dose: DueDose, target: ReminderTarget, body: string): boolean =>
  target.dose
    ? target.dose.amount === dose.amount && target.dose.unit === dose.unit
    : LANGUAGES.some(language => body.includes(getDoseLabel(dose, createI18n(language))));

const getSnoozeEnd = (currentTime: Date): Date =>
  new Date((Math.floor(currentTime.getTime() / MINUTE_MS) + SNOOZE_MINUTES) * MINUTE_MS);

/**
 * Leaves alone each dose that was marked or stopped since. Returns the targets that Taken did not
 * log because their amount is no longer the one shown.
 */
const saveAction = async (
  transaction: Transaction,
  {action, targets, body}: ActionInput,
  clock: Clock,
): Promise<ReminderTarget[]> => {
  const now = readZonedTime(clock);
  const changedTargets: ReminderTarget[] = [];
  for (const target of targets) {
    const {date, time} = splitWallClockTime(target.occurrenceId);
    const key = {medicationId: target.recordId, scheduledDate: date, scheduledTime: time};
    const dose = await findDueDose(transaction, key, now);
    if (!dose || !isOutstandingDose(dose)) {
      continue;
    }
    if (action === 'snooze') {
      await savePostponement(transaction, dose, getSnoozeEnd(now.currentTime));
    } else if (isShownDose(dose, target, body)) {
      await setDoseStates(transaction, [dose], 'taken', clock);
    } else {
      changedTargets.push(target);
    }
  }
  return changedTargets;
};

/** Reads nothing from the database, which may be the cause of the failure. */
const reportUnsavedAction = async (
  {clock, locale, notifier}: Services,
  notification: NotificationContent,
  {reason, targets}: {reason: 'actionFailure' | 'changedDose'; targets: ReminderTarget[]},
): Promise<void> => {
  const language = parsePayload(notification)?.language ?? resolveLanguage('system', locale);
  const translator = createI18n(language);
  const t = translator.getFixedT(null, 'reminders');
  await notifier.configureLabels(buildNotificationLabels(translator));
  await notifier.displayNotification(
    {
      id: `actionFailure-${notification.id}`,
      title: t(`notifications.${reason}.title`),
      body: `${notification.title}\n${t(`notifications.${reason}.body`)}`,
      actions: 'none',
      data: serialisePayload({
        kind: 'actionFailure',
        dueAt: clock.getCurrentTime(),
        targets,
        language,
      }),
    },
    {isSilent: false},
  );
};

/** The system has removed `notification`, so whatever is not saved is reported by a new one. */
export const handleDoseAction = async (
  services: Services,
  action: DoseAction,
  notification: NotificationContent,
): Promise<void> => {
  const {clock, database, notifier} = services;
  const targets = parsePayload(notification)?.targets ?? [];
  const reportFailure = (): Promise<void> =>
    reportUnsavedAction(services, notification, {reason: 'actionFailure', targets});
  // Release 1.0.0 offered actions on every phone.
  if (targets.length === 0 || !notifier.canIdentifyResponses) {
    return reportFailure();
  }

  const input = {action, targets, body: notification.body};
  const changedTargets = await database
    .runTransaction(transaction => saveAction(transaction, input, clock))
    .catch(async error => {
      await reportFailure();
      throw error;
    });
  if (changedTargets.length > 0) {
    await reportUnsavedAction(services, notification, {
      reason: 'changedDose',
      targets: changedTargets,
    });
  }
};
