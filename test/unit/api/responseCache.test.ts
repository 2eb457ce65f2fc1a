import {createResponseCache} from '../../../src/features/api/responseCache';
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
  const cache = createResponseCache({openConnection: async () => connection});
  const database = {selectRows: async sql => (await connection.executeSql(sql, [])).rows};
  await cache.writeResponse('/a', buildResponse('old'), RETENTION);

  await expectAtomicAction({services: {database}, sqlFaults}, () =>
    cache.writeResponse(cacheKey, buildResponse('new'), RETENTION),
  );
});
