import {saveVaccination} from '../../src/features/vaccinations/vaccinationRepository';
import type {Transaction} from '../../src/shared/database/database';
import {addDays, type LocalDate} from '../../src/shared/datetime/localDate';
import {createRecordId} from '../../src/shared/identifiers/recordId';
import {CHILD, PARENT} from './sampleProfiles';

const VACCINATIONS = [
  {
    profileId: PARENT.id,
    vaccineCode: 'boostrix-polio',
    vaccineName: 'Boostrix Polio',
    diseaseCodes: ['tetanus', 'diphtheria', 'pertussis', 'polio'],
    ageDays: 900,
  },
  {
    profileId: PARENT.id,
    vaccineCode: 'encepur-erwachsene',
    vaccineName: 'Encepur Erwachsene',
    diseaseCodes: ['tickBorneEncephalitis'],
    ageDays: 20,
    dueInDays: 25,
  },
  {
    profileId: CHILD.id,
    vaccineCode: 'priorix',
    vaccineName: 'Priorix',
    diseaseCodes: ['measles', 'mumps', 'rubella'],
    ageDays: 1800,
  },
];

export const addSampleVaccinations = async (
  transaction: Transaction,
  today: LocalDate,
): Promise<void> => {
  for (const {ageDays, dueInDays, ...vaccine} of VACCINATIONS) {
    const id = createRecordId();
    const {profileId, diseaseCodes, vaccineName} = vaccine;
    await saveVaccination(transaction, {
      vaccination: {
        ...vaccine,
        id,
        date: addDays(today, -ageDays),
        doseNumber: null,
        batch: null,
        vaccinationLocation: 'Hausarztpraxis',
        notes: null,
      },
      reminder: dueInDays
        ? {
            id,
            vaccinationId: id,
            profileId,
            diseaseCodes,
            title: vaccineName,
            dueDate: addDays(today, dueInDays),
            isCompleted: false,
          }
        : null,
    });
  }
};
