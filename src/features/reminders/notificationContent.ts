import {groupItems} from '@apobell/contract/groupItems';
import type {i18n} from 'i18next';

import {toWallClockTime} from '../../shared/datetime/wallClockTime';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import type {NotificationContent, NotificationLabels} from '../../shared/dependencies/notifier';
import {compareText} from '../../shared/text/textOrder';
import type {Language} from '../localisation/i18n';
import {formatRelativeTime} from '../medications/today/doseText';
import type {Profile} from '../profiles/profileRepository';
import {serialisePayload} from './notificationPayload';
import {type Notice, type Reminder, type ReminderItem, SNOOZE_MINUTES} from './reminder';

export type ContentOptions = {
  language: Language;
  translator: i18n;
  timeZone: string;
  profiles: Profile[];
  showsNames: boolean;
  offersActions: boolean;
};

export const buildNotificationLabels = (translator: i18n): NotificationLabels => {
  const t = translator.getFixedT(null, 'reminders');
  return {
    channelName: t('labels.channel'),
    takenAction: t('labels.taken'),
    snoozeAction: t('labels.snooze', {minutes: SNOOZE_MINUTES}),
    hiddenPreview: t('labels.hiddenPreview'),
  };
};

const describeItems = (items: ReminderItem[], people: Profile[], translator: i18n): string => {
  const joinLabels = (labelledItems: ReminderItem[]): string =>
    labelledItems.map(item => item.getLabel(translator)).join(', ');
  if (people.length <= 1) {
    return joinLabels(items);
  }
  return people
    .map(({id, name}) => `${name}: ${joinLabels(items.filter(item => item.profileId === id))}`)
    .join('\n');
};

/** A time from before the day of the reminder names its day, so that it does not read as a new dose. */
const formatItemTimes = (items: ReminderItem[], {translator, timeZone}: ContentOptions): string =>
  [...groupItems(items, toWallClockTime)]
    .sort(([firstTime], [secondTime]) => compareText(firstTime, secondTime))
    .map(([, [item]]) =>
      formatRelativeTime(item, toLocalDateTime(item.dueAt, timeZone).date, translator),
    )
    .join(', ');

const chooseActions = (
  items: ReminderItem[],
  people: Profile[],
  {showsNames, offersActions}: ContentOptions,
): NotificationContent['actions'] => {
  if (!offersActions || !items.some(item => item.dose)) {
    return 'none';
  }
  // Taken confirms every dose at once, so it needs their names, and all must be one person's.
  return showsNames && people.length === 1 ? 'takenAndSnooze' : 'snooze';
};

export const buildNotificationContent = (
  {id, kind, dueAt, items}: Reminder | Notice,
  options: ContentOptions,
): NotificationContent => {
  const {language, translator, profiles, showsNames} = options;
  const t = translator.getFixedT(null, 'reminders');
  const people = profiles.filter(profile => items.some(item => item.profileId === profile.id));
  const textValues = {
    people: people.map(person => person.name).join(', '),
    time: formatItemTimes(items, options),
    count: items.map(({recordCount = 1}) => recordCount).reduce((sum, count) => sum + count, 0),
  };
  return {
    id,
    title: t(`notifications.${kind}.title`, textValues),
    body:
      showsNames && items.length > 0
        ? describeItems(items, people, translator)
        : t(`notifications.${kind}.body`, textValues),
    actions: chooseActions(items, people, options),
    data: serialisePayload({kind, dueAt, targets: items, language}),
  };
};
