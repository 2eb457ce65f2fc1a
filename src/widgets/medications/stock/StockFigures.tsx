import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatQuantity} from '../../../features/medications/doseFormat';
import type {MedicationOverview} from '../../../features/medications/medicationOverviews';
import {formatStockDate, isStockEstimated} from '../../../features/medications/stock/stockFormat';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {AppText} from '../../../shared/ui/AppText';
import {Badge} from '../../../shared/ui/Badge';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';
import {StatisticPill} from '../../../shared/ui/StatisticPill';
import {OrderBadge} from './OrderBadge';
import {RefillReminderNotice} from './RefillReminderNotice';

type StockFiguresProps = {overview: MedicationOverview};

export const StockFigures = ({
  overview: {medication, stock},
}: StockFiguresProps): ReactElement | null => {
  const {t, i18n} = useTranslation('stock');
  const {t: tMedication} = useTranslation('medications');
  const {today} = useCurrentTime();
  const {stockCount, stockUnit: unit, orderDate, refillReminder, status} = medication;
  if (stock === null || stockCount === null) {
    return null;
  }
  const {expectedCount, runOutDate, isLow} = stock;
  const accuracy = isStockEstimated(medication, stock) ? 'estimated' : 'exact';
  return (
    <>
      {(isLow || orderDate !== null) && (
        <WrapRow>
          {isLow && (
            <Badge
              text={t(expectedCount === 0 ? `${accuracy}.empty` : 'low')}
              icon={TriangleAlert}
              color="warning"
              fill="warningTint"
            />
          )}
          {orderDate !== null && <OrderBadge orderDate={orderDate} />}
        </WrapRow>
      )}
      <WrapRow>
        <StatisticPill
          label={t(`${accuracy}.label`)}
          value={formatQuantity({amount: expectedCount, unit}, tMedication)}
        />
        {runOutDate !== null && (
          <StatisticPill
            label={t(expectedCount === 0 ? 'neededOn' : 'runsOut')}
            value={formatStockDate(runOutDate, today, i18n.language)}
          />
        )}
      </WrapRow>
      {accuracy === 'estimated' && (
        <AppText color="textSecondary">
          {t('estimated.explanation', {
            quantity: formatQuantity({amount: stockCount, unit}, tMedication),
          })}
        </AppText>
      )}
      {!refillReminder && status === 'active' && (
        <RefillReminderNotice medicationId={medication.id} />
      )}
    </>
  );
};
