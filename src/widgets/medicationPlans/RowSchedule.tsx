import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {RowReview} from '../../features/medicationPlans/rowReview';
import {getLatestRegimen} from '../../features/medications/medicationState';
import {getLastDate} from '../../features/medications/regimen/regimen';
import {formatPeriod, formatRegimen} from '../../features/medications/regimen/regimenFormat';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Icon} from '../../shared/ui/Icon';
import {Decoration} from '../../shared/ui/layout/Decoration';

type RowScheduleProps = {review: RowReview; rowNumber: number; onPress: () => void};

/** The schedule that saving gives a row. It opens the row's form. */
export const RowSchedule = ({review, rowNumber, onPress}: RowScheduleProps): ReactElement => {
  const {t} = useTranslation('medicationPlans');
  const {t: tMedication} = useTranslation('medications');
  const {colors} = useTheme();
  const {medication, stored, change, unscheduledReason} = review;
  const summary = formatRegimen(medication.regimen, tMedication);
  const storedSummary =
    stored && change === 'changed' ? formatRegimen(getLatestRegimen(stored), tMedication) : summary;
  const title = unscheduledReason ? tMedication('detail.chooseSchedule') : summary;
  const details = [
    unscheduledReason && t(`unscheduled.${unscheduledReason}`),
    getLastDate(medication.regimen) && formatPeriod(medication.regimen, tMedication),
    storedSummary !== summary && t('row.before', {text: storedSummary}),
  ].filter(Boolean);
  const color = unscheduledReason ? 'warning' : 'accent';

  return (
    <Touchable
      aria-label={[
        t('row.editLabel', {number: rowNumber, name: medication.name}),
        title,
        ...details,
      ].join(', ')}
      onPress={onPress}
      style={[
        styles.button,
        {backgroundColor: unscheduledReason ? colors.warningTint : colors.surfaceMuted},
      ]}>
      <Decoration>
        <Icon icon={unscheduledReason ? CalendarClock : CalendarCheck} color={color} size={20} />
      </Decoration>
      <View style={styles.texts}>
        <AppText variant="button">{title}</AppText>
        {details.length > 0 && <AppText variant="metadata">{details.join('\n')}</AppText>}
      </View>
      <Icon icon={Pencil} color={color} size={20} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.gutter,
    borderRadius: RADIUS.cell,
  },
  texts: {flex: 1, gap: 2},
});
