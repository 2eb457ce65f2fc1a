import {z} from 'zod';

import type {IntakeTime} from './intakeTimes';
import {AS_NEEDED_KIND, asNeededPhaseSchema} from './kinds/asNeeded';
import {CYCLE_KIND, cyclePhaseSchema} from './kinds/cycle';
import {DAILY_KIND, dailyPhaseSchema} from './kinds/daily';
import {INTERVAL_KIND, intervalPhaseSchema} from './kinds/interval';
import {MONTHLY_KIND, monthlyPhaseSchema} from './kinds/monthly';
import {WEEKDAYS_KIND, weekdaysPhaseSchema} from './kinds/weekdays';
import type {PhaseKind} from './phaseKind';

export const phaseSchema = z.discriminatedUnion('kind', [
  dailyPhaseSchema,
  weekdaysPhaseSchema,
  intervalPhaseSchema,
  monthlyPhaseSchema,
  cyclePhaseSchema,
  asNeededPhaseSchema,
]);

export type Phase = z.infer<typeof phaseSchema>;

export type PhaseKindName = Phase['kind'];

export type PhaseOf<Name extends PhaseKindName> = Extract<Phase, {kind: Name}>;

const PHASE_KINDS: {[Name in PhaseKindName]: PhaseKind<PhaseOf<Name>>} = {
  daily: DAILY_KIND,
  weekdays: WEEKDAYS_KIND,
  interval: INTERVAL_KIND,
  monthly: MONTHLY_KIND,
  cycle: CYCLE_KIND,
  asNeeded: AS_NEEDED_KIND,
};

export const PHASE_KIND_NAMES = Object.keys(PHASE_KINDS) as PhaseKindName[];

export const getPhaseKind = <Name extends PhaseKindName>(name: Name): PhaseKind<PhaseOf<Name>> =>
  PHASE_KINDS[name];

/** Returns the intake times of all days of the phase. */
export const listPhaseTimes = (phase: Phase): IntakeTime[] =>
  'intakeTimes' in phase ? phase.intakeTimes : [];
