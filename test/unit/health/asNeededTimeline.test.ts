import {
  logAsNeededDose,
  restoreAsNeededDose,
  undoAsNeededDose,
} from '../../../src/features/medications/intakes/asNeededIntakes';
import {listTimelineEntries} from '../../../src/features/medications/today/asNeededTimeline';
import {storeMedication} from '../../support/medicationBuilders';
import {AS_NEEDED} from '../medications/medicationFixture';
import {createAgendaFixture} from './agendaFixture';

describe('the as-needed timeline on 11 January at 10:00', () => {
  let fixture;

  const describeEntries = async (query = {}, undoneLogs = []) =>
    listTimelineEntries(await fixture.readToday(query), undoneLogs, fixture.getNow()).map(
      ({log, medication, isRemoved}) => `${log.time} ${isRemoved ? 'removed' : medication.name}`,
    );

  beforeEach(async () => {
    fixture = await createAgendaFixture();
    for (const [name, time] of [
      ['Paracetamol', '2027-01-10T09:00'],
      ['Ibuprofen', '2027-01-11T06:00'],
      ['Ibuprofen', '2027-01-10T22:00'],
      ['Paracetamol', '2027-01-11T02:00'],
    ]) {
      await storeMedication(fixture.services, {...AS_NEEDED, id: name, name});
      await fixture.runAction(logAsNeededDose, {
        medicationId: name,
        takenAt: new Date(`${time}+01:00`),
      });
    }
  });

  it('lists the last 24 hours across medications, newest first', async () => {
    expect(await describeEntries()).toEqual([
      '06:00 Ibuprofen',
      '02:00 Paracetamol',
      '22:00 Ibuprofen',
    ]);
  });

  it('keeps its doses after the phone moves to a zone with an earlier date', async () => {
    fixture.device.updateState({timeZone: 'Pacific/Honolulu'});

    expect(await describeEntries()).toContain('06:00 Ibuprofen');
  });

  it('lists the calendar day for an earlier date', async () => {
    expect(await describeEntries({date: '2027-01-10'})).toEqual([
      '22:00 Ibuprofen',
      '09:00 Paracetamol',
    ]);
  });

  it("omits another person's doses", async () => {
    const {asNeededLogs} = await fixture.readToday();

    expect(await describeEntries({profileId: 'ben'}, asNeededLogs)).toEqual([]);
  });

  it('keeps the position of an undone dose', async () => {
    const [, log] = (await fixture.readToday()).asNeededLogs;

    await fixture.runAction(undoAsNeededDose, log.id);

    expect(await describeEntries({}, [log])).toEqual([
      '06:00 Ibuprofen',
      '02:00 removed',
      '22:00 Ibuprofen',
    ]);
  });
});

describe('restoring an undone dose twice', () => {
  const undoAndRestore = async ({runAction, readToday}) => {
    const [log] = (await readToday()).asNeededLogs;
    await runAction(undoAsNeededDose, log.id);
    await runAction(restoreAsNeededDose, log);
    await runAction(restoreAsNeededDose, log);
    return log;
  };

  const createLoggedFixture = async stockCount => {
    const fixture = await createAgendaFixture({...AS_NEEDED, stockCount});
    await fixture.runAction(logAsNeededDose, {medicationId: 'ramipril', amount: 1.5});
    return fixture;
  };

  it('gives one log with the same id, time and amount', async () => {
    const fixture = await createLoggedFixture(12);

    const log = await undoAndRestore(fixture);

    expect((await fixture.readToday()).asNeededLogs).toEqual([log]);
  });

  it('deducts its amount from the stock once', async () => {
    const fixture = await createLoggedFixture(12);

    await undoAndRestore(fixture);

    expect(await fixture.readStock()).toBe(10.5);
  });

  it('leaves a stock unchanged that was first counted after the dose', async () => {
    const fixture = await createLoggedFixture(null);
    fixture.setTime('2027-01-11T11:00');
    await storeMedication(fixture.services, {...AS_NEEDED, stockCount: 20});

    await undoAndRestore(fixture);

    expect(await fixture.readStock()).toBe(20);
  });
});
