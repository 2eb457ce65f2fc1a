import {existsSync, mkdtempSync, renameSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {openNativeConnection} from '../../../scripts/launcher/nativeSqlite';
import {createDatabase} from '../../../src/shared/database/database';
import {executeMigration} from '../../../src/shared/database/schema';

const MIGRATION = ['CREATE TABLE notes (id TEXT)'];

/** Like iOS on a full disk: files open in WAL mode, and closing runs no checkpoint. */
const createWalDriver = directory => ({
  openConnection: async name => {
    const connection = openNativeConnection(join(directory, name));
    await connection.executeSql('PRAGMA journal_mode = WAL', []);
    return {...connection, closeConnection: async () => {}};
  },
  hasFile: async name => existsSync(join(directory, name)),
  deleteFile: async name => rmSync(join(directory, name), {force: true}),
  renameFile: async (name, newName) => renameSync(join(directory, name), join(directory, newName)),
});

it('has the rows of a replacement whose connection closed without a WAL checkpoint', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'apobell-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  const database = createDatabase(createWalDriver(directory), 'personal', [MIGRATION]);

  await database.replaceFile(transaction =>
    executeMigration(transaction, [...MIGRATION, "INSERT INTO notes VALUES ('first')"]),
  );

  expect(await database.selectRows('SELECT id FROM notes')).toEqual([{id: 'first'}]);
});
