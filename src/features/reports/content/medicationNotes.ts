import type {SqlReader} from '../../../shared/database/database';
import {joinTexts} from '../../../shared/text/joinTexts';
import {getLatestRegimen} from '../../medications/medicationState';
import {formatPeriod} from '../../medications/regimen/regimenFormat';
import {listCurrentMedications} from '../reportOverview';
import type {ReportScope} from '../reportScope';
import type {TableBlock} from './reportBlocks';

/** Holds what the medication sheet has no column for. */
export const readMedicationNotes = async (
  reader: SqlReader,
  {profile, clockReading, i18n}: ReportScope,
): Promise<TableBlock> => {
  const t = i18n.getFixedT(null, 'reports');
  const tMedication = i18n.getFixedT(null, 'medications');
  const medications = await listCurrentMedications(reader, profile.id, clockReading);
  return {
    kind: 'table',
    columns: [
      {title: t('columns.medication'), weight: 36, isEmphasised: true},
      {title: t('columns.period'), weight: 26},
      {title: t('columns.note'), weight: 38},
    ],
    rows: medications.map(medication => [
      medication.name,
      joinTexts(
        [
          formatPeriod(getLatestRegimen(medication), tMedication),
          medication.status === 'paused' && tMedication('status.paused'),
        ],
        '\n',
      ),
      medication.notes ?? '',
    ]),
  };
};
