import {
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {z} from 'zod';

import type {NotificationContent, NotificationLabels} from '../../shared/dependencies/notifier';
import {JSON_TEXT_SCHEMA} from '../../shared/text/jsonText';
import {GRADIENTS} from '../../shared/theme/colors';

export const CHANNEL_ID = 'reminders';

const ACTION_IDS: Record<NotificationContent['actions'], ('taken' | 'snooze')[]> = {
  none: [],
  snooze: ['snooze'],
  takenAndSnooze: ['taken', 'snooze'],
};

/** Android does not let an app raise the sound or importance of an existing channel. */
export const buildAndroidChannel = (labels: NotificationLabels): AndroidChannel => ({
  id: CHANNEL_ID,
  name: labels.channelName,
  importance: AndroidImportance.HIGH,
  sound: 'default',
});

/** Each action opens the app, because a background launch has no scene and runs no JavaScript. */
export const buildIosCategories = (labels: NotificationLabels): IOSNotificationCategory[] =>
  Object.entries(ACTION_IDS).map(([categoryId, actionIds]) => ({
    id: categoryId,
    hiddenPreviewsBodyPlaceholder: labels.hiddenPreview,
    actions: actionIds.map(id => ({id, title: labels[`${id}Action`], foreground: true})),
  }));

/** Android parses notification text as HTML. */
const escapeText = (text: string): string =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;

export const buildNotification = (
  request: NotificationContent,
  labels: NotificationLabels,
): Notification => {
  const body = escapeText(request.body);
  return {
    id: request.id,
    title: escapeText(request.title),
    body,
    // The request travels whole, so that it reads back unescaped and the same on both platforms.
    data: {request: JSON.stringify(request)},
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: GRADIENTS.light.hero[0],
      // Android 7 has no channels, and reads the importance and sound from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      localOnly: true,
      pressAction: {id: 'default'},
      actions: ACTION_IDS[request.actions].map(id => ({
        title: labels[`${id}Action`],
        pressAction: {id},
      })),
      ...(body !== '' && {style: {type: AndroidStyle.BIGTEXT, text: body}}),
    },
    ios: {categoryId: request.actions, sound: 'default', interruptionLevel: 'timeSensitive'},
  };
};

/** Android stays silent only while a notification with the same id is displayed. */
export const silenceNotification = ({
  android,
  ios,
  ...notification
}: Notification): Notification => ({
  ...notification,
  android: {...android, onlyAlertOnce: true},
  ios: {
    categoryId: ios?.categoryId,
    interruptionLevel: 'passive',
    foregroundPresentationOptions: {alert: false, banner: false, sound: false, list: true},
  },
});

const CONTENT_SCHEMA = JSON_TEXT_SCHEMA.pipe(
  z.object({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    actions: z.enum(['none', 'snooze', 'takenAndSnooze']),
    data: z.record(z.string(), z.string()),
    date: z.string().pipe(z.coerce.date()).optional(),
  }),
);

/**
 * Only a scheduled notification has a `date`. Returns null for one that the app did not create,
 * such as Android's group summary.
 */
export const parseNotification = (
  notification: Notification | undefined,
): (NotificationContent & {date?: Date}) | null =>
  CONTENT_SCHEMA.safeParse(notification?.data?.request).data ?? null;
