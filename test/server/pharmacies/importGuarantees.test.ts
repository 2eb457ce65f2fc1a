import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {truncate} from 'node:fs/promises';
import {text} from 'node:stream/consumers';

import {runWithClient} from '../../../server/src/database/writeTransaction';
import {localityImporter} from '../../../server/src/localities/localityImporter';
import {overpassImporter} from '../../../server/src/overpass/overpassImporter';
import {saveSource} from '../../../server/src/sources/sourceRepository';
import {waitForBlockedQuery} from '../../support/databaseLocks';
import {
  buildGeoNamesFile,
  buildOsmNode,
  buildOverpassFile,
  MUNICH,
  setUpPharmacyApi,
} from '../../support/pharmacyFiles';

const api = setUpPharmacyApi();

const NEW_PHARMACY_FILE = buildOverpassFile([buildOsmNode(2), buildOsmNode(3)]);

const listIds = async () => (await api.listPharmacies({q: '10115'})).map(pharmacy => pharmacy.id);

const startImportCommand = async (content, options = []) => {
  const filePath = await api.writeInputFile('input.json', content);
  return spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/commands/import.ts', 'pharmacies', filePath, ...options],
    {
      env: {...process.env, DATABASE_URL: api.databaseUrl},
    },
  );
};

const runImportCommand = async (content, options) => {
  const command = await startImportCommand(content, options);
  const [[exitCode], stdout, stderr] = await Promise.all([
    once(command, 'exit'),
    text(command.stdout),
    text(command.stderr),
  ]);
  return {exitCode, stdout, stderr};
};

beforeEach(() => api.importPharmacies([buildOsmNode(1)]));

it('prints progress and a summary, and exits with 0', async () => {
  expect(await runImportCommand(NEW_PHARMACY_FILE)).toMatchObject({
    exitCode: 0,
    stdout: expect.stringMatching(/Wrote 2 rows\n.*Imported 2 rows, skipped 0\n$/s),
  });
});

it('prints the cause of a failure and exits with 1', async () => {
  expect(await runImportCommand(NEW_PHARMACY_FILE.slice(0, -1))).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('truncated'),
  });
});

it.each([
  ['an empty locality file', localityImporter, '', 'no valid localities rows'],
  ['a truncated locality file', localityImporter, buildGeoNamesFile().slice(0, -8), 'truncated'],
  ['JSON as localities', localityImporter, NEW_PHARMACY_FILE, 'not a GeoNames'],
  ['an empty pharmacy file', overpassImporter, '', 'empty'],
  ['a truncated pharmacy file', overpassImporter, NEW_PHARMACY_FILE.slice(0, -30), 'truncated'],
  ['a table as pharmacies', overpassImporter, buildGeoNamesFile(), 'not valid JSON'],
  ['JSON without elements', overpassImporter, '{"features": []}', 'no valid pharmacies rows'],
  [
    'an Overpass result that timed out',
    overpassImporter,
    buildOverpassFile([buildOsmNode(2)], {remark: 'timed out'}),
    'incomplete',
  ],
])('refuses %s and changes nothing', async (_description, importer, content, message) => {
  await expect(api.importContent(importer, 'input', content)).rejects.toThrow(message);

  expect(await listIds()).toEqual(['osm-node-1']);
});

describe('a pharmacy file that lacks a state', () => {
  const berlinNodes = Array.from({length: 50}, (_, index) => buildOsmNode(index + 1));
  const munichNodes = [101, 102, 103].map(id => buildOsmNode(id, MUNICH));
  const countInMunich = async () =>
    (await api.listPharmacies(MUNICH)).filter(pharmacy => pharmacy.town === 'München').length;

  beforeEach(() => api.importPharmacies([...berlinNodes, ...munichNodes]));

  it('exits with 1, says what it would delete and changes nothing', async () => {
    expect(await runImportCommand(buildOverpassFile(berlinNodes))).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(
        'pharmacies in BY: 3 of 3, such as osm-node-101 Stadt-Apotheke',
      ),
    });
    expect(await countInMunich()).toBe(3);
  });

  it('is applied with --allow-deletions', async () => {
    const {exitCode} = await runImportCommand(buildOverpassFile(berlinNodes), [
      '--allow-deletions',
    ]);

    expect(exitCode).toBe(0);
    expect(await countInMunich()).toBe(0);
  });
});

it('refuses a file past the size limit', async () => {
  const filePath = await api.writeInputFile('large.json', '');
  await truncate(filePath, 257 * 2 ** 20);

  await expect(api.importFile(overpassImporter, filePath)).rejects.toThrow('must be at most');
});

it('refuses a database with demo data', async () => {
  await runWithClient(api.databaseUrl, client =>
    saveSource(client, {
      kind: 'news',
      name: 'Demo',
      licence: null,
      date: '2027-01-11',
      isDemo: true,
    }),
  );

  await expect(api.importPharmacies([buildOsmNode(2)])).rejects.toThrow('demo data');
});

it('asks for the localities when there are none', async () => {
  await runWithClient(api.databaseUrl, client => client.query('DELETE FROM postal_areas'));

  await expect(api.importPharmacies([buildOsmNode(2)])).rejects.toThrow('has no localities');
});

it('changes nothing when the process is killed after writing its rows', async () => {
  await runWithClient(api.databaseUrl, async client => {
    // The lock stops the import at its last statement, which records the source.
    await client.query('BEGIN; LOCK data_sources IN SHARE MODE');
    const command = await startImportCommand(NEW_PHARMACY_FILE);
    await waitForBlockedQuery(client);
    command.kill('SIGKILL');
    await once(command, 'exit');
  });
  // The next import starts only after the killed one's transaction has ended.
  await api.importLocalities();

  expect(await listIds()).toEqual(['osm-node-1']);
});

it('applies two simultaneous imports one after the other', async () => {
  await Promise.all([
    api.importContent(overpassImporter, 'first.json', NEW_PHARMACY_FILE),
    api.importPharmacies([buildOsmNode(3), buildOsmNode(4)]),
  ]);

  expect(await listIds()).toBeOneOf([
    ['osm-node-2', 'osm-node-3'],
    ['osm-node-3', 'osm-node-4'],
  ]);
});
