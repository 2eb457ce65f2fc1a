import {parseDateCell} from '@apobell/contract/csv/dateCell';
import {Command, InvalidArgumentError} from 'commander';

import {parseConfiguration} from '../configuration';
import {applyMigrations} from '../database/migrations';
import {dutyImporter} from '../duties/dutyImporter';
import type {ImportOptions} from '../imports/importer';
import {runImport} from '../imports/runImport';
import {gazetteerImporter} from '../localities/gazetteerImporter';
import {localityImporter} from '../localities/localityImporter';
import {newsImporter} from '../news/newsImporter';
import {overpassImporter} from '../overpass/overpassImporter';
import {bfarmImporter} from '../products/bfarm/bfarmImporter';
import {productCsvImporter} from '../products/csv/productCsvImporter';
import {shortageImporter} from '../shortages/shortageImporter';
import {vaccineImporter} from '../vaccines/vaccineImporter';
import {runCommand} from './runCommand';

const IMPORTERS = [
  localityImporter,
  gazetteerImporter,
  overpassImporter,
  dutyImporter,
  bfarmImporter,
  productCsvImporter,
  shortageImporter,
  vaccineImporter,
  newsImporter,
];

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

for (const importer of IMPORTERS) {
  program
    .command(`${importer.kind} <file>`)
    .description(importer.description)
    .option('--source <name>', 'publisher that the app credits')
    .option('--licence <name>', 'licence of the data')
    .option('--date <date>', 'date of the data', parseDateOption)
    .option('--allow-deletions', 'apply a file that deletes far more records than it adds')
    .action(async (filePath: string, options: ImportOptions) => {
      const {databaseUrl} = parseConfiguration(process.env);
      await applyMigrations(databaseUrl);
      await runImport({databaseUrl, importer, filePath, options, writeLine: console.log});
    });
}

runCommand(() => program.parseAsync());
