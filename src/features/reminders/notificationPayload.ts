import {z} from 'zod';

import {toWallClockTime} from '../../shared/datetime/wallClockTime';
import type {NotificationContent} from '../../shared/dependencies/notifier';
import {JSON_TEXT_SCHEMA} from '../../shared/text/jsonText';
import {type Language, LANGUAGES} from '../localisation/i18n';
import type {ReminderTarget} from './kinds/reminderKind';
import {REMINDER_KIND_NAMES, REMINDER_KINDS, type ReminderKind} from './kinds/reminderKinds';
import {NOTICE_KINDS, type NoticeKind} from './reminder';

type NotificationPayload = {
  kind: ReminderKind | NoticeKind;
  dueAt: Date;
  targets: ReminderTarget[];
  /** Lets a failure be reported in the user's language when the settings cannot be read. */
  language?: Language;
};

// Release 1.0.0 wrote no `occurrenceId`, `dose` or `language`.
const TARGET_SCHEMA = z
  .object({
    profileId: z.string().nullable(),
    recordId: z.string(),
    occurrenceId: z.string().optional(),
    date: z.iso.date(),
    time: z.iso.time({precision: -1}),
    dose: z.object({amount: z.number(), unit: z.string()}).optional(),
  })
  .transform(target => ({...target, occurrenceId: target.occurrenceId ?? toWallClockTime(target)}));

const PAYLOAD_SCHEMA = z.object({
  kind: z.enum([...REMINDER_KIND_NAMES, ...NOTICE_KINDS]),
  dueAt: z.string().pipe(z.coerce.date()),
  targets: JSON_TEXT_SCHEMA.pipe(z.array(TARGET_SCHEMA)),
  language: z.enum(LANGUAGES).optional(),
});

/** Returns null for data that no release of the app has written. */
export const parsePayload = ({data}: NotificationContent): NotificationPayload | null =>
  PAYLOAD_SCHEMA.safeParse(data).data ?? null;

const toTarget = ({
  profileId,
  recordId,
  occurrenceId,
  date,
  time,
  dose,
}: ReminderTarget): ReminderTarget => ({profileId, recordId, occurrenceId, date, time, dose});

export const serialisePayload = ({
  kind,
  dueAt,
  targets,
  language,
}: Required<NotificationPayload>): NotificationContent['data'] => ({
  kind,
  dueAt: dueAt.toISOString(),
  targets: JSON.stringify(targets.map(toTarget)),
  language,
});

export const isReminderKind = (kind: NotificationPayload['kind']): kind is ReminderKind =>
  kind in REMINDER_KINDS;

type OccurrenceKey = Pick<ReminderTarget, 'profileId' | 'recordId' | 'occurrenceId'>;

export const isSameOccurrence = (first: OccurrenceKey, second: OccurrenceKey): boolean =>
  first.recordId === second.recordId &&
  first.occurrenceId === second.occurrenceId &&
  first.profileId === second.profileId;
