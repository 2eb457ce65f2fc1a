import type {LocalisedText, Recommendation, Vaccine} from '@apobell/contract/vaccines';
import type {Pool} from 'pg';

import {queryRows} from '../database/servingPool';

type VaccineRow = Omit<Vaccine, 'description'> & {description: LocalisedText | null};

/** Lists all vaccines, or those with `barcode`, which is a result of `normaliseProductCode`. */
export const listVaccines = async (
  pool: Pool,
  language: keyof LocalisedText,
  barcode?: string,
): Promise<Vaccine[]> => {
  const rows = await queryRows<VaccineRow>(pool, {
    text: `SELECT code, name, barcodes, disease_codes AS "diseaseCodes", description,
             is_for_children AS "isForChildren", info_html ->> $1 AS "infoHtml"
           FROM vaccines WHERE $2::text IS NULL OR $2 = ANY (barcodes) ORDER BY lower(name)`,
    values: [language, barcode ?? null],
  });
  return rows.map(row => ({...row, description: row.description ?? undefined}));
};

export const listRecommendations = (pool: Pool): Promise<Recommendation[]> =>
  queryRows<Recommendation>(pool, {
    text: `SELECT disease_code AS code, information, recommendation, calendar, source
           FROM vaccination_recommendations ORDER BY disease_code`,
  });
