import {readAgenda} from '../../../src/features/health/agenda';
import {postponeDose} from '../../../src/features/medications/intakes/postponements';
import {readClock} from '../../../src/shared/datetime/useCurrentTime';
import {createMedicationFixture} from '../medications/medicationFixture';

const describeDose = ({date, time, status}) => `${date} ${time} ${status}`;

/** `createMedicationFixture` with readers of the family's agenda at the device's time. */
export const createAgendaFixture = async (overrides = {}) => {
  const fixture = await createMedicationFixture(overrides);
  const {database, clock} = fixture.services;
  const readToday = (query = {}) => {
    const {today, ...now} = readClock(clock);
    return readAgenda(database, {date: today, ...now, ...query});
  };
  const listTodayDoses = async () => (await readToday()).slots.flatMap(slot => slot.doses);
  return {
    ...fixture,
    readToday,
    listTodayDoses,
    getNow: () => readClock(clock),
    listStatuses: async () => (await listTodayDoses()).map(({status}) => status),
    describeOpenDoses: async () => (await readToday()).openDoses.map(describeDose),
    postponeFirstDose: async until => {
      const [dose] = await listTodayDoses();
      await database.runTransaction(transaction =>
        postponeDose(transaction, dose, new Date(`${until}+01:00`), readClock(clock)),
      );
    },
  };
};
