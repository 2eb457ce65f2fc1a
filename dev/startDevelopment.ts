import {type ChildProcess, fork, spawn} from 'node:child_process';

import {pino} from 'pino';

import {runCommand} from '../server/src/commands/runCommand';
import {parseConfiguration} from '../server/src/configuration';
import {startServer} from '../server/src/server';
import {seedDemoData} from './demoData/seedDemoData';
import {getDevelopmentDatabaseUrl, prepareDatabase} from './developmentDatabase';

const {METRO_PORT = '8081'} = process.env;

const startMetro = (): ChildProcess =>
  spawn(
    process.execPath,
    [require.resolve('react-native/cli.js'), 'start', '--port', METRO_PORT, '--no-interactive'],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );

// Vite's transforms block their event loop for seconds, which would time out the API's queries.
const startPreview = (apiUrl: string): ChildProcess =>
  fork(require.resolve('./startPreview'), [apiUrl]);

runCommand(async () => {
  const configuration = parseConfiguration({
    ...process.env,
    DATABASE_URL: getDevelopmentDatabaseUrl(),
  });
  await prepareDatabase(configuration.databaseUrl);
  console.log('Preparing the data…');
  const content = await seedDemoData(configuration.databaseUrl, new Date());

  const api = await startServer(configuration, pino({level: 'warn'}));
  const childProcesses = [startMetro(), startPreview(api.url)];
  // On SIGTERM, Vite would first finish bundling its dependencies.
  process.once('exit', () => childProcesses.forEach(childProcess => childProcess.kill('SIGINT')));
  console.log(`API      ${api.url} (${content} data)`);
  console.log(`Metro    http://localhost:${METRO_PORT}`);

  await new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  process.exit();
});
