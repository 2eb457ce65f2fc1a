import path from 'node:path';

import type {Client} from 'pg';

import {saveSource} from '../../server/src/sources/sourceRepository';
import {readVaccineCatalogue} from '../../server/src/vaccines/vaccineCatalogue';
import {vaccineImporter} from '../../server/src/vaccines/vaccineImporter';

const CATALOGUE_PATH = path.join(__dirname, '../../contract/data/vaccines.json');

/** The demo database gets the real catalogue, so its source is not marked as demo data. */
export const seedVaccines = async (client: Client): Promise<void> => {
  const {publisher, licence = null, source} = await readVaccineCatalogue(CATALOGUE_PATH);
  await vaccineImporter.importFile({
    client,
    filePath: CATALOGUE_PATH,
    options: {},
    reportProgress: () => {},
    reportSkippedRow: (rowNumber, reason) => {
      throw new Error(`Row ${rowNumber} of ${CATALOGUE_PATH} is invalid: ${reason}`);
    },
  });
  await saveSource(client, {
    kind: vaccineImporter.kind,
    name: publisher,
    licence,
    date: source.date,
    isDemo: false,
  });
};
