import type {MedicationInput} from '../medications/medication';
import {serialiseRegimen} from '../medications/regimenChange';
import type {ScheduleDescription} from '../medications/scheduleFormat';

/** What the user changed in one row. The rest still follows the catalogue and the clock times. */
export type RowEdit = {name?: string; schedule?: ScheduleDescription};

const serialiseSchedule = (schedule: ScheduleDescription): string =>
  JSON.stringify([
    serialiseRegimen(schedule),
    schedule.doseAmount,
    schedule.intakeTimes.map(({reminderOn}) => reminderOn),
  ]);

export const getRowEdit = (shown: MedicationInput, draft: MedicationInput): RowEdit => {
  const {name, doseAmount, doseUnit, frequency, startDate, endDate} = draft;
  const {intakeTimes} = frequency ? draft : shown;
  const schedule = {doseAmount, doseUnit, frequency, intakeTimes, startDate, endDate};
  const isScheduleChanged = serialiseSchedule(schedule) !== serialiseSchedule(shown);
  return {...(name !== shown.name && {name}), ...(isScheduleChanged && {schedule})};
};
