import type {i18n} from 'i18next';

import type {
  NotificationContent,
  NotificationLabels,
  NotificationRequest,
} from '../../shared/dependencies/notifier';
import {formatDose} from '../medications/doseFormat';
import type {Profile} from '../profiles/profileRepository';
import type {PlannedReminder, ReminderItem, ReminderKind, ReminderTarget} from './reminder';
import {SNOOZE_MINUTES} from './snoozeRepository';

type ContentOptions = {translator: i18n; profiles: Profile[]; showsNames: boolean};

export const buildNotificationLabels = (translator: i18n): NotificationLabels => {
  const t = translator.getFixedT(null, 'reminders');
  return {
    channelName: t('labels.channel'),
    takenAction: t('labels.taken'),
    snoozeAction: t('labels.snooze', {minutes: SNOOZE_MINUTES}),
    hiddenPreview: t('labels.hiddenPreview'),
  };
};

const describeItem = (item: ReminderItem, translator: i18n): string => {
  switch (item.kind) {
    case 'intake':
      return `${item.name} (${formatDose(item.dose, translator.getFixedT(null, 'medications'))})`;
    case 'measurement':
      return translator.t(`types.${item.recordId}`, {ns: 'diaries'});
    case 'refill':
    case 'vaccination':
      return item.name;
  }
};

const describeItemsByPerson = (
  items: ReminderItem[],
  people: Profile[],
  translator: i18n,
): string =>
  people
    .map(person => {
      const text = items
        .filter(item => item.profileId === person.id)
        .map(item => describeItem(item, translator))
        .join(', ');
      return people.length > 1 ? `${person.name}: ${text}` : text;
    })
    .join('\n');

const toTarget = (item: ReminderItem): ReminderTarget => {
  const {kind, profileId, recordId, date, time, scheduledDate, scheduledTime} = item;
  return {kind, profileId, recordId, date, time, scheduledDate, scheduledTime};
};

export const buildNotificationRequest = (
  {id, kind, dueAt, items}: PlannedReminder,
  {translator, profiles, showsNames}: ContentOptions,
): NotificationRequest => {
  const t = translator.getFixedT(null, 'reminders');
  const people = profiles.filter(profile => items.some(item => item.profileId === profile.id));
  const textValues = {
    people: people.map(person => person.name).join(', '),
    time: [...new Set(items.map(item => item.time))].join(', '),
    count: items.length,
  };
  // Taken confirms every dose at once, so it needs their names, and all must be one person's.
  const intakeActions = showsNames && people.length === 1 ? 'takenAndSnooze' : 'snooze';
  return {
    id,
    date: dueAt,
    title: t(`notifications.${kind}.title`, textValues),
    body:
      showsNames && items.length > 0 && kind !== 'actionFailure'
        ? describeItemsByPerson(items, people, translator)
        : t(`notifications.${kind}.body`, textValues),
    actions: kind === 'intake' ? intakeActions : 'none',
    data: {kind, dueAt: dueAt.toISOString(), targets: JSON.stringify(items.map(toTarget))},
  };
};

export const getNotificationKind = (notification: NotificationContent): ReminderKind =>
  notification.data.kind as ReminderKind;

export const listTargets = (notification: NotificationContent): ReminderTarget[] =>
  JSON.parse(notification.data.targets);

/** Negative while the notification is not yet due. */
export const getAgeMs = (notification: NotificationContent, currentTime: Date): number =>
  currentTime.getTime() - Date.parse(notification.data.dueAt);
