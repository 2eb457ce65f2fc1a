import {logAsNeededDose} from '../../../src/features/medications/intakes/asNeededIntakes';
import {readDayStatuses} from '../../../src/features/medications/intakes/dayStatus';
import {readIntakeMonth} from '../../../src/features/medications/intakes/intakeMonth';
import {pauseMedication} from '../../../src/features/medications/medicationActions';
import {markDose, storeMedication} from '../../support/medicationBuilders';
import {AS_NEEDED, createMedicationFixture} from './medicationFixture';

const readStatus = async ({services, device}, date) =>
  (await readDayStatuses(services.database, {startDate: date, endDate: date}, device.getState()))[
    date
  ];

const readJanuary = ({services, device}) =>
  readIntakeMonth(
    services.database,
    {medicationId: 'ramipril', monthStart: '2027-01-01'},
    device.getState(),
  );

describe('the status of a day, on 11 January at 10:00', () => {
  it.each([
    ['2027-01-10', 'taken', 'taken', 'complete'],
    ['2027-01-10', 'taken', 'skipped', 'skipped'],
    ['2027-01-10', null, 'taken', 'partial'],
    ['2027-01-10', null, null, 'unmarked'],
    ['2027-01-11', 'taken', null, 'partial'],
    ['2027-01-11', null, null, 'unmarked'],
    ['2027-01-12', null, null, 'planned'],
  ])(
    'for %s with 08:00 %s and 20:00 %s is %s',
    async (date, morningState, eveningState, expectedStatus) => {
      const fixture = await createMedicationFixture({times: ['08:00', '20:00']});

      await markDose(fixture.services, {date, time: '08:00', state: morningState});
      await markDose(fixture.services, {date, time: '20:00', state: eveningState});

      expect(await readStatus(fixture, date)).toBe(expectedStatus);
    },
  );

  it('is absent during a pause', async () => {
    const fixture = await createMedicationFixture();

    await fixture.runAction(pauseMedication, 'ramipril');

    expect(await readStatus(fixture, '2027-01-12')).toBeUndefined();
  });

  it('is absent before the medication was entered', async () => {
    const fixture = await createMedicationFixture({frequency: null});

    await storeMedication(fixture.services, {id: 'metformin'});

    expect(await readStatus(fixture, '2027-01-10')).toBeUndefined();
  });
});

describe("a medication's month", () => {
  it('has a status for each intake day of that medication only', async () => {
    const fixture = await createMedicationFixture({frequency: {kind: 'weekdays', weekdays: [1]}});
    await storeMedication(fixture.services, {id: 'metformin'});

    await markDose(fixture.services, {date: '2027-01-04'});

    expect((await readJanuary(fixture)).dayStatuses).toEqual({
      '2027-01-04': 'complete',
      '2027-01-11': 'unmarked',
      '2027-01-18': 'planned',
      '2027-01-25': 'planned',
    });
  });

  it('reaches back to a log from before the start date', async () => {
    const fixture = await createMedicationFixture(AS_NEEDED);

    await fixture.runAction(logAsNeededDose, {
      medicationId: 'ramipril',
      takenAt: new Date('2026-11-05T12:00+01:00'),
    });

    expect((await readJanuary(fixture)).firstDate).toBe('2026-11-05');
  });
});
