import {getMonthRange, getMonthStart} from '../../../shared/datetime/calendarMonth';
import {formatDate} from '../../../shared/datetime/dateFormat';
import {addDays} from '../../../shared/datetime/localDate';
import {createPainChart, type DayValue} from '../chart/chartSeries';
import {DEFAULT_CHART_RANGES, isDateInPeriod} from '../diaryPeriod';
import type {DiaryRecords} from '../diaryRecords';
import {
  isAttack,
  listAttackDays,
  listMedicationDates,
  listMigraineMonths,
  MAX_ATTACK_DAYS,
} from '../migraineAttacks';
import {
  describeCount,
  describeMean,
  describePainLevels,
  type DiaryTextOptions,
  formatDuration,
  toValueText,
} from '../valueText';
import type {SymptomDefinition} from './diaryDefinition';
import {
  createCheckboxField,
  createPainField,
  createSwitchField,
  createTextField,
} from './diaryField';
import {type AttackIntake, DURATION_FIELD, formatIntake, INTAKES_FIELD} from './migraineFields';

const MAX_MEDICATION_LENGTH = 200;

const SYMPTOMS = [
  'nausea',
  'vomiting',
  'lightSensitivity',
  'noiseSensitivity',
  'smellSensitivity',
  'dizziness',
  'neckPain',
] as const;

const TRIGGERS = [
  'stress',
  'relaxation',
  'sleepChange',
  'menstruation',
  'weather',
  'skippedMeal',
  'dehydration',
  'alcohol',
  'exertion',
] as const;

export type MigraineValues = {
  intensity: number;
  isOngoing: boolean;
  durationMinutes: number | null;
  intakes: AttackIntake[];
  /** A medicine that is not on the person's list. */
  medicationTaken: string | null;
  hasAura: boolean;
  symptoms: (typeof SYMPTOMS)[number][];
  triggers: (typeof TRIGGERS)[number][];
};

const listPeriodAttackDays = (records: DiaryRecords<'migraine'>): DayValue[] =>
  listAttackDays(records.surroundingEntries, records.currentTime).filter(day =>
    isDateInPeriod(day.date, records.period),
  );

const formatAttackDuration = (attack: MigraineValues, options: DiaryTextOptions): string =>
  attack.durationMinutes === null
    ? options.t(attack.isOngoing ? 'values.ongoing' : 'values.durationMissing')
    : formatDuration(attack.durationMinutes, options);

export const MIGRAINE_DIARY: SymptomDefinition<'migraine'> = {
  kind: 'symptom',
  fields: {
    intensity: createPainField('intensity'),
    isOngoing: createSwitchField({column: 'is_ongoing'}),
    durationMinutes: DURATION_FIELD,
    intakes: INTAKES_FIELD,
    medicationTaken: createTextField(
      {column: 'medication_taken', hintKey: 'form.medicationHint'},
      MAX_MEDICATION_LENGTH,
    ),
    hasAura: createSwitchField({column: 'has_aura', hintKey: 'form.auraHint'}),
    symptoms: createCheckboxField({
      column: 'symptoms_json',
      choices: SYMPTOMS,
      formatChoice: (symptom, t) => t(`symptoms.${symptom}`),
    }),
    triggers: createCheckboxField({
      column: 'triggers_json',
      choices: TRIGGERS,
      formatChoice: (trigger, t) => t(`triggers.${trigger}`),
    }),
  },
  // The duration's control also edits `isOngoing`.
  formCards: [
    ['intensity'],
    ['durationMinutes'],
    ['intakes', 'medicationTaken'],
    ['symptoms', 'hasAura'],
    ['triggers'],
  ],
  csvColumns: [
    'intensity',
    'durationMinutes',
    'medicationTaken',
    'note',
    'intakes',
    'isOngoing',
    'hasAura',
    'symptoms',
    'triggers',
  ],
  chartRanges: DEFAULT_CHART_RANGES,
  reminder: {defaultTime: '20:00', countsWholeDay: true},
  extendPeriod: ({startDate, endDate}) => ({
    startDate: addDays(getMonthStart(startDate), -MAX_ATTACK_DAYS - 1),
    endDate: getMonthRange(endDate).endDate,
  }),
  describeEntry: (entry, options) => {
    const {t} = options;
    const {intensity, triggers} = entry;
    const details = [
      isAttack(entry) && formatAttackDuration(entry, options),
      entry.hasAura && t('fields.hasAura'),
      ...entry.symptoms.map(symptom => t(`symptoms.${symptom}`)),
      triggers.length > 0 &&
        t('values.triggers', {names: triggers.map(name => t(`triggers.${name}`)).join(', ')}),
      ...entry.intakes.map(intake => formatIntake(intake, options)),
      entry.medicationTaken,
    ];
    return {
      ...toValueText(intensity > 0 ? t('values.intensity', {intensity}) : t('values.noPain')),
      details: details.filter(detail => typeof detail === 'string'),
    };
  },
  createCharts: (records, options) => [
    createPainChart(
      options.t('chart.migraine'),
      listPeriodAttackDays(records),
      records.period,
      options,
    ),
  ],
  describeStatistics: (records, options) => {
    const {t} = options;
    const attacks = records.entries.filter(isAttack);
    const intensities = attacks.map(attack => attack.intensity);
    const durations = attacks.map(attack => attack.durationMinutes);
    const medicationDates = listMedicationDates(records.surroundingEntries).filter(date =>
      isDateInPeriod(date, records.period),
    );
    return [
      describeCount(t('statistics.symptomDays'), listPeriodAttackDays(records).length),
      describeCount(t('statistics.attackCount'), attacks.length),
      ...describePainLevels(t('statistics.meanIntensity'), intensities, options),
      ...describeMean(t('statistics.meanDuration'), durations, mean =>
        toValueText(formatDuration(mean, options)),
      ),
      describeCount(t('statistics.medicationDays'), medicationDates.length),
    ];
  },
  describeTable: (records, {t, language}) => ({
    title: t('months.title'),
    columns: [t('months.month'), t('months.symptoms'), t('months.medication')],
    rows: listMigraineMonths(records).map(month => [
      formatDate(month.monthStart, 'monthAndYear', language),
      t('values.days', {count: month.attackDayCount}),
      t('values.days', {count: month.medicationDayCount}),
    ]),
  }),
};
