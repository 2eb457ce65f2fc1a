import {logAsNeededDose} from '../../../src/features/medications/intakes/asNeededIntakes';
import {listExceededLimits} from '../../../src/features/medications/intakes/asNeededLimits';
import {correctIntakeTime} from '../../../src/features/medications/intakes/intakeLogging';
import {markDose} from '../../support/medicationBuilders';
import {createMedicationFixture} from './medicationFixture';

const toDate = text => new Date(`2027-01-${text}:00+01:00`);

describe('the real time of a taken dose', () => {
  it.each([
    ['the time of marking', '2027-01-11', '11T10:00'],
    ['the scheduled time when it is marked days later', '2027-01-08', '08T08:00'],
  ])('is %s', async (_name, date, expected) => {
    const {services, listDoses} = await createMedicationFixture();

    await markDose(services, {date});

    expect(await listDoses(date)).toMatchObject([{log: {takenAt: toDate(expected).toISOString()}}]);
  });

  it('can be corrected without moving the dose', async () => {
    const {services, runAction, listDoses} = await createMedicationFixture();
    await markDose(services);
    const [dose] = await listDoses('2027-01-11');

    await runAction(correctIntakeTime, dose, toDate('11T07:15'));

    expect(await listDoses('2027-01-11')).toMatchObject([
      {time: '08:00', log: {takenAt: '2027-01-11T06:15:00.000Z'}},
    ]);
  });
});

describe('after as-needed doses of 2 at 12:00 and 1 at 22:00 on 10 January', () => {
  const listLimitKinds = async (limits, time, amount) => {
    const {services, runAction, readMedication} = await createMedicationFixture({
      frequency: {kind: 'asNeeded', ...limits},
    });
    await runAction(logAsNeededDose, {
      medicationId: 'ramipril',
      amount: 2,
      takenAt: toDate('10T12:00'),
    });
    await runAction(logAsNeededDose, {
      medicationId: 'ramipril',
      amount: 1,
      takenAt: toDate('10T22:00'),
    });
    const exceeded = await listExceededLimits(services.database, await readMedication(), {
      amount,
      takenAt: toDate(time),
    });
    return exceeded.map(({kind}) => kind);
  };

  it.each([
    ['11T03:59', 1, ['interval']],
    ['11T04:00', 1, []],
    ['11T11:59', 1.5, ['amount']],
    ['11T12:00', 3, []],
    ['10T07:00', 2, ['interval', 'amount']],
  ])('a dose on %s of %s passes, of 6 hours and 4 a day, %j', async (time, amount, expected) => {
    expect(
      await listLimitKinds({minIntervalHours: 6, maxAmountPer24Hours: 4}, time, amount),
    ).toEqual(expected);
  });

  it('no dose passes a limit unless the user entered one', async () => {
    expect(await listLimitKinds({}, '10T22:01', 50)).toEqual([]);
  });
});
