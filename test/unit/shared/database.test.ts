import {readdirSync, readFileSync} from 'node:fs';

import {UNSUPPORTED_SQL} from '../../../dev/standIns/sqliteDriver';
import {createDatabase} from '../../../src/shared/database/database';
import {insertRow, saveRow} from '../../../src/shared/database/rowWriter';
import {createTestStandIns} from '../../support/testServices';

const PARENTS = [
  'CREATE TABLE parents (id TEXT PRIMARY KEY, name TEXT)',
  "INSERT INTO parents VALUES ('first', NULL)",
];
const CHILDREN = [
  'CREATE TABLE children (parent_id TEXT REFERENCES parents (id) ON DELETE CASCADE)',
];

let sqliteDriver;
beforeEach(async () => {
  ({sqliteDriver} = await createTestStandIns());
});

const openWith = async (...migrations) => {
  const database = createDatabase(sqliteDriver, 'personal', migrations);
  await database.selectRows('SELECT 1');
  return database;
};
const listParents = database => database.selectRows('SELECT id FROM parents');
const insertThenFail = database =>
  database.runTransaction(async transaction => {
    await insertRow(transaction, 'parents', {id: 'second'});
    await new Promise(resolve => setTimeout(resolve));
    throw new Error('Write failed');
  });

describe('migrations', () => {
  it('applies only the pending migrations to a stored database', async () => {
    await openWith(PARENTS);

    const database = await openWith(PARENTS, CHILDREN);

    expect(await database.selectRows('PRAGMA user_version')).toEqual([{user_version: 2}]);
  });

  it('keeps the stored rows when a migration fails', async () => {
    await expect(openWith(PARENTS, ['DELETE FROM parents', 'DROP TABLE missing'])).rejects.toThrow(
      'missing',
    );

    expect(await listParents(await openWith(PARENTS))).toEqual([{id: 'first'}]);
  });

  it('keeps child rows when a migration rebuilds their parent table', async () => {
    const released = [PARENTS, CHILDREN, ["INSERT INTO children VALUES ('first')"]];
    await openWith(...released);

    const database = await openWith(...released, [
      'CREATE TABLE new_parents (id TEXT PRIMARY KEY)',
      'INSERT INTO new_parents SELECT id FROM parents',
      'DROP TABLE parents',
      'ALTER TABLE new_parents RENAME TO parents',
    ]);

    expect(await database.selectRows('SELECT * FROM children')).toEqual([{parent_id: 'first'}]);
  });

  it('refuses a migration that leaves a child row without its parent', async () => {
    await expect(
      openWith(PARENTS, CHILDREN, ["INSERT INTO children VALUES ('unknown')"]),
    ).rejects.toThrow('A row of children references a missing row of parents');
  });

  it('refuses a database from a newer version', async () => {
    await openWith(PARENTS, CHILDREN);

    await expect(openWith(PARENTS)).rejects.toThrow('at most 1, received 2');
  });
});

describe('transactions', () => {
  it('rolls back the earlier statements when the callback throws', async () => {
    const database = await openWith(PARENTS);

    await expect(insertThenFail(database)).rejects.toThrow('Write failed');

    expect(await listParents(database)).toEqual([{id: 'first'}]);
  });

  it('hides uncommitted rows from a concurrent query', async () => {
    const database = await openWith(PARENTS);

    const [, query] = await Promise.allSettled([insertThenFail(database), listParents(database)]);

    expect(query.value).toEqual([{id: 'first'}]);
  });

  it('enforces foreign keys', async () => {
    const database = await openWith(PARENTS, CHILDREN);

    const insertion = database.runTransaction(transaction =>
      insertRow(transaction, 'children', {parent_id: 'unknown'}),
    );

    await expect(insertion).rejects.toThrow('FOREIGN KEY');
  });

  it('keeps child rows when their parent is saved again', async () => {
    const database = await openWith(PARENTS, CHILDREN, ["INSERT INTO children VALUES ('first')"]);

    await database.runTransaction(transaction =>
      saveRow(transaction, 'parents', {id: 'first', name: 'Renamed'}),
    );

    expect(await database.selectRows('SELECT * FROM children')).toHaveLength(1);
  });
});

it('finds no SQL in the app that SQLite 3.9 lacks', () => {
  const statements = readdirSync('src', {recursive: true})
    .filter(filePath => filePath.endsWith('.ts'))
    .flatMap(
      filePath =>
        readFileSync(`src/${filePath}`, 'utf8').match(
          /([`'"])(SELECT|INSERT|UPDATE|DELETE|CREATE|ALTER|WITH)\s.*?\1/gs,
        ) ?? [],
    );

  expect(statements).not.toEqual([]);
  expect(statements.filter(statement => UNSUPPORTED_SQL.test(statement))).toEqual([]);
});
