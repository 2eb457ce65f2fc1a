import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatOrder} from '../../../features/medications/stock/stockFormat';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {Badge} from '../../../shared/ui/Badge';

type OrderBadgeProps = {orderDate: LocalDate};

export const OrderBadge = ({orderDate}: OrderBadgeProps): ReactElement => {
  const {i18n} = useTranslation();
  const {today} = useCurrentTime();
  return (
    <Badge
      text={formatOrder(orderDate, today, i18n)}
      icon={Check}
      color="success"
      fill="successTint"
    />
  );
};
