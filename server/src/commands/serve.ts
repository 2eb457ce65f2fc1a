import {pino} from 'pino';

import {parseConfiguration} from '../configuration';
import {startServer} from '../server';
import {runCommand} from './runCommand';

runCommand(async () => {
  const logger = pino();
  const {url, stopServer} = await startServer(parseConfiguration(process.env), logger);
  logger.info({url}, 'Listening');
  await new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  await stopServer();
});
