import {DISEASE_CODES, type DiseaseCode} from '@apobell/contract/vaccines';
import type {TFunction} from 'i18next';

import type {Vaccination, VaccineChoice} from './vaccination';

export type DiseaseGroup = {code: DiseaseCode | 'other'; vaccinations: Vaccination[]};

/** Returns the codes that this version of the app can name, in display order. */
export const filterKnownDiseases = (codes: string[]): DiseaseCode[] =>
  DISEASE_CODES.filter(code => codes.includes(code));

export const formatDiseaseNames = (codes: string[], t: TFunction<'vaccinations'>): string =>
  filterKnownDiseases(codes)
    .map(code => t(`diseases.${code}`))
    .join(', ');

export const formatVaccineName = (
  {vaccineName, diseaseCodes}: VaccineChoice,
  t: TFunction<'vaccinations'>,
): string => vaccineName.trim() || formatDiseaseNames(diseaseCodes, t);

/** Lists a combination vaccine under each of its diseases, and a record with none under `other`. */
export const groupByDisease = (vaccinations: Vaccination[]): DiseaseGroup[] => {
  const groups: DiseaseGroup[] = [
    ...DISEASE_CODES.map(code => ({
      code,
      vaccinations: vaccinations.filter(({diseaseCodes}) => diseaseCodes.includes(code)),
    })),
    {
      code: 'other',
      vaccinations: vaccinations.filter(
        ({diseaseCodes}) => filterKnownDiseases(diseaseCodes).length === 0,
      ),
    },
  ];
  return groups.filter(group => group.vaccinations.length > 0);
};
