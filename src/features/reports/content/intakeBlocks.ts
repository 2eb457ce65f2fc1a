import {groupItems} from '@apobell/contract/groupItems';
import type {TFunction} from 'i18next';

import type {SqlReader} from '../../../shared/database/database';
import {formatDose} from '../../medications/doseFormat';
import {
  formatIntakeState,
  type IntakeRecord,
  listIntakeRecords,
  SCHEDULED_STATES,
} from '../intakeRecords';
import type {ReportScope} from '../reportScope';
import {createDateColumns, formatDateColumns} from './dateColumns';
import type {ReportBlock} from './reportBlocks';

const NOT_APPLICABLE = '–';

const countRecords = (records: IntakeRecord[], state: IntakeRecord['state']): number =>
  records.filter(record => record.state === state).length;

/**
 * Returns the count of each of `SCHEDULED_STATES`, then the share taken. The share covers only the
 * recorded doses, since an unrecorded one may have been taken or not.
 */
const formatAdherence = (records: IntakeRecord[], t: TFunction<'medications'>): string[] => {
  const counts = SCHEDULED_STATES.map(state => countRecords(records, state));
  const [takenCount, skippedCount] = counts;
  const recordedCount = takenCount + skippedCount;
  const hasDueDose = counts.some(count => count > 0);
  return [
    ...counts.map(count => (hasDueDose ? String(count) : NOT_APPLICABLE)),
    recordedCount > 0
      ? t('history.percent', {percent: Math.round((100 * takenCount) / recordedCount)})
      : NOT_APPLICABLE,
  ];
};

/** A medication whose strength changed has a row for each name. */
const getRowKey = ({medicationId, medicationName}: IntakeRecord): string =>
  `${medicationId}/${medicationName}`;

/** Only skipped and as-needed doses get a row each. The CSV export lists every dose. */
export const readIntakeBlocks = async (
  reader: SqlReader,
  scope: ReportScope,
): Promise<ReportBlock[]> => {
  const {i18n} = scope;
  const t = i18n.getFixedT(null, 'reports');
  const tMedication = i18n.getFixedT(null, 'medications');
  const records = await listIntakeRecords(reader, scope);
  const stateNames = SCHEDULED_STATES.map(state => formatIntakeState(state, tMedication));
  const countTitles = [
    ...stateNames,
    t('columns.share'),
    formatIntakeState('asNeeded', tMedication),
  ];
  const totals = formatAdherence(records, tMedication);
  return [
    {
      kind: 'statistics',
      statistics: [...stateNames, t('pdf.takenShare')].map((label, index) => ({
        label,
        value: totals[index],
      })),
    },
    {
      kind: 'table',
      columns: [
        {title: t('columns.medication'), weight: 32, isEmphasised: true},
        ...countTitles.map(title => ({title, weight: 14, align: 'right' as const})),
      ],
      rows: [...groupItems(records, getRowKey).values()]
        .map(group => [
          group[0].medicationName,
          ...formatAdherence(group, tMedication),
          String(countRecords(group, 'asNeeded') || NOT_APPLICABLE),
        ])
        .sort(([firstName], [secondName]) => firstName.localeCompare(secondName, i18n.language)),
    },
    {kind: 'footnote', text: t('pdf.unrecordedHint')},
    {
      kind: 'table',
      title: t('pdf.exceptions'),
      columns: [
        ...createDateColumns(t),
        {title: t('columns.medication'), weight: 40, isEmphasised: true},
        {title: t('columns.dose'), weight: 22},
        {title: t('columns.state'), weight: 15},
      ],
      rows: records
        .filter(({state}) => state === 'skipped' || state === 'asNeeded')
        .map(record => [
          ...formatDateColumns(record, i18n.language),
          record.medicationName,
          formatDose(record, tMedication),
          formatIntakeState(record.state, tMedication),
        ]),
    },
  ];
};
