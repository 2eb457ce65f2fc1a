import type {Client} from 'pg';

import type {Importer} from '../imports/importer';
import {
  type CatalogueVaccine,
  listValidVaccines,
  readVaccineCatalogue,
  type VaccineCatalogue,
} from './vaccineCatalogue';
import {renderInfoHtml} from './vaccineInfoHtml';

const replaceRecommendations = async (
  client: Client,
  {diseases, source}: VaccineCatalogue,
): Promise<void> => {
  await client.query('DELETE FROM vaccination_recommendations');
  await client.query(
    `INSERT INTO vaccination_recommendations (disease_code, information, recommendation, calendar, source)
     SELECT *, $2::jsonb FROM json_to_recordset($1)
       AS disease (code text, information jsonb, recommendation jsonb, calendar jsonb)`,
    [JSON.stringify(diseases), JSON.stringify(source)],
  );
};

const replaceVaccines = async (
  client: Client,
  catalogue: VaccineCatalogue,
  vaccines: CatalogueVaccine[],
): Promise<void> => {
  // A vaccine whose row was skipped keeps its stored version.
  const skippedCodes = catalogue.vaccines
    .map(row => String(row.code).trim())
    .filter(code => !vaccines.some(vaccine => vaccine.code === code));
  const rows = vaccines.map(vaccine => ({
    ...vaccine,
    infoHtml: {
      de: renderInfoHtml(vaccine, catalogue, 'de'),
      en: renderInfoHtml(vaccine, catalogue, 'en'),
    },
  }));
  await client.query('DELETE FROM vaccines WHERE code <> ALL ($1)', [skippedCodes]);
  await client.query(
    `INSERT INTO vaccines (code, name, barcodes, disease_codes, description, is_for_children, info_html)
     SELECT * FROM json_to_recordset($1) AS vaccine (code text, name text, barcodes text[],
       "diseaseCodes" text[], description jsonb, "isForChildren" boolean, "infoHtml" jsonb)`,
    [JSON.stringify(rows)],
  );
};

export const vaccineImporter: Importer = {
  kind: 'vaccines',
  description: 'replace the vaccine catalogue with a JSON file such as contract/data/vaccines.json',
  deletableRecordsSql: `SELECT 'vaccines' AS scope, code AS label FROM vaccines
    UNION ALL SELECT 'vaccine barcodes', unnest(barcodes) FROM vaccines
    UNION ALL SELECT 'vaccination recommendations', disease_code FROM vaccination_recommendations
    UNION ALL SELECT 'vaccination calendars', disease_code FROM vaccination_recommendations
      WHERE calendar <> '[]'`,
  importFile: async ({client, filePath, reportSkippedRow}) => {
    const catalogue = await readVaccineCatalogue(filePath);
    const vaccines = listValidVaccines(catalogue, reportSkippedRow);
    await replaceRecommendations(client, catalogue);
    await replaceVaccines(client, catalogue, vaccines);
    // The replaced catalogue's publisher is no longer credited.
    await client.query("DELETE FROM data_sources WHERE kind = 'vaccines'");
    return {
      importedRowCount: vaccines.length,
      source: {name: catalogue.publisher, licence: catalogue.licence, date: catalogue.source.date},
    };
  },
};
