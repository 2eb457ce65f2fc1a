import {createBlankMedication} from '../../src/features/medications/blankMedication';
import {logAsNeededDose} from '../../src/features/medications/intakes/asNeededIntakes';
import {type DueDose, listDueDoses} from '../../src/features/medications/intakes/dueDoses';
import {setDoseStates} from '../../src/features/medications/intakes/intakeLogging';
import type {DoseUnit, MedicationInput} from '../../src/features/medications/medication';
import {saveMedication} from '../../src/features/medications/medicationActions';
import type {Phase} from '../../src/features/medications/regimen/phase';
import {createRegimen} from '../../src/features/medications/regimen/regimen';
import type {Transaction} from '../../src/shared/database/database';
import {
  addDays,
  countDaysBetween,
  HOUR_MS,
  type LocalDate,
} from '../../src/shared/datetime/localDate';
import {readZonedTime, toInstant} from '../../src/shared/datetime/zonedTime';
import type {Clock} from '../../src/shared/dependencies/deviceServices';
import {createRecordId} from '../../src/shared/identifiers/recordId';
import {CHILD, GRANDPARENT, PARENT} from './sampleProfiles';

/** One more than a multiple of the patch's interval, so that the patch was last due yesterday. */
const HISTORY_DAY_COUNT = 16;

const PATCH_ID = 'sample-patch';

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

const buildAsNeededPhase = (amount: number, maxAmountPer24Hours: number): Phase => ({
  kind: 'asNeeded',
  dayCount: null,
  amount,
  minIntervalHours: 6,
  maxAmountPer24Hours,
});

const PARENT_MEDICATIONS: SampleMedication[] = [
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
    formCategory: 'capsule',
    intakeAdvice: 'Zum Frühstück',
  },
  {
    name: 'Amoxicillin Farnaumed 1000 mg',
    // The demo catalogue reports a supply shortage for this product.
    productId: '90000268',
    phases: [buildDailyPhase({'08:00': 1, '20:00': 1}, 21)],
    substances: ['Amoxicillin'],
    stockCount: 40,
  },
  {
    name: 'Paracetamol 500 mg',
    id: 'sample-paracetamol',
    phases: [buildAsNeededPhase(1, 4)],
    substances: ['Paracetamol'],
    stockCount: 12,
  },
];

const CHILD_MEDICATIONS: SampleMedication[] = [
  {name: 'Cetirizin Saft', phases: [buildDailyPhase({'19:00': 5})], doseUnit: 'ml'},
  {
    name: 'Ibuprofen Fiebersaft 40 mg/ml',
    id: 'sample-ibuprofen',
    phases: [buildAsNeededPhase(5, 15)],
    doseUnit: 'ml',
    substances: ['Ibuprofen'],
  },
  {
    name: 'Paracetamol 250 mg Zäpfchen',
    id: 'sample-suppository',
    phases: [buildAsNeededPhase(1, 4)],
    doseUnit: 'suppository',
    substances: ['Paracetamol'],
  },
];

const GRANDPARENT_MEDICATIONS: SampleMedication[] = [
  {
    name: 'Metformin Lich 1000 mg Filmtabletten',
    phases: [buildDailyPhase({'08:00': 1, '18:00': 1})],
    substances: ['Metformin'],
    reason: 'Diabetes',
    intakeAdvice: 'Zum Essen',
    stockCount: 120,
  },
  {
    name: 'Metoprololsuccinat - 1 A Pharma 47,5 mg Retardtabletten',
    phases: [buildDailyPhase({'08:00': 1, '18:00': 0.5})],
    substances: ['Metoprolol'],
    reason: 'Herz',
    stockCount: 32,
    refillThreshold: 15,
    refillReminder: true,
  },
  {
    name: 'Candesartan/Hydrochlorothiazid Heumann 16 mg/12,5 mg',
    phases: [buildDailyPhase({'08:00': 1})],
    substances: ['Candesartan', 'Hydrochlorothiazid'],
    reason: 'Blutdruck',
    stockCount: 28,
  },
  {
    name: 'Pantoprazol-ratiopharm 20 mg magensaftresistente Tabletten',
    phases: [buildDailyPhase({'08:00': 1})],
    substances: ['Pantoprazol'],
    reason: 'Magenschutz',
    intakeAdvice: 'Vor dem Frühstück',
    stockCount: 60,
  },
  {
    name: 'Tamsulosinhydrochlorid AL 0,4 mg Retardkapseln',
    phases: [buildDailyPhase({'08:00': 1})],
    doseUnit: 'capsule',
    substances: ['Tamsulosin'],
    intakeAdvice: 'Nach dem Frühstück',
  },
  {
    name: 'Prednisolon acis',
    phases: [40, 20, 10, 5].map(amount => buildDailyPhase({'08:00': amount}, 6)),
    doseUnit: 'mg',
    formCategory: 'tablet',
    substances: ['Prednisolon'],
  },
  {
    name: 'Marcumar 3 mg',
    phases: [
      {
        kind: 'weekdays',
        dayCount: null,
        intakeTimes: [1, 0.5, 0.75, 0.5, 1, 0.5, 0.5].map((amount, index) => ({
          weekday: index + 1,
          time: '18:00',
          amount,
        })),
      },
    ],
    substances: ['Phenprocoumon'],
    reason: 'Vorhofflimmern',
    hasFollowUpReminders: true,
    stockCount: 56,
  },
  {
    name: 'Fentanyl HEXAL 25 µg/h Matrixpflaster',
    id: PATCH_ID,
    phases: [
      {
        kind: 'interval',
        dayCount: null,
        intervalDays: 3,
        intakeTimes: [{time: '09:00', amount: 1}],
      },
    ],
    doseUnit: 'patch',
    substances: ['Fentanyl'],
    reason: 'Schmerzen',
    intakeAdvice: 'Altes Pflaster entfernen',
    stockCount: 10,
  },
  {
    name: 'Alendronsäure 70 mg',
    phases: [
      {kind: 'weekdays', dayCount: null, intakeTimes: [{weekday: 1, time: '07:00', amount: 1}]},
    ],
    substances: ['Alendronsäure'],
    intakeAdvice: 'Nüchtern, danach 30 Minuten aufrecht bleiben',
  },
];

const MEDICATIONS = [
  ...PARENT_MEDICATIONS.map(medication => ({...medication, profileId: PARENT.id})),
  ...CHILD_MEDICATIONS.map(medication => ({...medication, profileId: CHILD.id})),
  ...GRANDPARENT_MEDICATIONS.map(medication => ({...medication, profileId: GRANDPARENT.id})),
];

const AS_NEEDED_DOSES = [
  {medicationId: 'sample-ibuprofen', ageHours: 15},
  {medicationId: 'sample-suppository', ageHours: 9.5},
  {medicationId: 'sample-paracetamol', ageHours: 4},
  {medicationId: 'sample-ibuprofen', ageHours: 2.25},
];

const getClockAt = (clock: Clock, time: Date): Clock => ({...clock, getCurrentTime: () => time});

/** Leaves open yesterday's patch change, one evening and one whole day. */
const isLeftUnmarked = ({medicationId, date, time}: DueDose, today: LocalDate): boolean => {
  const ageDays = countDaysBetween(date, today);
  return (
    (ageDays === 1 && medicationId === PATCH_ID) ||
    (ageDays === 2 && time >= '18:00') ||
    ageDays === 9
  );
};

export const addSampleMedications = async (
  transaction: Transaction,
  today: LocalDate,
  clock: Clock,
): Promise<void> => {
  const now = readZonedTime(clock);
  const startDate = addDays(today, -HISTORY_DAY_COUNT);
  const startClock = getClockAt(clock, toInstant({date: startDate, time: '00:00'}, now.timeZone));
  for (const {phases, doseUnit = 'tablet', id = createRecordId(), ...overrides} of MEDICATIONS) {
    const medication: MedicationInput = {
      ...createBlankMedication(overrides.profileId, startDate),
      id,
      regimen: createRegimen(doseUnit, startDate, phases),
      ...overrides,
    };
    await saveMedication(transaction, medication, startClock);
    const query = {medicationId: id, startDate, endDate: addDays(today, -1)};
    for (const dose of await listDueDoses(transaction, query, now)) {
      if (!isLeftUnmarked(dose, today)) {
        await setDoseStates(transaction, [dose], 'taken', getClockAt(clock, dose.dueAt));
      }
    }
  }
  for (const {medicationId, ageHours} of AS_NEEDED_DOSES) {
    const takenAt = new Date(now.currentTime.getTime() - ageHours * HOUR_MS);
    await logAsNeededDose(transaction, {medicationId, takenAt}, clock);
  }
};
