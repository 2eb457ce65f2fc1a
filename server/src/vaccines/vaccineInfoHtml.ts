import type {LocalisedText} from '@apobell/contract/vaccines';
import {html} from 'hono/html';

import type {CatalogueVaccine, VaccineCatalogue} from './vaccineCatalogue';

export const renderInfoHtml = (
  vaccine: CatalogueVaccine,
  {diseases, source}: VaccineCatalogue,
  language: keyof LocalisedText,
): string =>
  [
    vaccine.description?.[language],
    ...diseases
      .filter(({code}) => vaccine.diseaseCodes.includes(code))
      .flatMap(disease => [disease.information[language], disease.recommendation[language]]),
    `${source.name[language]} (${source.date})`,
  ]
    .filter(Boolean)
    .map(paragraph => html`<p>${paragraph}</p>`)
    .join('');
