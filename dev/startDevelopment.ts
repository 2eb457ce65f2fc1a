import {spawn} from 'node:child_process';

import {pino} from 'pino';
import {createServer} from 'vite';

import {runCommand} from '../server/src/commands/runCommand';
import {parseConfiguration} from '../server/src/configuration';
import {startServer} from '../server/src/server';
import {seedDemoData} from './demoData/seedDemoData';
import {getDevelopmentDatabaseUrl, prepareDatabase} from './developmentDatabase';
import {createPreviewConfig} from './previewConfig';

const {PREVIEW_PORT = '5173', METRO_PORT = '8081'} = process.env;

const startMetro = (): void => {
  const metro = spawn(
    process.execPath,
    [require.resolve('react-native/cli.js'), 'start', '--port', METRO_PORT, '--no-interactive'],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  process.once('exit', () => metro.kill());
};

runCommand(async () => {
  const configuration = parseConfiguration({
    ...process.env,
    DATABASE_URL: getDevelopmentDatabaseUrl(),
  });
  await prepareDatabase(configuration.databaseUrl);
  console.log('Preparing the data…');
  const content = await seedDemoData(configuration.databaseUrl, new Date());

  const api = await startServer(configuration, pino({level: 'warn'}));
  const preview = await createServer(createPreviewConfig(api.url, Number(PREVIEW_PORT)));
  await preview.listen();
  startMetro();

  console.log(`Preview  ${preview.resolvedUrls?.local[0]}`);
  console.log(`API      ${api.url} (${content} data)`);
  console.log(`Metro    http://localhost:${METRO_PORT}`);
});
