import {fireEvent, screen} from '@testing-library/react-native';

import {logAsNeededDose} from '../../../src/features/medications/intakes/asNeededIntakes';
import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {findButton, pressButton} from '../../support/userActions';
import {AS_NEEDED, BENS_MEDICATION, openMyHealth} from './healthScreens';

const openWithAsNeededDoses = async (otherMedications = []) => {
  const {clock, database} = (await openMyHealth([AS_NEEDED, ...otherMedications])).services;
  for (const time of ['2027-01-10T22:00', '2027-01-11T06:00']) {
    const intake = {medicationId: AS_NEEDED.id, takenAt: new Date(`${time}+01:00`)};
    await database.runTransaction(transaction => logAsNeededDose(transaction, intake, clock));
  }
  return findButton('Undo dose 2 of Ibuprofen, 06:00, for Anna');
};

it('offers an add button for each empty list', async () => {
  await openMyHealth([]);

  expect(
    await screen.findAllByRole('button', {name: /^Add a (medicine|vaccination|diary entry)$/}),
  ).toHaveLength(3);
});

it('names an empty list in its row, without an add button, once the person has a record', async () => {
  await openMyHealth();

  await findButton('Vaccinations, No vaccinations yet');

  expect(screen.queryByRole('button', {name: 'Add a vaccination'})).toBeNull();
});

it('counts down to the next dose', async () => {
  await openMyHealth([{times: ['12:30']}]);

  expect(await findButton('Next dose in 2 h 30 min: Ramipril, Anna, 12:30')).toBeOnTheScreen();
});

it("marks another person's patch change of yesterday, and keeps its row", async () => {
  await openMyHealth([
    {name: 'Patch', profileId: 'ben', frequency: {kind: 'interval', intervalDays: 3}},
  ]);

  await pressButton('Mark Patch, yesterday, 08:00, as taken for Ben');

  expect(await findButton(/^Patch, yesterday, 08:00, for Ben, .*Taken/)).toBeOnTheScreen();
});

it('puts six open doses into one row, whose sheet marks them all', async () => {
  await openMyHealth([...'ABCDEF'].map(id => ({id, name: `Drug ${id}`})));

  await pressButton('6 doses, 08:00, Anna, Not recorded');
  await pressButton('Mark all doses at 08:00 as taken for Anna');

  expect(await screen.findAllByLabelText(/^Drug .*Taken/)).toHaveLength(6);
});

it('removes one as-needed dose on a double tap, with no other Undo in its position', async () => {
  const undoButton = await openWithAsNeededDoses();

  fireEvent.press(undoButton);
  fireEvent.press(undoButton);

  await findButton(/^Restore dose/);
  expect(
    screen.getAllByLabelText(/^(Undo|Restore) dose/).map(button => button.props.accessibilityLabel),
  ).toEqual([
    'Restore dose 2 of Ibuprofen, 06:00, for Anna',
    'Undo dose 1 of Ibuprofen, yesterday, 22:00, for Anna',
  ]);
});

it('restores an undone as-needed dose', async () => {
  fireEvent.press(await openWithAsNeededDoses());

  await pressButton(/^Restore dose 2/);

  expect(await findButton(/^Undo dose 2/)).toBeOnTheScreen();
});

it('gives every control a role and a distinct name', async () => {
  await openWithAsNeededDoses([{times: ['06:00', '07:00', '08:00']}, BENS_MEDICATION]);

  expect(findAccessibilityViolations()).toEqual([]);
});
