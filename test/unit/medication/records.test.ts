import {
  listAsNeededLogs,
  logAsNeededDose,
  undoAsNeededDose,
} from '../../../src/features/intakes/asNeededIntakes';
import {listDueDoses} from '../../../src/features/intakes/dueDoses';
import {readIntakeHistory} from '../../../src/features/intakes/intakeHistory';
import {setDoseStates} from '../../../src/features/intakes/intakeLogging';
import {setIntakeReminder} from '../../../src/features/intakes/scheduleRepository';
import {
  endMedication,
  pauseMedication,
  resumeMedication,
} from '../../../src/features/medications/medicationActions';
import {
  deleteMedicationWithPhoto,
  saveMedicationDraft,
} from '../../../src/features/medications/medicationEditing';
import {pickMedicationPhoto} from '../../../src/features/medications/medicationPhotos';
import {restockMedication} from '../../../src/features/medications/stock';
import {deleteProfile} from '../../../src/features/profiles/profileActions';
import {buildMedication, markDose, storeMedication} from '../../support/medicationBuilders';
import {expectAtomicAction, readAllTables} from '../../support/sqlFaults';
import {createMedicationFixture} from './medicationFixture';

const RANGE = {startDate: '2027-01-08', endDate: '2027-01-21'};

const saveDraft = (services, overrides, changeStart = undefined) =>
  saveMedicationDraft(services, {draft: buildMedication(overrides), changeStart});

describe('a failed write changes nothing when', () => {
  it.each([
    ['creating', ({services}) => saveDraft(services, {id: 'new', times: ['08:00', '20:00']})],
    ['editing', ({services}) => saveDraft(services, {times: ['18:00'], doseUnit: 'ml'}, 'today')],
    ['pausing', ({runAction}) => runAction(pauseMedication, 'ramipril')],
    ['ending', ({runAction}) => runAction(endMedication, 'ramipril')],
    ['resuming', ({runAction}) => runAction(resumeMedication, 'ended')],
    ['deleting', ({services}) => deleteMedicationWithPhoto(services, 'ramipril')],
    ['restocking', ({runAction}) => runAction(restockMedication, 'ramipril', 20)],
    ['marking several doses', ({runAction, doses}) => runAction(setDoseStates, doses, 'taken')],
    ['undoing a dose', ({runAction, doses}) => runAction(setDoseStates, doses, null)],
    [
      'turning a reminder off',
      ({runAction, doses}) => runAction(setIntakeReminder, doses[0], false),
    ],
    [
      'logging an as-needed dose',
      ({runAction}) => runAction(logAsNeededDose, {medicationId: 'ramipril'}),
    ],
    ['undoing an as-needed dose', ({runAction, logId}) => runAction(undoAsNeededDose, logId)],
  ])('%s', async (_name, runUserAction) => {
    const fixture = await createMedicationFixture({stockCount: 10});
    await storeMedication(fixture.services, {id: 'ended', endDate: '2027-01-02'});
    await markDose(fixture.services);
    const logId = await fixture.runAction(logAsNeededDose, {medicationId: 'ramipril'});
    const doses = await fixture.listDoses('2027-01-09', '2027-01-11');

    await expectAtomicAction(fixture, () => runUserAction({...fixture, doses, logId}));
  });
});

describe('the history on 11 January at 10:00', () => {
  const readHistory = ({database, clock}, medicationId) =>
    readIntakeHistory(
      database,
      {medicationId, ...RANGE},
      {currentTime: clock.getCurrentTime(), timeZone: clock.getTimeZone()},
    );

  it('counts two taken, one skipped and one unrecorded of four due doses', async () => {
    const {services} = await createMedicationFixture();
    await markDose(services, {date: '2027-01-08'});
    await markDose(services, {date: '2027-01-09'});
    await markDose(services, {date: '2027-01-10', state: 'skipped'});

    expect(await readHistory(services, 'ramipril')).toMatchObject({
      takenCount: 2,
      skippedCount: 1,
      unrecordedCount: 1,
      takenShare: 0.5,
    });
  });

  it('omits unmarked doses from before the medication was entered', async () => {
    const {services} = await createMedicationFixture();
    await storeMedication(services, {id: 'new', startDate: '2020-01-01'});

    expect(await readHistory(services, 'new')).toMatchObject({doses: [], takenShare: null});
  });
});

describe('a photo', () => {
  const pickPhoto = async ({device, services}, content) => {
    device.updateState({pickedFile: {name: 'pack.jpg', content}});
    return pickMedicationPhoto(services, 'library');
  };

  const savePhoto = async (fixture, byte) => {
    const {file} = await pickPhoto(fixture, Uint8Array.of(byte));
    await saveDraft(fixture.services, {pickedPhoto: file});
  };

  const listImages = ({device}) =>
    Object.entries(device.getState().files).filter(([path]) => path.endsWith('.jpg'));

  it('replaces the earlier one in the photo directory and is stored by file name', async () => {
    const fixture = await createMedicationFixture();
    await savePhoto(fixture, 1);

    await savePhoto(fixture, 2);

    const {photoUri} = await fixture.readMedication();
    expect(listImages(fixture)).toEqual([[`/documents/photos/${photoUri}`, Uint8Array.of(2)]]);
  });

  it('stays available for a retry when the save fails', async () => {
    const fixture = await createMedicationFixture();
    fixture.sqlFaults.failWriteAfter();

    await expect(savePhoto(fixture, 1)).rejects.toThrow('disk is full');

    expect(listImages(fixture)).toEqual([['/systemCaches/pack.jpg', Uint8Array.of(1)]]);
  });

  it('is refused when the picker did not downscale it', async () => {
    const fixture = await createMedicationFixture();

    expect(await pickPhoto(fixture, new Uint8Array(3_000_001))).toEqual({kind: 'tooLarge'});
    expect(listImages(fixture)).toEqual([]);
  });

  it.each([
    ['medication', services => deleteMedicationWithPhoto(services, 'ramipril')],
    ['profile', services => deleteProfile(services, 'anna')],
  ])('is deleted with its %s, as are the schedules and logs', async (_name, deleteRecord) => {
    const fixture = await createMedicationFixture();
    await savePhoto(fixture, 1);
    await markDose(fixture.services);
    await fixture.runAction(logAsNeededDose, {medicationId: 'ramipril'});

    await deleteRecord(fixture.services);

    expect(listImages(fixture)).toEqual([]);
    expect(JSON.stringify(await readAllTables(fixture.services.database))).not.toContain(
      'ramipril',
    );
  });
});

it.each([{}, {profileId: 'anna'}, {medicationId: 'ramipril'}])(
  'reads schedules and logs of scope %j only through an index range on their date',
  async scope => {
    const {database} = (await createMedicationFixture()).services;
    const planSteps = [];
    const reader = {
      selectRows: async (sql, parameters) => {
        const rows = await database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);
        planSteps.push(
          ...rows.map(row => row.detail).filter(step => /_schedules|_logs/.test(step)),
        );
        return database.selectRows(sql, parameters);
      },
    };

    await listDueDoses(reader, {...scope, ...RANGE});
    await listAsNeededLogs(reader, {...scope, ...RANGE});

    expect(planSteps).not.toEqual([]);
    expect(planSteps.filter(step => !/^SEARCH .*date>\?/.test(step))).toEqual([]);
  },
);
