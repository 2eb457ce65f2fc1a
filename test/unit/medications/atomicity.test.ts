import {deleteMedicationWithPhoto} from '../../../src/features/medications/form/medicationEditing';
import {
  logAsNeededDose,
  undoAsNeededDose,
} from '../../../src/features/medications/intakes/asNeededIntakes';
import {setDoseStates} from '../../../src/features/medications/intakes/intakeLogging';
import {setIntakeReminder} from '../../../src/features/medications/intakes/intakeReminders';
import {
  endMedication,
  pauseMedication,
  resumeMedication,
} from '../../../src/features/medications/medicationActions';
import {restockMedication} from '../../../src/features/medications/stock/stock';
import {markDose, storeMedication} from '../../support/medicationBuilders';
import {expectAtomicAction} from '../../support/sqlFaults';
import {createMedicationFixture, saveDraft} from './medicationFixture';

describe('a failed write changes nothing when', () => {
  it.each([
    ['creating', ({services}) => saveDraft(services, {id: 'new', times: ['08:00', '20:00']})],
    [
      'editing',
      ({services}) =>
        saveDraft(
          services,
          {times: ['18:00'], doseUnit: 'ml'},
          {confirmedStart: '2027-01-12T00:00'},
        ),
    ],
    [
      'correcting the start',
      ({services}) => saveDraft(services, {startDate: '2027-01-03'}, {correctsPast: true}),
    ],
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
    await storeMedication(fixture.services, {id: 'ended'});
    await fixture.runAction(endMedication, 'ended');
    await markDose(fixture.services);
    const logId = await fixture.runAction(logAsNeededDose, {medicationId: 'ramipril'});
    const doses = await fixture.listDoses('2027-01-09', '2027-01-11');

    await expectAtomicAction(fixture, () => runUserAction({...fixture, doses, logId}));
  });
});
