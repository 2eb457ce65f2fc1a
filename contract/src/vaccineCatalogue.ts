import catalogueFile from '../data/vaccines.json';
import {
  type Recommendation,
  recommendationListSchema,
  type Vaccine,
  vaccineListSchema,
} from './vaccines';

export type VaccineCatalogue = {vaccines: Vaccine[]; recommendations: Recommendation[]};

/** The file that the server imports, in the shape of the API. The app does not use `infoHtml`. */
export const BUNDLED_CATALOGUE: VaccineCatalogue = {
  vaccines: vaccineListSchema.parse(
    catalogueFile.vaccines.map(vaccine => ({...vaccine, infoHtml: ''})),
  ),
  recommendations: recommendationListSchema.parse(
    catalogueFile.diseases.map(disease => ({...disease, source: catalogueFile.source})),
  ),
};
