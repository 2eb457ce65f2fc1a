import type {TFunction} from 'i18next';
import {z} from 'zod';

import type {LocalDate} from '../../../shared/datetime/localDate';
import type {DoseUnit} from '../medication';
import type {DosageText, IntakeTime} from './intakeTimes';

/** The longest phase, interval or part of a cycle. */
const MAX_DAY_COUNT = 365;

/** No kind leaves more days between two intake days: twelve months with a leap day. */
export const MAX_GAP_DAYS = 366;

export const dayCountSchema = z.int().min(1).max(MAX_DAY_COUNT);

/** `dayCount` is the duration of the phase. Null leaves the last phase open-ended. */
export const phaseBaseSchema = z.object({dayCount: dayCountSchema.nullable()});

export type PhaseText = DosageText & {frequency: string};

type PhaseTextContext = {unit: DoseUnit; firstDate: LocalDate; t: TFunction<'medications'>};

/** The rules of one kind of phase. `firstDate` is the first day of the phase. */
export type PhaseKind<KindPhase> = {
  /** Returns the form's initial values. A number that the user must still enter is NaN. */
  createPhase: (base: {dayCount: number | null; intakeTimes: IntakeTime[]}) => KindPhase;
  /** Returns the doses of `date`, sorted by time. */
  listDoses: (phase: KindPhase, date: LocalDate, firstDate: LocalDate) => IntakeTime[];
  /** Returns the smallest distance between two intake days: 1 for consecutive days. */
  getShortestGapDays: (phase: KindPhase) => number;
  describePhase: (phase: KindPhase, context: PhaseTextContext) => PhaseText;
};
