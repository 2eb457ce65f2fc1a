import {Command} from 'commander';

import {parseConfiguration} from '../configuration';
import {applyMigrations} from '../database/migrations';
import {runWithClient} from '../database/writeTransaction';
import {listRosterStatuses, listSourceStatuses} from '../sources/sourceStatus';
import {removeSource} from './removeSource';
import {runCommand} from './runCommand';

const prepareDatabase = async (): Promise<string> => {
  const {databaseUrl} = parseConfiguration(process.env);
  await applyMigrations(databaseUrl);
  return databaseUrl;
};

const program = new Command('npm run sources --').description(
  'Manages the data sources of the database at DATABASE_URL.',
);

program
  .command('list')
  .description("Show each source's age and each chamber area's roster end")
  .action(async () =>
    runWithClient(await prepareDatabase(), async client => {
      console.table(await listSourceStatuses(client, new Date()));
      console.table(await listRosterStatuses(client, new Date()));
    }),
  );

program
  .command('remove <kind> <name>')
  .description("Remove a source's credit and, for a roster, its duties")
  .action(async (kind: string, name: string) => {
    console.log(await removeSource(await prepareDatabase(), kind, name));
  });

runCommand(() => program.parseAsync());
