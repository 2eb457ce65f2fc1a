import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatDate} from '../../../shared/datetime/dateFormat';
import type {DateRange} from '../../../shared/datetime/localDate';
import {SPACING} from '../../../shared/theme/metrics';
import {AppText} from '../../../shared/ui/AppText';
import {IconButton} from '../../../shared/ui/buttons/IconButton';

type PeriodStepperProps = {
  period: DateRange;
  isLatest: boolean;
  onShift: (direction: -1 | 1) => void;
};

export const PeriodStepper = ({period, isLatest, onShift}: PeriodStepperProps): ReactElement => {
  const {t, i18n} = useTranslation('diaries');
  const {startDate, endDate} = period;
  const startStyle = startDate.slice(0, 4) === endDate.slice(0, 4) ? 'dayAndMonth' : 'medium';
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        color="accent"
        label={t('chart.earlier')}
        onPress={() => onShift(-1)}
      />
      <AppText role="heading" variant="button" isCentered>
        {formatDate(startDate, startStyle, i18n.language)} –{' '}
        {formatDate(endDate, 'medium', i18n.language)}
      </AppText>
      <IconButton
        icon={ChevronRight}
        color={isLatest ? 'iconDecorative' : 'accent'}
        label={t('chart.later')}
        isDisabled={isLatest}
        onPress={() => onShift(1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    margin: -SPACING.gutter,
  },
});
