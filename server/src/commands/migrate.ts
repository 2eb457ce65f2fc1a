import {parseConfiguration} from '../configuration';
import {applyMigrations} from '../database/migrations';
import {runWriteTransaction} from '../database/writeTransaction';
import {saveProductLabels} from '../products/labels/labelWriter';
import {runCommand} from './runCommand';

runCommand(async () => {
  const {databaseUrl} = parseConfiguration(process.env);
  const names = await applyMigrations(databaseUrl);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The schema is up to date');
  // A release can change the labelling rules without changing the schema.
  await runWriteTransaction(databaseUrl, client =>
    saveProductLabels({client, reportProgress: console.log}),
  );
});
