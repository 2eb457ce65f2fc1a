import {
  logAsNeededDose,
  readAsNeededSummary,
  undoAsNeededDose,
} from '../../../src/features/medications/intakes/asNeededIntakes';
import {setDoseStates} from '../../../src/features/medications/intakes/intakeLogging';
import {buildDailyPhase, markDose, storeMedication} from '../../support/medicationBuilders';
import {AS_NEEDED, createMedicationFixture} from './medicationFixture';

describe('stock', () => {
  it('goes from 30 to 29, 30, 29 and 30 for taken, undo, taken and skipped', async () => {
    const {services, readStock} = await createMedicationFixture({stockCount: 30});
    const stockCounts = [];

    for (const state of ['taken', null, 'taken', 'skipped']) {
      await markDose(services, {state});
      stockCounts.push(await readStock());
    }

    expect(stockCounts).toEqual([29, 30, 29, 30]);
  });

  it('is reduced once when a dose is confirmed twice', async () => {
    const {services, readStock, describeDay} = await createMedicationFixture({stockCount: 10});

    await Promise.all([markDose(services), markDose(services)]);

    expect(await describeDay('2027-01-11')).toEqual(['08:00 1 taken']);
    expect(await readStock()).toBe(9);
  });

  it('ignores a dose that is not scheduled', async () => {
    const {services, readStock} = await createMedicationFixture({stockCount: 10});

    await markDose(services, {time: '09:00'});

    expect(await readStock()).toBe(10);
  });

  it('stops at zero', async () => {
    const {services, readStock} = await createMedicationFixture({stockCount: 0.5});

    await markDose(services);

    expect(await readStock()).toBe(0);
  });

  it('regains only what was deducted when a dose is undone', async () => {
    const {services, readStock} = await createMedicationFixture({stockCount: 0.5});
    await markDose(services);

    await markDose(services, {state: null});

    expect(await readStock()).toBe(0.5);
  });

  it('loses exactly one tablet to three doses of a third', async () => {
    const {runAction, listDoses, readStock} = await createMedicationFixture({
      stockCount: 10,
      phases: [buildDailyPhase({'08:00': 0.333})],
    });

    await runAction(setDoseStates, await listDoses('2027-01-01', '2027-01-03'), 'taken');

    expect(await readStock()).toBe(9);
  });

  it('is discarded by a change of unit that brings no new count', async () => {
    const {services, readStock} = await createMedicationFixture({stockCount: 7});

    await storeMedication(services, {doseUnit: 'mg'});

    expect(await readStock()).toBeNull();
  });

  it('is kept by an edit that omits it', async () => {
    const {services, readStock} = await createMedicationFixture({stockCount: 10});
    await markDose(services);

    await storeMedication(services, {notes: 'White box'});

    expect(await readStock()).toBe(9);
  });

  it('is not changed by doses in a former unit', async () => {
    const {services, readStock} = await createMedicationFixture({stockCount: 10});
    await markDose(services);
    await storeMedication(services, {doseUnit: 'ml', stockCount: 100});

    await markDose(services, {state: null});
    expect(await readStock()).toBe(100);
    await markDose(services, {date: '2027-01-10'});
    expect(await readStock()).toBe(100);
  });
});

describe('an as-needed dose', () => {
  it('logged at 22:00 is the last dose and the only one in 24 hours at 02:00', async () => {
    const {services, runAction, setTime, readStock} = await createMedicationFixture({
      ...AS_NEEDED,
      stockCount: 13,
    });
    for (const time of ['2027-01-11T02:00', '2027-01-11T22:00']) {
      setTime(time);
      await runAction(logAsNeededDose, {medicationId: 'ramipril'});
    }

    const summary = await readAsNeededSummary(
      services.database,
      'ramipril',
      new Date('2027-01-12T02:00:00+01:00'),
    );

    expect(summary).toMatchObject({
      lastLog: {date: '2027-01-11', time: '22:00', takenAt: '2027-01-11T21:00:00.000Z'},
      countIn24Hours: 1,
    });
    expect(await readStock()).toBe(11);
  });

  it('returns its amount once when it is undone twice', async () => {
    const {runAction, readStock} = await createMedicationFixture({...AS_NEEDED, stockCount: 12});
    const logId = await runAction(logAsNeededDose, {medicationId: 'ramipril', amount: 2});

    await runAction(undoAsNeededDose, logId);
    await runAction(undoAsNeededDose, logId);

    expect(await readStock()).toBe(12);
  });
});
