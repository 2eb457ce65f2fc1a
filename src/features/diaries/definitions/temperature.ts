import {formatDate} from '../../../shared/datetime/dateFormat';
import {splitWallClockTime} from '../../../shared/datetime/wallClockTime';
import {formatDiaryDose} from '../diaryDoses';
import {HOURLY_DAY_COUNT} from '../diaryPeriod';
import {formatMeasurement} from '../measurementRange';
import {appendUnit, type DiaryTextOptions, type ValueText} from '../valueText';
import type {MeasurementDefinition} from './diaryDefinition';
import {createNumberField, createPickerField} from './diaryField';
import {listSpellings} from './importFormat';

export const TEMPERATURE_SITES = ['ear', 'forehead', 'mouth', 'armpit', 'rectum'] as const;
export type TemperatureSite = (typeof TEMPERATURE_SITES)[number];

export type TemperatureValues = {temperatureCelsius: number; site: TemperatureSite | null};

const RANGE = {min: 30, max: 45, fractionDigits: 1, unit: '°C'} as const;

const formatValues = ([celsius]: number[], {t, language}: DiaryTextOptions): ValueText =>
  appendUnit(formatMeasurement(celsius, RANGE, language), RANGE.unit, t('spokenUnits.celsius'));

export const TEMPERATURE_DIARY: MeasurementDefinition<'temperature'> = {
  kind: 'measurement',
  fields: {
    temperatureCelsius: createNumberField({column: 'temperature_celsius'}, () => RANGE),
    site: createPickerField({
      column: 'site',
      choices: TEMPERATURE_SITES,
      formatChoice: (site, t) => t(`sites.${site}`),
    }),
  },
  formCards: [['temperatureCelsius', 'site']],
  csvColumns: ['temperatureCelsius', 'site', 'note'],
  importFormat: {
    headers: {
      temperatureCelsius: listSpellings(
        'Temperatur|Körpertemperatur|Fieber|temperature|body temperature',
        ['°C', '°F'],
      ),
    },
    units: [
      {name: '°C', pattern: /° ?C|^(C|°|Grad)$|celsius/i, isDefault: true},
      {name: '°F', pattern: /°F|^F$|fahrenheit/i, convertValue: degrees => (degrees - 32) / 1.8},
    ],
  },
  seriesNames: ['temperatureCelsius'],
  minAxisSpan: 3,
  showsDoses: true,
  chartRanges: {dayCounts: [HOURLY_DAY_COUNT, 7, 30, 90], defaultDayCount: HOURLY_DAY_COUNT},
  reminder: {defaultTime: '08:00', countsWholeDay: false},
  formatValues,
  describeEntry: ({temperatureCelsius, site}, options) => ({
    ...formatValues([temperatureCelsius], options),
    details: site === null ? [] : [options.t(`sites.${site}`)],
  }),
  describeTable: ({doses}, {t, translator, language}) => ({
    title: t('doses.title'),
    columns: [t('doses.medicine'), t('columns.date'), t('columns.time')],
    rows: [...doses].reverse().map(dose => {
      const {date, time} = splitWallClockTime(dose.takenAt);
      return [formatDiaryDose(dose, translator), formatDate(date, 'dayAndMonth', language), time];
    }),
  }),
};
