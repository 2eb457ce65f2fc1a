import type {TFunction} from 'i18next';

import type {SqlReader} from '../../../shared/database/database';
import {formatDate} from '../../../shared/datetime/dateFormat';
import {joinTexts} from '../../../shared/text/joinTexts';
import type {SourcedMedication} from '../../medicationPlans/planRepository';
import {formatPlanDosage} from '../../medicationPlans/planWording';
import {type Medication} from '../../medications/medication';
import {getLatestRegimen} from '../../medications/medicationState';
import {findPhaseSpan, hasSchedule} from '../../medications/regimen/regimen';
import {describePhaseSpan, formatPeriod} from '../../medications/regimen/regimenFormat';
import {formatUpcomingStep, listUpcomingSteps} from '../../medications/timeline/upcomingSteps';
import {formatDiseaseNames} from '../../vaccinations/diseases';
import {listVaccinations} from '../../vaccinations/vaccinationRepository';
import {listCurrentMedications} from '../reportOverview';
import type {ReportScope} from '../reportScope';
import type {TableBlock} from './reportBlocks';

const joinLines = (...lines: (string | null)[]): string => joinTexts(lines, '\n');

/** Gives each intake time a line, so that no line break separates an amount from its unit. */
const formatSchedule = (medication: Medication, t: TFunction<'medications'>): string => {
  const {currentRegimen, timelineTime} = medication;
  const span = findPhaseSpan(currentRegimen, timelineTime);
  const text = span && describePhaseSpan(span, currentRegimen, t);
  return joinLines(
    ...(text ? [`${text.frequency}:`, ...text.dosageLines] : [t('schedule.missing')]),
    ...listUpcomingSteps(medication).map(step => formatUpcomingStep(step, t)),
    formatPeriod(getLatestRegimen(medication), t),
  );
};

/** Without a schedule, the plan's wording is all that is known about the dose. */
const formatPlanWording = (
  medication: SourcedMedication,
  t: TFunction<'reports'>,
): string | null => {
  const {source} = medication;
  if (hasSchedule(getLatestRegimen(medication)) || !source?.isListed) {
    return null;
  }
  const {row} = source;
  const wording = joinLines(row.sectionTitle ?? null, formatPlanDosage(row));
  return wording
    ? joinLines(t(row.weekday ? 'pdf.weeklyPlanWording' : 'pdf.planWording'), wording)
    : null;
};

/** Paused medications have a table of their own, so that nobody reads them as being taken. */
export const readMedicationTables = async (
  reader: SqlReader,
  {profile, clockReading, i18n}: ReportScope,
): Promise<TableBlock[]> => {
  const t = i18n.getFixedT(null, 'reports');
  const tMedication = i18n.getFixedT(null, 'medications');
  const medications = await listCurrentMedications(reader, profile.id, clockReading);
  return ['active', 'paused'].map(status => ({
    kind: 'table',
    title: status === 'paused' ? tMedication('status.paused') : undefined,
    columns: [
      {title: t('columns.medication'), weight: 28, isEmphasised: true},
      {title: t('columns.schedule'), weight: 44},
      {title: t('columns.advice'), weight: 28},
    ],
    rows: medications
      .filter(medication => medication.status === status)
      .map(medication => {
        const schedule =
          formatPlanWording(medication, t) ?? formatSchedule(medication, tMedication);
        // A plan's free-text heading and dosage are also stored as intake advice.
        const adviceLines = (medication.intakeAdvice ?? '')
          .split('\n')
          .filter(line => !schedule.split('\n').includes(line));
        return [medication.name, schedule, joinLines(...adviceLines, medication.notes)];
      }),
  }));
};

/** Ignores the period: a vaccination protects for years. */
export const readVaccinationTable = async (
  reader: SqlReader,
  {profile, i18n}: ReportScope,
): Promise<TableBlock> => {
  const t = i18n.getFixedT(null, 'reports');
  const vaccinations = await listVaccinations(reader, profile.id);
  return {
    kind: 'table',
    columns: [
      {title: t('columns.date'), weight: 14},
      {title: t('columns.vaccine'), weight: 19, isEmphasised: true},
      {title: t('columns.diseases'), weight: 24},
      {title: t('columns.dose'), weight: 7},
      {title: t('columns.batch'), weight: 15},
      {title: t('columns.advice'), weight: 21},
    ],
    rows: vaccinations.map(vaccination => [
      formatDate(vaccination.date, 'numeric', i18n.language),
      vaccination.vaccineName,
      formatDiseaseNames(vaccination.diseaseCodes, i18n.getFixedT(null, 'vaccinations')),
      String(vaccination.doseNumber ?? ''),
      vaccination.batch ?? '',
      joinLines(vaccination.vaccinationLocation, vaccination.notes),
    ]),
  };
};
