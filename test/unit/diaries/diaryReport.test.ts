import {saveDiaryTarget} from '../../../src/features/diaries/target/targetRepository';
import {createPdfFile} from '../../../src/features/reports/reportFiles';
import {
  buildMigraineEntry,
  buildTemperatureEntry,
  seedDiaryEntries,
} from '../../support/diaryBuilders';
import {readPdfPages} from '../../support/pdfText';
import {buildReportScope} from '../../support/reportBuilders';
import {createTestServices} from '../../support/testServices';

const renderText = async (entries, target = {}) => {
  const {services} = await createTestServices();
  await seedDiaryEntries(services, entries);
  await services.database.runTransaction(transaction =>
    saveDiaryTarget(transaction, entries[0], target),
  );
  const file = await createPdfFile(services, buildReportScope(services), [entries[0].type]);
  return (await readPdfPages(file.content)).flat().join('|');
};

it('prints 3 attacks with a mean of 6.3 among two pain-free days', async () => {
  const text = await renderText([8, 0, 4, 0, 7].map(intensity => buildMigraineEntry({intensity})));

  expect(text).toContain('Attacks|3|Average intensity|6.3 of 10');
});

it('prints the target range with the share of readings inside', async () => {
  const entries = [37, 39.2].map(temperatureCelsius => buildTemperatureEntry({temperatureCelsius}));

  const text = await renderText(entries, {temperatureCelsius: {min: null, max: 38}});

  expect(text).toMatch(/up to 38\.0 °C.*In target range\|50% \(1 of 2\)/);
});
