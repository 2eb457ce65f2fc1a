import {FOLLOW_UP_KIND, INTAKE_KIND, POSTPONED_KIND} from './doseKinds';
import {EXPIRY_KIND} from './expiryKind';
import {MEASUREMENT_KIND} from './measurementKind';
import {REFILL_KIND} from './refillKind';
import type {ReminderCategory, ReminderKindDefinition} from './reminderKind';
import {VACCINATION_KIND} from './vaccinationKind';

/** Each key needs its text under `notifications` in reminders.json, which the compiler checks. */
export const REMINDER_KINDS = {
  intake: INTAKE_KIND,
  postponed: POSTPONED_KIND,
  followUp: FOLLOW_UP_KIND,
  measurement: MEASUREMENT_KIND,
  refill: REFILL_KIND,
  vaccination: VACCINATION_KIND,
  expiry: EXPIRY_KIND,
} satisfies Record<string, ReminderKindDefinition>;

export type ReminderKind = keyof typeof REMINDER_KINDS;

export const REMINDER_KIND_NAMES = Object.keys(REMINDER_KINDS) as ReminderKind[];

export const getCategory = ({kind}: {kind: ReminderKind}): ReminderCategory =>
  REMINDER_KINDS[kind].category;
