import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {pino} from 'pino';

import {createTemporaryDatabase} from '../../dev/developmentDatabase';
import {runImport} from '../../server/src/imports/runImport';
import {startServer} from '../../server/src/server';

/** Starts the server on a loopback port with a new, empty database. */
export const startTestApi = async (logger = pino({level: 'error'})) => {
  const {databaseUrl, dropDatabase} = await createTemporaryDatabase();
  const {url, refreshSearchIndex, stopServer} = await startServer(
    {databaseUrl, host: '127.0.0.1', port: 0},
    logger,
  );
  const inputDirectory = await mkdtemp(path.join(tmpdir(), 'apobell-'));

  const writeInputFile = async (name, content) => {
    await writeFile(path.join(inputDirectory, name), content);
    return path.join(inputDirectory, name);
  };
  const importFile = (importer, filePath, options) =>
    runImport({databaseUrl, importer, filePath, options});

  return {
    url,
    databaseUrl,
    refreshSearchIndex,
    writeInputFile,
    importFile,
    importContent: async (importer, name, content, options) =>
      importFile(importer, await writeInputFile(name, content), options),
    getJson: async requestPath => {
      const response = await fetch(url + requestPath);
      return {status: response.status, body: await response.json()};
    },
    stopApi: async () => {
      await stopServer();
      await dropDatabase();
      await rm(inputDirectory, {recursive: true});
    },
  };
};
