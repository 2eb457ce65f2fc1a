import {createDevice} from '../../../dev/standIns/device';
import {createResponseCache} from '../../../src/features/core/api/responseCache';
import {expectAtomicAction, injectSqlFaults} from '../../support/sqlFaults';
import {createTestStandIns} from '../../support/testServices';

const RETENTION = {collection: 'letters', maxEntryCount: 1, retainedKeys: []};

const buildResponse = body => ({body, fetchedAt: '2027-01-11T09:00:00.000Z'});

it.each([
  ['replacing', '/a'],
  ['evicting', '/b'],
])('keeps a cached response when a write fails while %s it', async (_action, cacheKey) => {
  const {sqliteDriver} = await createTestStandIns();
  const sqlFaults = injectSqlFaults(sqliteDriver, 'cache');
  const connection = await sqliteDriver.openConnection('cache');
  const cache = createResponseCache({...sqliteDriver, openConnection: async () => connection});
  const database = {selectRows: async sql => (await connection.executeSql(sql, [])).rows};
  await cache.writeResponse('/a', buildResponse('old'), RETENTION);

  await expectAtomicAction({services: {database}, sqlFaults}, () =>
    cache.writeResponse(cacheKey, buildResponse('new'), RETENTION),
  );
});

describe.each([
  ['truncated', file => file.slice(0, 6000)],
  ['partly zeroed', file => file.slice().fill(0, 8192, 12288)],
])('with a %s file', (_damage, damageFile) => {
  const PATH = '/databases/cache.db';

  const restartWithDamage = async () => {
    const device = createDevice();
    const {sqliteDriver} = await createTestStandIns(device);
    await createResponseCache(sqliteDriver).writeResponse(
      '/sertralin',
      buildResponse('old'),
      RETENTION,
    );
    device.updateState({files: {[PATH]: damageFile(device.getState().files[PATH])}});
    return {device, cache: createResponseCache(sqliteDriver)};
  };

  it('caches the next response', async () => {
    const {cache} = await restartWithDamage();

    await cache.writeResponse('/b', buildResponse('new'), RETENTION);

    expect(await cache.readResponse('/b')).toEqual(buildResponse('new'));
  });

  it('deletes the file with all responses', async () => {
    const {device, cache} = await restartWithDamage();

    await cache.deleteAllResponses();

    expect(device.getState().files).toEqual({});
  });
});
