import {act, screen, waitFor} from '@testing-library/react-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {buildMigraineEntry, buildWeightEntry, seedDiaryEntries} from '../../support/diaryBuilders';
import {readPdfPages} from '../../support/pdfText';
import {ANNA, BEN} from '../../support/profileBuilders';
import {renderApp} from '../../support/renderApp';
import {listTemporaryPaths} from '../../support/reportBuilders';
import {pressButton, pressControl, pressTab} from '../../support/userActions';

describe('Report', () => {
  const openReport = async (entries = [buildWeightEntry(), buildMigraineEntry()], options = {}) => {
    const app = await renderApp({
      seedRecords: services => seedDiaryEntries(services, entries),
      ...options,
    });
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

  it('names the characters that the PDF cannot print before it is shared', async () => {
    const app = await openReport([buildWeightEntry({note: 'Good 中'})]);

    await pressButton('Share PDF');

    await screen.findByText(/appear as □:\s中$/);
    expect(app.device.getState().sharedFiles).toEqual([]);
    await pressButton('Share anyway');
    await waitForSharedFile(app);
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

  it('keeps all dates chosen when the person is switched', async () => {
    const entries = [buildWeightEntry({profileId: BEN.id, recordedAt: '2020-05-01T08:00'})];
    await openReport(entries, {profiles: [ANNA, BEN]});
    await pressControl('radio', 'All');

    await pressButton(/^Switch profile/);
    await pressControl('radio', /^Ben/);

    expect(await screen.findByText('1 entry')).toBeOnTheScreen();
  });

  it('extends all dates to the new day after midnight', async () => {
    const {device} = await openReport();
    await pressControl('radio', 'All');

    await act(async () => device.updateState({currentTime: new Date('2027-01-12T00:05:00+01:00')}));

    expect(await screen.findByLabelText(/, 12 Jan 2027$/)).toBeOnTheScreen();
  });
});
