import {parseDateCell} from '@apobell/contract/csv/dateCell';
import {Command, InvalidArgumentError} from 'commander';

import {parseConfiguration} from '../configuration';
import {applyMigrations} from '../database/migrations';
import type {SourceOptions} from '../imports/importer';
import {runImport} from '../imports/runImport';
import {newsImporters} from '../news/newsImporters';
import {pharmacyImporters} from '../pharmacies/pharmacyImporters';
import {productImporters} from '../products/productImporters';
import {vaccineImporters} from '../vaccines/vaccineImporters';
import {runCommand} from './runCommand';

const parseDateOption = (text: string): string => {
  const date = parseDateCell(text);
  if (!date) {
    throw new InvalidArgumentError('Expected YYYY-MM-DD or DD.MM.YYYY.');
  }
  return date;
};

const program = new Command('npm run import --').description(
  'Loads reference data into the database at DATABASE_URL.',
);

for (const importer of [
  ...pharmacyImporters,
  ...productImporters,
  ...vaccineImporters,
  ...newsImporters,
]) {
  program
    .command(`${importer.kind} <file>`)
    .description(importer.description)
    .option('--source <name>', 'publisher that the app credits')
    .option('--licence <name>', 'licence of the data')
    .option('--date <date>', 'date of the data', parseDateOption)
    .action(async (filePath: string, options: SourceOptions) => {
      const {databaseUrl} = parseConfiguration(process.env);
      await applyMigrations(databaseUrl);
      await runImport({databaseUrl, importer, filePath, options, writeLine: console.log});
    });
}

runCommand(() => program.parseAsync());
