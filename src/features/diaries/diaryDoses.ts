import type {i18n} from 'i18next';

import type {SqlReader} from '../../shared/database/database';
import {toWallClockTime, type WallClockTime} from '../../shared/datetime/wallClockTime';
import {formatDose} from '../medications/doseFormat';
import {listAsNeededLogs} from '../medications/intakes/asNeededIntakes';
import type {Dose} from '../medications/medication';
import {type DiaryPeriod, getPeriodLimits} from './diaryPeriod';

/** A logged as-needed dose. */
export type DiaryDose = Dose & {
  logId: string;
  medicationId: string;
  name: string;
  takenAt: WallClockTime;
};

/** Oldest first. */
export const listDiaryDoses = async (
  reader: SqlReader,
  profileId: string,
  period: DiaryPeriod,
): Promise<DiaryDose[]> => {
  const {startDate, endDate} = period;
  const [startTime, endTime] = getPeriodLimits(period);
  const medications = await reader.selectRows<{id: string; name: string}>(
    'SELECT id, name FROM medications WHERE profile_id = ?',
    [profileId],
  );
  const names = Object.fromEntries(medications.map(({id, name}) => [id, name]));
  const logs = await listAsNeededLogs(reader, {profileId, startDate, endDate});
  return logs
    .map(log => ({
      logId: log.id,
      medicationId: log.medicationId,
      name: names[log.medicationId],
      amount: log.amount,
      unit: log.unit,
      takenAt: toWallClockTime(log),
    }))
    .filter(({takenAt}) => takenAt >= startTime && takenAt <= endTime);
};

export const formatDiaryDose = (dose: Dose & {name: string}, translator: i18n): string => {
  const doseText = formatDose(dose, translator.getFixedT(null, 'medications'));
  return `${dose.name}, ${doseText.replace(' ', '\u00A0')}`;
};
