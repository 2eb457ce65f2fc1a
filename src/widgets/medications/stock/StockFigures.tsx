import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatQuantity} from '../../../features/medications/doseFormat';
import {isStockLow} from '../../../features/medications/stock/stock';
import {formatRunOutDate} from '../../../features/medications/stock/stockFormat';
import type {MedicationOverview} from '../../../features/medications/useMedicationOverviews';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {Badge} from '../../../shared/ui/Badge';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';
import {StatisticPill} from '../../../shared/ui/StatisticPill';

type StockFiguresProps = {overview: MedicationOverview};

export const StockFigures = ({
  overview: {medication, runOutDate},
}: StockFiguresProps): ReactElement | null => {
  const {t, i18n} = useTranslation('stock');
  const {t: tMedication} = useTranslation('medications');
  const {today} = useCurrentTime();
  const {stockCount, stockUnit} = medication;
  if (stockCount === null) {
    return null;
  }
  return (
    <>
      {isStockLow(medication) && (
        <Badge
          text={t(stockCount === 0 ? 'empty' : 'low')}
          icon={TriangleAlert}
          color="warning"
          fill="warningTint"
        />
      )}
      <WrapRow>
        <StatisticPill
          label={t('remaining')}
          value={formatQuantity({amount: stockCount, unit: stockUnit}, tMedication)}
        />
        {runOutDate !== null && (
          <StatisticPill
            label={t('runsOut')}
            value={formatRunOutDate(runOutDate, today, i18n.language)}
          />
        )}
      </WrapRow>
    </>
  );
};
