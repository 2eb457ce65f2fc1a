import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatUnit} from '../../features/medications/doseFormat';
import {formatList} from '../../features/medications/regimen/intakeTimes';
import type {WeekRow} from '../../features/pillBox/weekPlan';
import {joinTexts} from '../../shared/text/joinTexts';
import {AppText} from '../../shared/ui/AppText';

type RowRemarksProps = {row: WeekRow};

/** The intake times and advice, and whatever the grid alone would not show. */
export const RowRemarks = ({
  row: {medication, times, total, remarks},
}: RowRemarksProps): ReactElement => {
  const {t} = useTranslation('pillBox');
  const {t: tMedication} = useTranslation('medications');
  return (
    <>
      <AppText variant="metadata" color="textSecondary">
        {joinTexts(
          [t('times', {times: formatList(times, tMedication)}), medication.intakeAdvice],
          ' · ',
        )}
      </AppText>
      {remarks.map(remark => (
        <AppText key={remark} variant="chip" color="warning">
          {t(`remarks.${remark}`, {unit: formatUnit(total.unit, total.amount, tMedication)})}
        </AppText>
      ))}
    </>
  );
};
