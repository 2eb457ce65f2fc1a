import {listMedications} from '../../src/features/medications/medicationRepository';
import {setOrderDate} from '../../src/features/medications/stock/stock';
import {type Practice, setPractice} from '../../src/features/prescriptions/practiceRepository';
import type {Transaction} from '../../src/shared/database/database';
import {addDays, type LocalDate} from '../../src/shared/datetime/localDate';
import {readZonedTime} from '../../src/shared/datetime/zonedTime';
import type {Clock} from '../../src/shared/dependencies/deviceServices';
import {GRANDPARENT, PARENT} from './sampleProfiles';

// The numbers are in a range that is reserved for fiction.
const FAMILY_PRACTICE: Practice = {
  id: 'sample-family-practice',
  name: 'Hausarztpraxis Dr. Lindner',
  phone: '+493023125101',
  email: 'rezepte@praxis-lindner.example',
};

const CARDIOLOGY_PRACTICE: Practice = {
  id: 'sample-cardiology',
  name: 'Kardiologie am Stadtpark',
  phone: '+493023125202',
  email: null,
};

const PRACTICES_BY_SUBSTANCE: Record<string, Practice | undefined> = {
  Ramipril: FAMILY_PRACTICE,
  Amoxicillin: FAMILY_PRACTICE,
  Metformin: FAMILY_PRACTICE,
  Pantoprazol: FAMILY_PRACTICE,
  Fentanyl: FAMILY_PRACTICE,
  Metoprolol: CARDIOLOGY_PRACTICE,
  Candesartan: CARDIOLOGY_PRACTICE,
  Phenprocoumon: CARDIOLOGY_PRACTICE,
};

const ORDERED_SUBSTANCE = 'Metoprolol';

export const addSamplePractices = async (
  transaction: Transaction,
  today: LocalDate,
  clock: Clock,
): Promise<void> => {
  for (const {id: profileId} of [PARENT, GRANDPARENT]) {
    const medications = await listMedications(transaction, {profileId}, readZonedTime(clock));
    for (const {id, substances} of medications) {
      await setPractice(transaction, id, PRACTICES_BY_SUBSTANCE[substances[0]] ?? null);
      if (substances.includes(ORDERED_SUBSTANCE)) {
        await setOrderDate(transaction, id, addDays(today, -1));
      }
    }
  }
};
