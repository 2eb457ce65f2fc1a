import {screen} from '@testing-library/react-native';

import {addDays} from '../../../src/shared/datetime/localDate';
import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {listEntryContents} from '../../support/diaryBuilders';
import {renderApp} from '../../support/renderApp';
import {buildCsvFile} from '../../support/reportBuilders';
import {pickOption, pressButton, pressControl, pressTab} from '../../support/userActions';

const MIXED_ROWS = 'Date;kg\n5.1.2027;70\n5.1.2027;70\n6.1.2027;700';

const chooseFile = async (text, diaryName = 'Weight') => {
  const app = await renderApp({deviceState: {pickedFile: buildCsvFile(text)}});
  await pressTab('My Health');
  await pressButton(/^Diaries/);
  await pressButton(new RegExp(`^${diaryName},`));
  await pressButton('Import');
  await pressButton('Choose file');
  return app;
};

it('names a column that is not imported', async () => {
  await chooseFile('Date;kg;Mood\n5.1.2027;70;good\n6.1.2027;700;');

  expect(await screen.findByText('This column is not imported: Mood')).toBeOnTheScreen();
  expect(findAccessibilityViolations()).toEqual([]);
});

it('names the row and value of a refused reading', async () => {
  await chooseFile(MIXED_ROWS);

  await pressTab('Refused: 1');

  expect(await screen.findByLabelText(/^Row 4: Weight “700”, Enter 1 to 400 kg/)).toBeOnTheScreen();
});

it('saves blood sugar rows with the context that the user chooses', async () => {
  const {services} = await chooseFile('Date;mg/dl\n5.1.2027;95', 'Blood sugar');

  await pressControl('radio', 'At bedtime');
  await pressButton('Import 1 entry');

  await screen.findByText('1 entry imported');
  expect(await listEntryContents(services, 'bloodSugar')).toMatchObject([{context: 'bedtime'}]);
});

it('keeps the preview when saving fails', async () => {
  const {sqlFaults} = await chooseFile(MIXED_ROWS);
  await screen.findByText('New: 1');
  sqlFaults.failWriteAfter(0);

  await pressButton('Import 1 entry');

  await screen.findByText(/could not be saved/);
  expect(screen.getByText('New: 1')).toBeOnTheScreen();
});

it('renders 25 of 1,000 rows', async () => {
  const rows = Array.from({length: 1000}, (_, index) => `${addDays('2027-01-11', -index)};70`);

  await chooseFile(['Date;kg', ...rows].join('\n'));

  await screen.findByText('Import 1,000 entries');
  expect(await screen.findAllByText('70.0 kg')).toHaveLength(25);
});

it('explains a file without readings', async () => {
  await chooseFile('Name;Town\nAnna;Berlin');

  expect(await screen.findByText(/no readings below the header/)).toBeOnTheScreen();
});

it('imports an unknown table with the columns and unit that the user chooses', async () => {
  await chooseFile('Jour;Poids\n5.1.2027;160');

  await pickOption('Jour', 'date');
  await pickOption('Poids', 'weightKg');
  await pressControl('radio', 'lb');

  expect(await screen.findByText('72.6 kg')).toBeOnTheScreen();
  expect(findAccessibilityViolations()).toEqual([]);
});

it('opens the chart on older readings that were imported', async () => {
  await chooseFile('Date;kg\n1.3.2023;80\n8.3.2023;82');

  await pressButton('Import 2 entries');

  expect(await screen.findByLabelText('Average: 81.0 kilograms')).toBeOnTheScreen();
});

it('undoes an import after confirmation', async () => {
  await chooseFile('Date;kg\n1.3.2023;80');
  await pressButton('Import 1 entry');

  await pressButton('Undo import');
  await pressButton('Delete');

  expect(await screen.findByText('Add your weight to see how it changes.')).toBeOnTheScreen();
});
