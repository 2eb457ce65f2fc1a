import {setDoseStates} from '../../../src/features/medications/intakes/intakeLogging';
import {pauseMedication} from '../../../src/features/medications/medicationActions';
import {setRegimenTimeZone} from '../../../src/features/medications/timeline/homeTime';
import {HOUR_MS} from '../../../src/shared/datetime/localDate';
import {createMedicationFixture, listReminderTimes} from './medicationFixture';

describe('a 21:00 dose after a flight to New York', () => {
  it.each([
    [null, '21:00', 30],
    ['Europe/Berlin', '15:00', 24],
  ])('with the zone %s is due at %s, %s hours after the last', async (homeZone, time, gapHours) => {
    const fixture = await createMedicationFixture({times: ['21:00']});
    const [lastDose] = await fixture.listDoses('2027-01-10');
    const dueAt = new Date(lastDose.dueAt.getTime() + gapHours * HOUR_MS);
    fixture.device.updateState({timeZone: 'America/New_York'});

    await fixture.runAction(setRegimenTimeZone, 'ramipril', homeZone);

    expect(await fixture.listDoses('2027-01-11')).toMatchObject([{time, dueAt}]);
    expect(await listReminderTimes(fixture)).toContainEqual(dueAt);
  });
});

it('restores the 21:00 reminder when home time is switched on and off at 17:00 in New York', async () => {
  const fixture = await createMedicationFixture({times: ['21:00']});
  fixture.device.updateState({
    currentTime: new Date('2027-01-11T17:00-05:00'),
    timeZone: 'America/New_York',
  });

  await fixture.runAction(setRegimenTimeZone, 'ramipril', 'Europe/Berlin');
  await fixture.runAction(setRegimenTimeZone, 'ramipril', null);

  expect(await listReminderTimes(fixture)).toContainEqual(new Date('2027-01-11T21:00-05:00'));
});

it("reminds of today's 08:00 dose in home time after landing in Tokyo at 10:00", async () => {
  const fixture = await createMedicationFixture({times: ['08:00']});
  fixture.device.updateState({
    currentTime: new Date('2027-01-12T10:00+09:00'),
    timeZone: 'Asia/Tokyo',
  });

  await fixture.runAction(setRegimenTimeZone, 'ramipril', 'Europe/Berlin');

  expect(await listReminderTimes(fixture)).toContainEqual(new Date('2027-01-12T08:00+01:00'));
});

it('stays paused when the phone then moves to a zone that is behind', async () => {
  const {device, runAction, readMedication} = await createMedicationFixture();
  await runAction(pauseMedication, 'ramipril');

  device.updateState({timeZone: 'Europe/London'});

  expect(await readMedication()).toMatchObject({status: 'paused'});
});

it('marks a home-time dose that falls on the next date in Tokyo', async () => {
  const {device, runAction, listDoses} = await createMedicationFixture({
    times: ['21:00'],
    timeZone: 'Europe/Berlin',
  });
  device.updateState({timeZone: 'Asia/Tokyo'});

  await runAction(setDoseStates, await listDoses('2027-01-11'), 'taken');

  expect(await listDoses('2027-01-11')).toMatchObject([
    {time: '05:00', scheduledDate: '2027-01-10', log: {state: 'taken'}},
  ]);
});
