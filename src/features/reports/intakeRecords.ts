import type {TFunction} from 'i18next';

import type {SqlReader} from '../../shared/database/database';
import {toWallClockTime, toWallTimestamp} from '../../shared/datetime/wallClockTime';
import type {LocalDateTime} from '../../shared/datetime/zonedTime';
import {readIntakeHistory} from '../medications/intakes/intakeHistory';
import type {Dose} from '../medications/medication';
import {listMedications} from '../medications/medicationRepository';
import type {ReportScope} from './reportScope';

export const SCHEDULED_STATES = ['taken', 'skipped', 'unrecorded'] as const;

type Intake = Dose & LocalDateTime & {medicationId: string};

export type IntakeRecord = Intake & {
  medicationName: string;
  timestamp: number;
  state: (typeof SCHEDULED_STATES)[number] | 'asNeeded';
};

/** Lists scheduled and as-needed doses together, oldest first. */
export const listIntakeRecords = async (
  reader: SqlReader,
  {profile, period, clockReading}: ReportScope,
): Promise<IntakeRecord[]> => {
  const medications = await listMedications(reader, {profileId: profile.id}, clockReading);
  const namesById = Object.fromEntries(medications.map(({id, name}) => [id, name]));
  const history = await readIntakeHistory(reader, {profileId: profile.id, ...period}, clockReading);
  const toRecord = (
    {medicationId, date, time, amount, unit}: Intake,
    medicationName: string,
    state: IntakeRecord['state'],
  ): IntakeRecord => ({
    medicationId,
    date,
    time,
    amount,
    unit,
    state,
    medicationName,
    timestamp: toWallTimestamp(toWallClockTime({date, time})),
  });
  return [
    ...history.doses.map(dose =>
      toRecord(dose, dose.medication.name, dose.log?.state ?? 'unrecorded'),
    ),
    ...history.asNeededLogs.map(log => toRecord(log, namesById[log.medicationId], 'asNeeded')),
  ].sort((first, second) => first.timestamp - second.timestamp);
};

export const formatIntakeState = (
  state: IntakeRecord['state'],
  t: TFunction<'medications'>,
): string => (state === 'asNeeded' ? t('schedule.asNeeded') : t(`history.states.${state}`));
