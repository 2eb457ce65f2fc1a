import {screen, waitFor} from '@testing-library/react-native';

import {addDays} from '../../../src/shared/datetime/localDate';
import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {buildMigraineEntry, buildWeightEntry, seedDiaryEntries} from '../../support/diaryBuilders';
import {readPdfPages} from '../../support/pdfText';
import {renderApp} from '../../support/renderApp';
import {buildCsvFile, listEntryContents, listTemporaryPaths} from '../../support/reportBuilders';
import {pressButton, pressControl, pressTab} from '../../support/userActions';

describe('Report', () => {
  const openReport = async (entries = [buildWeightEntry(), buildMigraineEntry()]) => {
    const app = await renderApp({seedRecords: services => seedDiaryEntries(services, entries)});
    await pressTab('My Health');
    await pressButton(/^Report for the doctor/);
    await screen.findByLabelText('90 days');
    return app;
  };

  const waitForSharedFile = async ({device}) => {
    await waitFor(() => expect(device.getState().sharedFiles).toHaveLength(1));
    return device.getState().sharedFiles[0];
  };

  it('shares a PDF of the selected sections only', async () => {
    const app = await openReport();

    await pressControl('switch', /^Migraine/);
    expect(findAccessibilityViolations()).toEqual([]);
    await pressButton('Share PDF');

    const texts = (await readPdfPages((await waitForSharedFile(app)).content)).flat();
    expect(texts).toContain('70.0 kg');
    expect(texts).not.toContain('Migraine');
  });

  it('keeps a shared file until the screen closes', async () => {
    const app = await openReport();
    await pressButton(/^Share a spreadsheet/);
    await pressControl('radio', 'Weight');
    await waitForSharedFile(app);
    expect(listTemporaryPaths(app)).toEqual(['/caches/Weight-Anna-2027-01-11.csv']);

    await pressButton('Back');

    await waitFor(() => expect(listTemporaryPaths(app)).toEqual([]));
  });

  it('deletes a file that an earlier app process left behind', async () => {
    const app = await renderApp({deviceState: {files: {'/caches/report.pdf': Uint8Array.of(1)}}});

    await screen.findByRole('tab', {name: 'My Health'});

    expect(listTemporaryPaths(app)).toEqual([]);
  });

  it('shows that the file is being created', async () => {
    const app = await openReport();
    app.services.fileStorage.readFont = () => new Promise(() => {});

    await pressButton('Share PDF');

    expect(await screen.findByRole('button', {name: 'Creating the file…'})).toBeBusy();
  });

  it('says so when sharing fails', async () => {
    const app = await openReport();
    app.services.fileSharing.shareFile = () => Promise.reject(new Error('No activity'));

    await pressButton('Share PDF');

    expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
  });

  it('offers old entries once all dates are chosen', async () => {
    await openReport([buildWeightEntry({recordedAt: '2020-05-01T08:00'})]);
    await screen.findByText('Nothing to report yet');

    await pressControl('radio', 'All');

    expect(await screen.findByText('1 entry')).toBeOnTheScreen();
  });
});

describe('Import', () => {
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

    expect(
      await screen.findByLabelText(/^Row 4: Weight “700”, Enter 1 to 400 kg/),
    ).toBeOnTheScreen();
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
    expect(screen.getAllByText('70.0 kg')).toHaveLength(25);
  });

  it('explains a file without the required columns', async () => {
    await chooseFile('Name;Town\nAnna;Berlin');

    expect(await screen.findByText(/Name the columns as in the example/)).toBeOnTheScreen();
  });
});
