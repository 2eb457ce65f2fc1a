import {buildDailyPhase, storeMedication} from './medicationBuilders';

/** `amounts` start on Monday. */
export const buildWeekdayPhase = (time, amounts) => ({
  kind: 'weekdays',
  dayCount: null,
  intakeTimes: amounts.map((amount, index) => ({weekday: index + 1, time, amount})),
});

/** Twelve medicines with long names and every kind of row, as of 11 January 2027. */
export const LONG_MEDICATION_LIST = [
  {
    name: 'Candesartan/HCT-ratiopharm comp. 16 mg/12,5 mg',
    substances: ['Candesartan', 'Hydrochlorothiazid'],
    reason: 'Bluthochdruck',
  },
  {
    name: 'Metoprololsuccinat - 1 A Pharma 47,5 mg Retardtabletten',
    substances: ['Metoprolol'],
    phases: [buildDailyPhase({'08:00': 1, '20:00': 0.5})],
    intakeAdvice: 'Unzerkaut mit Wasser',
    reason: 'Herzschwäche',
  },
  {
    name: 'L-Thyroxin Henning 75 µg',
    substances: ['Levothyroxin'],
    times: ['06:30'],
    intakeAdvice: '30 Minuten vor dem Frühstück',
    reason: 'Schilddrüse',
  },
  {
    name: 'Atorvastatin AbZ 20 mg',
    substances: ['Atorvastatin'],
    times: ['22:00'],
    reason: 'Cholesterin',
  },
  {
    name: 'Lantus SoloStar 100 E/ml',
    substances: ['Insulin glargin'],
    formCategory: 'injection',
    doseUnit: 'iu',
    phases: [buildDailyPhase({'22:00': 14})],
    reason: 'Diabetes',
  },
  {
    name: 'Symbicort Turbohaler 160/4,5 µg',
    substances: ['Budesonid', 'Formoterol'],
    formCategory: 'inhaler',
    doseUnit: 'puff',
    phases: [buildDailyPhase({'08:00': 2, '18:00': 2})],
    intakeAdvice: 'Danach den Mund ausspülen',
    reason: 'Asthma',
  },
  {
    name: 'Prednisolon acis 20 mg',
    substances: ['Prednisolon'],
    startDate: '2027-01-10',
    phases: [2, 1.5, 1, 0.5].map(amount => buildDailyPhase({'08:00': amount}, 4)),
    intakeAdvice: 'Zum Frühstück',
    reason: 'Rheumaschub',
  },
  {
    name: 'MTX HEXAL 10 mg',
    substances: ['Methotrexat'],
    frequency: {kind: 'weekdays', weekdays: [5]},
    times: ['18:00'],
    reason: 'Rheuma',
  },
  {
    name: 'Marcumar 3 mg',
    substances: ['Phenprocoumon'],
    phases: [buildWeekdayPhase('18:00', [1, 0.5, 1, 0.5, 1, 0.5, 0.5])],
    reason: 'Vorhofflimmern',
  },
  {
    name: 'Fentanyl-ratiopharm Matrixpflaster 25 µg/h',
    substances: ['Fentanyl'],
    doseUnit: 'patch',
    frequency: {kind: 'interval', intervalDays: 3},
    intakeAdvice: 'Altes Pflaster entfernen',
    reason: 'Schmerzen',
  },
  {
    name: 'Novaminsulfon Lichtenstein 500 mg/ml',
    substances: ['Metamizol'],
    doseUnit: 'drop',
    doseAmount: 20,
    frequency: {kind: 'asNeeded', minIntervalHours: 6, maxAmountPer24Hours: 80},
    reason: 'Schmerzen',
  },
  {
    name: 'Nitrolingual akut 0,4 mg',
    substances: ['Glyceroltrinitrat'],
    formCategory: 'mouth',
    doseUnit: 'spray',
    doseAmount: 2,
    frequency: {kind: 'asNeeded'},
    intakeAdvice: 'Unter die Zunge',
    reason: 'Brustenge',
  },
];

export const storeMedicationList = async (services, medications) => {
  for (const [index, medication] of medications.entries()) {
    await storeMedication(services, {id: `medication-${index}`, ...medication});
  }
};
