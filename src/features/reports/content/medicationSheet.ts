import type {TFunction} from 'i18next';

import type {SqlReader} from '../../../shared/database/database';
import {formatDate} from '../../../shared/datetime/dateFormat';
import {joinTexts} from '../../../shared/text/joinTexts';
import {readSetting} from '../../core/settings/settingsRepository';
import {DAY_PERIODS} from '../../medicationPlans/medicationPlan';
import {PERIOD_TIMES_SETTING, type PeriodTimes} from '../../medicationPlans/periodTimes';
import type {SourcedMedication} from '../../medicationPlans/planRepository';
import {formatDoseAmount, formatUnit} from '../../medications/doseFormat';
import type {DoseUnit, Medication} from '../../medications/medication';
import {findCurrentPhase} from '../../medications/medicationState';
import type {IntakeTime} from '../../medications/regimen/intakeTimes';
import {groupByPeriod} from '../../pillBox/compartments';
import {listCurrentMedications} from '../reportOverview';
import type {ReportScope} from '../reportScope';
import {formatProductCells} from './productCells';
import type {MedicationSheet, TableCell} from './reportBlocks';
import {
  hasConstantSchedule,
  listAdviceParagraphs,
  listScheduleParagraphs,
  type SheetTranslators,
} from './scheduleParagraphs';

const NO_DOSE = '–';

/** The form column names these units, so a dose cell omits them. */
const IMPLIED_UNITS: DoseUnit[] = ['tablet', 'capsule'];

type RowContext = SheetTranslators & {periodTimes: PeriodTimes};

/**
 * A reader takes four amounts to apply every day until the course ends. Returns null for any other
 * regimen, and for two doses in one period, which would read as one double dose.
 */
const findGridDoses = (
  medication: Medication,
  periodTimes: PeriodTimes,
): (IntakeTime | undefined)[] | null => {
  const {status, currentRegimen} = medication;
  const phase = findCurrentPhase(medication);
  if (
    status !== 'active' ||
    phase?.kind !== 'daily' ||
    currentRegimen.timeZone ||
    !hasConstantSchedule(medication)
  ) {
    return null;
  }
  const groups = groupByPeriod(phase.intakeTimes, periodTimes);
  return groups.every(doses => doses.length <= 1) ? groups.map(doses => doses.at(0)) : null;
};

const createDoseCell = (
  {amount, time}: IntakeTime,
  unit: DoseUnit,
  t: TFunction<'medications'>,
): TableCell => ({
  paragraphs: [
    {text: formatDoseAmount({amount, unit}, t), style: 'emphasis'},
    {
      text: IMPLIED_UNITS.includes(unit) ? '' : formatUnit(unit, Math.ceil(amount), t),
      style: 'caption',
    },
    {text: time, style: 'caption'},
  ],
});

const createDosageCells = (medication: SourcedMedication, context: RowContext): TableCell[] => {
  const gridDoses = findGridDoses(medication, context.periodTimes);
  const advice = listAdviceParagraphs(medication, context);
  if (!gridDoses) {
    const paragraphs = [...listScheduleParagraphs(medication, context), ...advice];
    return [{paragraphs, columnSpan: DAY_PERIODS.length + 1}];
  }
  const {doseUnit} = medication.currentRegimen;
  return [
    ...gridDoses.map(dose =>
      dose ? createDoseCell(dose, doseUnit, context.tMedication) : NO_DOSE,
    ),
    {paragraphs: advice},
  ];
};

/** Rows of the grid come first, then irregular, as-needed and paused medications. */
const getRowRank = (medication: Medication, periodTimes: PeriodTimes): number => {
  if (medication.status === 'paused') {
    return 3;
  }
  if (findCurrentPhase(medication)?.kind === 'asNeeded') {
    return 2;
  }
  return findGridDoses(medication, periodTimes) ? 0 : 1;
};

export const readMedicationSheet = async (
  reader: SqlReader,
  {profile, clockReading, i18n}: ReportScope,
): Promise<MedicationSheet> => {
  const t = i18n.getFixedT(null, 'reports');
  const periodTimes = await readSetting(reader, PERIOD_TIMES_SETTING);
  const context = {t, tMedication: i18n.getFixedT(null, 'medications'), periodTimes};
  const medications = await listCurrentMedications(reader, profile.id, clockReading);
  const subtitleParts = [
    profile.birthDate &&
      t('pdf.birthDate', {date: formatDate(profile.birthDate, 'long', i18n.language)}),
    t('sheet.asOf', {date: formatDate(clockReading.today, 'long', i18n.language)}),
    t('sheet.disclaimer'),
  ];
  return {
    title: t('sheet.title', {name: profile.name}),
    subtitle: joinTexts(subtitleParts, ' · '),
    table: {
      kind: 'table',
      columns: [
        {title: t('columns.substance'), weight: 0},
        {title: t('columns.name'), weight: 5, isEmphasised: true},
        {title: t('columns.strength'), weight: 2},
        {title: t('columns.form'), weight: 0},
        ...DAY_PERIODS.map(period => ({
          title: i18n.t(`times.${period}`, {ns: 'medicationPlans'}),
          weight: 0,
          align: 'center' as const,
        })),
        {title: t('columns.advice'), weight: 6},
        {title: t('columns.reason'), weight: 1},
      ],
      rows: medications
        .sort((first, second) => getRowRank(first, periodTimes) - getRowRank(second, periodTimes))
        .map(medication => [
          ...formatProductCells(medication, t),
          ...createDosageCells(medication, context),
          medication.reason ?? '',
        ]),
    },
  };
};
