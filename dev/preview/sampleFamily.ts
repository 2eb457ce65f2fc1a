import type {Services} from '../../src/features/core/services/services';
import {writeSetting} from '../../src/features/core/settings/settingsRepository';
import {createBlankMedication} from '../../src/features/medications/blankMedication';
import {logAsNeededDose} from '../../src/features/medications/intakes/asNeededIntakes';
import {listDueDoses} from '../../src/features/medications/intakes/dueDoses';
import {setDoseStates} from '../../src/features/medications/intakes/intakeLogging';
import type {DoseUnit, MedicationInput} from '../../src/features/medications/medication';
import {saveMedication} from '../../src/features/medications/medicationActions';
import type {Phase} from '../../src/features/medications/regimen/phase';
import {createRegimen} from '../../src/features/medications/regimen/regimen';
import {ACTIVE_PROFILE_SETTING} from '../../src/features/profiles/activeProfileSetting';
import {saveProfile} from '../../src/features/profiles/profileRepository';
import {saveVaccination} from '../../src/features/vaccinations/vaccinationRepository';
import type {Transaction} from '../../src/shared/database/database';
import {addDays, HOUR_MS, type LocalDate} from '../../src/shared/datetime/localDate';
import {getCurrentLocalDateTime, readZonedTime} from '../../src/shared/datetime/zonedTime';
import type {Clock} from '../../src/shared/dependencies/deviceServices';
import {createRecordId} from '../../src/shared/identifiers/recordId';
import {addSampleDiaries} from './sampleDiaries';

const PARENT = {
  id: 'sample-parent',
  name: 'Miriam',
  birthDate: '1983-04-12',
  color: 'magenta',
} as const;
const CHILD = {id: 'sample-child', name: 'Jonas', birthDate: '2020-09-03', color: 'green'} as const;
const GRANDPARENT = {
  id: 'sample-grandparent',
  name: 'Opa Karl',
  birthDate: '1949-02-27',
  color: 'orange',
} as const;

type SampleMedication = Partial<MedicationInput> & {
  name: string;
  phases: Phase[];
  doseUnit?: DoseUnit;
};

const buildDailyPhase = (
  amountsByTime: Record<string, number>,
  dayCount: number | null = null,
): Phase => ({
  kind: 'daily',
  dayCount,
  intakeTimes: Object.entries(amountsByTime).map(([time, amount]) => ({time, amount})),
});

const MEDICATIONS: SampleMedication[] = [
  {
    name: 'Ramipril 5 mg',
    phases: [buildDailyPhase({'08:00': 1, '20:00': 0.5})],
    substances: ['Ramipril'],
    reason: 'Blutdruck',
    intakeAdvice: 'Mit einem Glas Wasser',
    stockCount: 30,
    refillThreshold: 10,
    refillReminder: true,
  },
  {
    name: 'Vitamin D3',
    phases: [buildDailyPhase({'08:00': 1000})],
    doseUnit: 'iu',
    intakeAdvice: 'Zum Frühstück',
  },
  {
    name: 'Paracetamol 500 mg',
    id: 'sample-as-needed',
    phases: [
      {kind: 'asNeeded', dayCount: null, amount: 1, minIntervalHours: 6, maxAmountPer24Hours: 4},
    ],
    stockCount: 12,
  },
  {
    name: 'Cetirizin Saft',
    profileId: CHILD.id,
    phases: [buildDailyPhase({'19:00': 5})],
    doseUnit: 'ml',
  },
  {
    name: 'Metformin 850 mg',
    profileId: GRANDPARENT.id,
    phases: [buildDailyPhase({'08:00': 1, '18:00': 1})],
    intakeAdvice: 'Zum Essen',
  },
  {
    name: 'Alendronsäure 70 mg',
    profileId: GRANDPARENT.id,
    phases: [
      {kind: 'weekdays', dayCount: null, intakeTimes: [{weekday: 1, time: '07:00', amount: 1}]},
    ],
  },
  {
    name: 'Prednisolon',
    profileId: GRANDPARENT.id,
    formCategory: 'tablet',
    phases: [40, 20, 10, 5].map(amount => buildDailyPhase({'08:00': amount}, 6)),
    doseUnit: 'mg',
  },
];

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

const addMedications = async (
  transaction: Transaction,
  today: LocalDate,
  clock: Clock,
): Promise<void> => {
  const startDate = addDays(today, -14);
  for (const {phases, doseUnit = 'tablet', id = createRecordId(), ...overrides} of MEDICATIONS) {
    const medication: MedicationInput = {
      ...createBlankMedication(PARENT.id, startDate),
      id,
      regimen: createRegimen(doseUnit, startDate, phases),
      ...overrides,
    };
    await saveMedication(transaction, medication, clock);
    const pastDoses = await listDueDoses(
      transaction,
      {
        medicationId: id,
        startDate,
        endDate: addDays(today, -1),
      },
      readZonedTime(clock),
    );
    await setDoseStates(
      transaction,
      pastDoses.filter((_, index) => index % 9 !== 8),
      'taken',
      clock,
    );
  }
  const takenAt = new Date(clock.getCurrentTime().getTime() - 4 * HOUR_MS);
  await logAsNeededDose(transaction, {medicationId: 'sample-as-needed', takenAt}, clock);
};

const addVaccinations = async (transaction: Transaction, today: LocalDate): Promise<void> => {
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

/** Adds three fictional profiles with records up to yesterday. Loading again resets them. */
export const loadSampleFamily = ({clock, database}: Services): Promise<void> =>
  database.runTransaction(async transaction => {
    const today = getCurrentLocalDateTime(clock).date;
    for (const profile of [PARENT, CHILD, GRANDPARENT]) {
      await transaction.executeStatement('DELETE FROM profiles WHERE id = ?', [profile.id]);
      await saveProfile(transaction, {...profile, createdAt: clock.getCurrentTime().toISOString()});
    }
    await writeSetting(transaction, ACTIVE_PROFILE_SETTING, PARENT.id);
    await addMedications(transaction, today, clock);
    await addVaccinations(transaction, today);
    await addSampleDiaries(transaction, {parentId: PARENT.id, childId: CHILD.id}, today);
  });
