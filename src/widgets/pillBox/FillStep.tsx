import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDose} from '../../features/medications/doseFormat';
import {listDayLines} from '../../features/pillBox/gridLines';
import type {WeekRow} from '../../features/pillBox/weekPlan';
import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {Card} from '../../shared/ui/layout/Card';
import {StatisticPill} from '../../shared/ui/StatisticPill';
import {MedicationHeading} from '../medications/MedicationHeading';
import {CompartmentGrid} from './CompartmentGrid';
import {RowRemarks} from './RowRemarks';

type FillStepProps = {row: WeekRow};

export const FillStep = ({row}: FillStepProps): ReactElement => {
  const {t, i18n} = useTranslation('pillBox');
  const {t: tMedication} = useTranslation('medications');
  const total = formatDose(row.total, tMedication);
  useAnnouncement(`${row.medication.name}, ${total}`);
  return (
    <Card>
      <MedicationHeading medication={row.medication} />
      <StatisticPill label={t('fill.takeOut')} value={total} />
      <RowRemarks row={row} />
      <CompartmentGrid lines={listDayLines(row, i18n)} hasIcons />
    </Card>
  );
};
