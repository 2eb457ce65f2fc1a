import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {isUnanswered} from '../../features/medicationPlans/rowQuestions';
import type {RowReview} from '../../features/medicationPlans/rowReview';
import {getLatestRegimen} from '../../features/medications/medicationState';
import {getLastDate, hasSchedule} from '../../features/medications/regimen/regimen';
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
  const isUndecided = review.questions.some(isUnanswered);
  const isMissing = !isUndecided && !hasSchedule(medication.regimen);
  const scheduleTexts = [
    isMissing ? tMedication('detail.chooseSchedule') : summary,
    isMissing && t(`unscheduled.${unscheduledReason ?? 'declined'}`),
    getLastDate(medication.regimen) && formatPeriod(medication.regimen, tMedication),
    storedSummary !== summary && t('row.before', {text: storedSummary}),
  ];
  const [title, ...details] = isUndecided ? [t('row.ownSchedule')] : scheduleTexts.filter(Boolean);
  const color = isMissing ? 'warning' : 'accent';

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
        {backgroundColor: isMissing ? colors.warningTint : colors.surfaceMuted},
      ]}>
      <Decoration>
        <Icon icon={isMissing ? CalendarClock : CalendarCheck} color={color} size={20} />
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
