import {z} from 'zod';

import {addDays, type LocalDate, MAX_DATE} from '../../../shared/datetime/localDate';
import {
  addMinutes,
  getDayStart,
  MAX_WALL_CLOCK_TIME,
  splitWallClockTime,
  toWallClockTime,
  type WallClockTime,
} from '../../../shared/datetime/wallClockTime';
import {getMinText} from '../../../shared/text/textOrder';
import type {DoseUnit} from '../medication';
import {type IntakeTime, intakeTimeSchema, localTimeSchema} from './intakeTimes';
import {listPhaseTimes, type Phase, phaseSchema} from './phase';

export const MAX_PHASE_COUNT = 30;

export const regimenSchema = z
  .object({
    doseUnit: z.string(),
    startDate: z.iso.date(),
    /** Phases last whole days from this time, so a later one than 00:00 gives partial days. */
    startTime: localTimeSchema,
    /** Ends the regimen after this date, even if its phases last longer. */
    endDate: z.iso.date().nullable(),
    /** The zone of all its dates and times. Null follows the phone. */
    timeZone: z.string().nullable(),
    /** Consecutive. Empty until the user chooses a schedule. */
    phases: z.array(phaseSchema).max(MAX_PHASE_COUNT),
    /** Prefills the form while there are no phases. These doses are never due. */
    suggestedTimes: z.array(intakeTimeSchema),
  })
  .superRefine(({startDate, endDate, phases}, context) => {
    if (endDate !== null && endDate < startDate) {
      const message = `endDate must not be before ${startDate}, received ${endDate}`;
      context.addIssue({code: 'custom', path: ['endDate'], message});
    }
    phases.slice(0, -1).forEach(({dayCount}, index) => {
      if (dayCount === null) {
        const message = 'dayCount must be a number in every phase but the last, received null';
        context.addIssue({code: 'custom', path: ['phases', index, 'dayCount'], message});
      }
    });
  })
  .overwrite(regimen => (regimen.phases.length > 0 ? {...regimen, suggestedTimes: []} : regimen));

export type Regimen = z.infer<typeof regimenSchema>;

/** `endsAt` is excluded. */
export type WallClockInterval = {startsAt: WallClockTime; endsAt: WallClockTime};

export type PhaseSpan = WallClockInterval & {phase: Phase; firstDate: LocalDate};

export const createRegimen = (
  doseUnit: DoseUnit,
  startDate: LocalDate,
  phases: Phase[] = [],
): Regimen => ({
  doseUnit,
  startDate,
  startTime: '00:00',
  endDate: null,
  timeZone: null,
  phases,
  suggestedTimes: [],
});

/** Returns equal text for equal regimens, and throws for an invalid one. */
export const serialiseRegimen = (regimen: Regimen): string =>
  JSON.stringify(regimenSchema.parse(regimen));

/** An invalid regimen, as in an unfinished form, equals no valid one. */
export const isSameRegimen = (first: Regimen, second: Regimen): boolean =>
  JSON.stringify(regimenSchema.safeParse(first).data ?? first) ===
  JSON.stringify(regimenSchema.safeParse(second).data ?? second);

export const hasSchedule = ({phases}: Regimen): boolean => phases.length > 0;

/** Empty without a schedule and for as-needed use. */
export const listRegimenTimes = ({phases}: Regimen): IntakeTime[] => phases.flatMap(listPhaseTimes);

/** Returns when each phase applies. A phase that would start after `endDate` is omitted. */
export const listPhaseSpans = ({startDate, startTime, endDate, phases}: Regimen): PhaseSpan[] => {
  const regimenEnd =
    endDate === null || endDate === MAX_DATE
      ? MAX_WALL_CLOCK_TIME
      : getDayStart(addDays(endDate, 1));
  const spans: PhaseSpan[] = [];
  let startsAt = toWallClockTime({date: startDate, time: startTime});
  for (const phase of phases) {
    const firstDate = splitWallClockTime(startsAt).date;
    const phaseEnd =
      phase.dayCount === null
        ? MAX_WALL_CLOCK_TIME
        : toWallClockTime({date: addDays(firstDate, phase.dayCount), time: startTime});
    if (startsAt < regimenEnd) {
      spans.push({phase, firstDate, startsAt, endsAt: getMinText(phaseEnd, regimenEnd)});
    }
    startsAt = phaseEnd;
  }
  return spans;
};

/** Returns the phase at `time`: the first before the regimen starts, the last after it ends. */
export const findPhaseSpan = (regimen: Regimen, time: WallClockTime): PhaseSpan | undefined => {
  const spans = listPhaseSpans(regimen);
  return spans.find(({endsAt}) => time < endsAt) ?? spans.at(-1);
};

/** Returns the last day of the course, or null when it is open-ended. */
export const getLastDate = (regimen: Regimen): LocalDate | null => {
  const endsAt = listPhaseSpans(regimen).at(-1)?.endsAt ?? MAX_WALL_CLOCK_TIME;
  return endsAt === MAX_WALL_CLOCK_TIME
    ? regimen.endDate
    : splitWallClockTime(addMinutes(endsAt, -1)).date;
};

export const hasEndedBefore = (regimen: Regimen, date: LocalDate): boolean =>
  (getLastDate(regimen) ?? MAX_DATE) < date;
