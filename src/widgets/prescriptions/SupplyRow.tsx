import type {ProductShortage} from '@apobell/contract/shortages';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PackageX from 'lucide-react-native/icons/package-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {MedicationOverview} from '../../features/medications/medicationOverviews';
import {
  formatOrder,
  formatStock,
  formatStockDate,
} from '../../features/medications/stock/stockFormat';
import {useProfiles} from '../../features/profiles/useProfiles';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {joinTexts} from '../../shared/text/joinTexts';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Icon} from '../../shared/ui/Icon';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {MedicationAvatar} from '../medications/MedicationAvatar';
import {OrderBadge} from '../medications/stock/OrderBadge';
import {StockLine} from '../medications/stock/StockLine';

type SupplyRowProps = MedicationOverview & {shortage?: ProductShortage; onPress: () => void};

export const SupplyRow = ({medication, stock, shortage, onPress}: SupplyRowProps): ReactElement => {
  const {t, i18n} = useTranslation(['prescriptions', 'stock']);
  const {today} = useCurrentTime();
  const {name, profileId, orderDate} = medication;
  const ownerName = useProfiles().find(({id}) => id === profileId)?.name;
  const stockText = stock && formatStock(medication, stock, today, i18n);
  const endDate = shortage?.expectedEndDate;
  const shortageText = endDate
    ? t('shortage.withEnd', {date: formatStockDate(endDate, today, i18n.language)})
    : shortage && t('shortage.withoutEnd');
  const orderText = orderDate && formatOrder(orderDate, today, i18n);

  return (
    <Touchable
      aria-label={joinTexts(
        [name, ownerName, stock?.isLow && t('stock:low'), stockText, shortageText, orderText],
        ', ',
      )}
      onPress={onPress}
      style={styles.row}>
      <Decoration>
        <MedicationAvatar medication={medication} size={44} />
      </Decoration>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="metadata" color="textSecondary">
            {ownerName}
          </AppText>
          <Icon icon={Ellipsis} color="textSecondary" size={20} />
        </View>
        <AppText variant="rowTitle">{name}</AppText>
        {stockText !== null && <StockLine text={stockText} isLow={stock?.isLow} />}
        {shortageText !== undefined && (
          <Badge text={shortageText} icon={PackageX} color="danger" fill="dangerTint" />
        )}
        {orderDate !== null && <OrderBadge orderDate={orderDate} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.gutter,
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.card,
  },
  heading: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  texts: {flex: 1, gap: SPACING.tight},
});
