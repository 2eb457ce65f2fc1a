import {createTestServices} from '../support/testServices';

const MISSING_GLOBALS = ['TextDecoder', 'Buffer', 'structuredClone'];
const originalDescriptors = Object.getOwnPropertyDescriptors(globalThis);

let phone;

// Jest resolves the libraries without Node's export condition, as Metro does.
beforeEach(async () => {
  phone = await createTestServices();
  jest.resetModules();
  MISSING_GLOBALS.forEach(name => delete globalThis[name]);
  expect(MISSING_GLOBALS.filter(name => name in globalThis)).toEqual([]);
});

afterEach(() => {
  MISSING_GLOBALS.forEach(name =>
    Object.defineProperty(globalThis, name, originalDescriptors[name]),
  );
});

it('embeds Inter in a PDF without the globals that Hermes lacks', async () => {
  const {createPdfFile} = require('../../src/features/reports/reportFiles');
  const {buildReportScope} = require('../support/reportBuilders');
  const scope = buildReportScope(phone.services, {profile: {id: 'anna', name: 'Łukasz Yılmaz'}});

  const {content} = await createPdfFile(phone.services, scope, ['intakes']);

  const [page] = await require('../support/pdfText').readPdfPages(content);
  expect(page).toContain('Łukasz Yılmaz');
});

it('reads a CSV file without the globals that Hermes lacks', async () => {
  const {previewImport} = require('../support/diaryImports');

  const {accepted} = await previewImport(phone, 'weight', 'Datum;kg;Notiz\n5.1.2027;70;müde');

  expect(accepted[0].entry.note).toBe('müde');
});
