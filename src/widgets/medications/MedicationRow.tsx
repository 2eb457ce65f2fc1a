import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Package from 'lucide-react-native/icons/package';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatScheduleSummary} from '../../features/medications/scheduleFormat';
import {isStockLow} from '../../features/medications/stock/stock';
import {formatStock} from '../../features/medications/stock/stockFormat';
import type {MedicationOverview} from '../../features/medications/useMedicationOverviews';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Icon} from '../../shared/ui/Icon';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {MedicationAvatar} from './MedicationAvatar';

type MedicationRowProps = MedicationOverview & {onPress: () => void};

export const MedicationRow = ({
  medication,
  status,
  runOutDate,
  onPress,
}: MedicationRowProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {today} = useCurrentTime();
  const summary = formatScheduleSummary(medication, t);
  const isActive = status === 'active';
  const stockText = isActive ? formatStock(medication, runOutDate, today, t) : null;
  const isLow = isActive && isStockLow(medication);

  return (
    <Touchable
      aria-label={[medication.name, summary, isLow && t('stock.low'), stockText]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}>
      <Decoration>
        <MedicationAvatar medication={medication} />
      </Decoration>
      <View style={styles.texts}>
        <AppText variant="rowTitle">{medication.name}</AppText>
        {isActive && medication.frequency === null ? (
          <Badge text={summary} icon={CalendarClock} color="warning" fill="warningTint" />
        ) : (
          <AppText variant="metadata" color="textSecondary">
            {summary}
          </AppText>
        )}
        {stockText !== null && (
          <View style={styles.stock}>
            <Icon
              icon={isLow ? TriangleAlert : Package}
              color={isLow ? 'warning' : 'textSecondary'}
              size={16}
            />
            <AppText
              variant={isLow ? 'chip' : 'metadata'}
              color={isLow ? 'warning' : 'textSecondary'}>
              {stockText}
            </AppText>
          </View>
        )}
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
  texts: {flex: 1, justifyContent: 'center', gap: SPACING.tight},
  stock: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
