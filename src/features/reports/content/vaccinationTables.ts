import {groupItems} from '@apobell/contract/groupItems';
import type {Recommendation} from '@apobell/contract/vaccines';

import type {SqlReader} from '../../../shared/database/database';
import {formatDate} from '../../../shared/datetime/dateFormat';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {joinTexts} from '../../../shared/text/joinTexts';
import {compareText} from '../../../shared/text/textOrder';
import {listOverviewRows} from '../../vaccinations/calendar/calendarComparison';
import {formatNextDose} from '../../vaccinations/catalogueText';
import {formatDiseaseNames} from '../../vaccinations/diseases';
import {filterOpenReminders} from '../../vaccinations/reminderCompletion';
import type {VaccinationReminder} from '../../vaccinations/vaccination';
import {
  readVaccinationRecords,
  type VaccinationRecords,
} from '../../vaccinations/vaccinationRepository';
import type {ReportScope} from '../reportScope';
import type {TableBlock} from './reportBlocks';

type NextDateRow = {date: LocalDate; cells: string[]};

const listReminderRows = (reminders: VaccinationReminder[], {i18n}: ReportScope): NextDateRow[] =>
  reminders.map(({dueDate, diseaseCodes, title}) => ({
    date: dueDate,
    cells: [
      formatDiseaseNames(diseaseCodes, i18n.getFixedT(null, 'vaccinations')) || title,
      formatDate(dueDate, 'numeric', i18n.language),
      i18n.t('pdf.ownReminder', {ns: 'reports'}),
    ],
  }));

/** Covers the diseases with an entry and no reminder: one without an entry may just be unrecorded. */
const listCalendarRows = (
  {vaccinations, reminders}: VaccinationRecords,
  {profile: {birthDate}, clockReading: {today}, i18n}: ReportScope,
  recommendations: Recommendation[],
): NextDateRow[] => {
  if (!birthDate) {
    return [];
  }
  const t = i18n.getFixedT(null, 'vaccinations');
  const remindedCodes = reminders.flatMap(({diseaseCodes}) => diseaseCodes);
  const nextDoses = listOverviewRows({vaccinations, birthDate, today}, recommendations).flatMap(
    row => {
      const text = formatNextDose(row, t, i18n.language);
      return text && row.nextDose && row.lastDose && !remindedCodes.includes(row.code)
        ? [{code: row.code, date: row.nextDose.date, text}]
        : [];
    },
  );
  return [...groupItems(nextDoses, ({text}) => text)].map(([text, doses]) => ({
    date: doses[0].date,
    cells: [
      formatDiseaseNames(
        doses.map(({code}) => code),
        t,
      ),
      text,
      i18n.t('pdf.calendar', {ns: 'reports'}),
    ],
  }));
};

/** Ignores the period: a vaccination protects for years. */
export const readVaccinationTables = async (
  reader: SqlReader,
  scope: ReportScope,
  recommendations: Recommendation[],
): Promise<TableBlock[]> => {
  const {profile, i18n} = scope;
  const t = i18n.getFixedT(null, 'reports');
  const {vaccinations, reminders} = await readVaccinationRecords(reader, profile.id);
  const openReminders = filterOpenReminders(reminders, vaccinations);
  return [
    {
      kind: 'table',
      title: t('pdf.nextVaccinations'),
      columns: [
        {title: t('columns.diseases'), weight: 38, isEmphasised: true},
        {title: t('columns.nextDate'), weight: 41},
        {title: t('columns.source'), weight: 21},
      ],
      rows: [
        ...listReminderRows(openReminders, scope),
        ...listCalendarRows({vaccinations, reminders: openReminders}, scope, recommendations),
      ]
        .sort((first, second) => compareText(first.date, second.date))
        .map(({cells}) => cells),
    },
    {
      kind: 'table',
      title: t('pdf.recordedVaccinations'),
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
        joinTexts([vaccination.vaccinationLocation, vaccination.notes], '\n'),
      ]),
    },
  ];
};
