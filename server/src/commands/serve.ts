import {destination, pino} from 'pino';

import {parseConfiguration} from '../configuration';
import {SHUTDOWN_TIMEOUT_MS, startServer} from '../server';
import {runCommand} from './runCommand';

/** Writing each line on its own took a fifth of the processor time of a product search. */
const LOG_BUFFERING = {minLength: 4096, periodicFlush: 1000};

/** An unresponsive database never closes its connections, which would keep the process alive. */
const EXIT_TIMEOUT_MS = SHUTDOWN_TIMEOUT_MS + 1000;

runCommand(async () => {
  const logger = pino(destination({sync: false, ...LOG_BUFFERING}));
  const {url, stopServer} = await startServer(parseConfiguration(process.env), logger);
  logger.info({url}, 'Listening');
  logger.flush();
  await new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  setTimeout(() => process.exit(), EXIT_TIMEOUT_MS).unref();
  await stopServer();
});
