import {CSV_VARIANTS} from '../../support/csvVariants';
import {previewImport} from '../../support/diaryImports';
import {createTestServices} from '../../support/testServices';

describe.each([
  ['bloodPressure', {Systolic: '120', Diastolic: '80'}, {systolic: 120, diastolic: 80}],
  ['bloodSugar', {'Glucose (mmol/L)': '5.5', Meal: 'Fasting'}, {glucoseMgPerDl: 99}],
  ['weight', {'Weight (kg)': '72.4'}, {weightKg: 72.4}],
  ['temperature', {'Temperature (°C)': '38.5'}, {temperatureCelsius: 38.5}],
])('the %s import', (type, cellsByHeader, expectedValues) => {
  const rows = [
    ['Date', 'Time', ...Object.keys(cellsByHeader)],
    ['2027-01-05', '07:30', ...Object.values(cellsByHeader)],
  ];

  it.each(Object.entries(CSV_VARIANTS))('reads a file with %s', async (_variant, formatRows) => {
    const preview = await previewImport(await createTestServices(), type, formatRows(rows));

    expect(preview).toMatchObject({
      accepted: [{entry: {recordedAt: '2027-01-05T07:30', ...expectedValues}}],
      refused: [],
    });
  });
});
