import {saveReminderSchedule} from '../../../src/features/diaries/measurementReminderRepository';
import {summariseSlots} from '../../../src/features/health/agenda';
import {endMedication} from '../../../src/features/medications/medicationActions';
import {markDose} from '../../support/medicationBuilders';
import {createAgendaFixture} from './agendaFixture';

it('sorts due measurements among the doses, sharing the slot of the same time', async () => {
  const {services, readToday} = await createAgendaFixture({times: ['08:00', '20:00']});
  await services.database.runTransaction(transaction =>
    saveReminderSchedule(
      transaction,
      {profileId: 'anna', type: 'bloodPressure'},
      {times: ['07:00', '20:00'], endDate: null},
      {date: '2027-01-10', time: '12:00'},
    ),
  );

  expect((await readToday()).slots).toMatchObject([
    {time: '07:00', doses: [], measurements: [{status: 'overdue'}]},
    {time: '08:00', doses: [{status: 'overdue'}], measurements: []},
    {time: '20:00', doses: [{status: 'planned'}], measurements: [{status: 'planned'}]},
  ]);
});

describe('the summary of a day', () => {
  const TIMES = ['06:00', '09:00', '12:00', '18:00', '22:00'];

  it.each([
    [0, ['06:00', '09:00', '12:00'], 2],
    [1, ['09:00', '12:00', '18:00', '22:00'], 0],
    [4, ['09:00', '12:00', '18:00', '22:00'], 0],
    [5, ['09:00', '12:00', '18:00', '22:00'], 0],
  ])(
    'with %i of 5 doses marked shows %j and counts %i later slots',
    async (markedCount, expectedTimes, laterSlotCount) => {
      const {services, readToday} = await createAgendaFixture({times: TIMES});
      for (const time of TIMES.slice(0, markedCount)) {
        await markDose(services, {time});
      }

      expect(summariseSlots((await readToday()).slots, 4)).toMatchObject({
        markedCount,
        visibleSlots: expectedTimes.map(time => ({time})),
        laterSlotCount,
      });
    },
  );

  it('does not count a stopped dose', async () => {
    const {runAction, readToday} = await createAgendaFixture();

    await runAction(endMedication, 'ramipril');

    expect(summariseSlots((await readToday()).slots, 4).itemCount).toBe(0);
  });
});
