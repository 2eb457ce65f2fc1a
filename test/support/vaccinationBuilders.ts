import {BUNDLED_CATALOGUE} from '@apobell/contract/vaccineCatalogue';

import {saveVaccination} from '../../src/features/vaccinations/vaccinationRepository';

export const CATALOGUE_PATH = 'contract/data/vaccines.json';

export const {vaccines: VACCINES, recommendations: RECOMMENDATIONS} = BUNDLED_CATALOGUE;

/** The shipped catalogue as routes of the fake backend. */
export const VACCINE_ROUTES = {'/vaccines': VACCINES, '/vaccines/recommendations': RECOMMENDATIONS};

export const getVaccine = code => VACCINES.find(vaccine => vaccine.code === code);

/** Builds Anna's record of a catalogue vaccine. A null `vaccineCode` builds a typed one. */
export const buildVaccination = ({
  vaccineCode = 'boostrix',
  date = '2026-03-02',
  ...overrides
} = {}) => ({
  id: `${vaccineCode}-${date}`,
  profileId: 'anna',
  vaccineCode,
  vaccineName: getVaccine(vaccineCode)?.name ?? 'Smallpox',
  diseaseCodes: getVaccine(vaccineCode)?.diseaseCodes ?? [],
  date,
  doseNumber: null,
  batch: null,
  vaccinationLocation: null,
  notes: null,
  ...overrides,
});

/** Builds a record with, if `dueDate` is set, its reminder. */
export const buildVaccinationEntry = ({
  dueDate = null,
  dueDiseaseCodes = null,
  createdDate = undefined,
  isCompleted = false,
  ...overrides
} = {}) => {
  const vaccination = buildVaccination(overrides);
  const reminder = dueDate && {
    id: `reminder-${vaccination.id}`,
    profileId: vaccination.profileId,
    vaccinationId: vaccination.id,
    dueDate,
    title: vaccination.vaccineName,
    diseaseCodes: dueDiseaseCodes ?? vaccination.diseaseCodes,
    createdDate,
    isCompleted,
  };
  return {vaccination, reminder};
};

/** Stores one entry for each element of `entryOptions`: see `buildVaccinationEntry`. */
export const storeVaccinations = ({database}, entryOptions) =>
  database.runTransaction(async transaction => {
    for (const options of entryOptions) {
      await saveVaccination(transaction, buildVaccinationEntry(options));
    }
  });
