import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getCourseProgress} from '../../features/medications/regimen/courseProgress';
import {hasSchedule} from '../../features/medications/regimen/regimen';
import {formatStock} from '../../features/medications/stock/stockFormat';
import {
  formatCurrentPhase,
  formatUpcomingStep,
  formatVaryingDose,
  listUpcomingSteps,
} from '../../features/medications/timeline/upcomingSteps';
import type {MedicationOverview} from '../../features/medications/useMedicationOverviews';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {joinTexts} from '../../shared/text/joinTexts';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {MedicationAvatar} from './MedicationAvatar';
import {StockLine} from './stock/StockLine';

type MedicationRowProps = MedicationOverview & {onPress: () => void};

export const MedicationRow = ({medication, stock, onPress}: MedicationRowProps): ReactElement => {
  const {t, i18n} = useTranslation('medications');
  const {today} = useCurrentTime();
  const summary = formatCurrentPhase(medication, t);
  const isActive = medication.status === 'active';
  const stockText = isActive && stock ? formatStock(medication, stock, today, i18n) : null;
  const todayText = isActive && formatVaryingDose(medication, t);
  const nextStep = isActive ? listUpcomingSteps(medication).at(0) : undefined;
  const nextStepText = nextStep && formatUpcomingStep(nextStep, t);
  const progress =
    isActive && getCourseProgress(medication.currentRegimen, medication.timelineTime);
  const progressText =
    progress && `${t(`detail.progress.${progress.part}`)}: ${t('detail.dayOfCourse', progress)}`;
  const isLow = stock?.isLow;

  return (
    <Touchable
      aria-label={joinTexts(
        [
          medication.name,
          todayText,
          summary,
          nextStepText,
          progressText,
          isLow && i18n.t('low', {ns: 'stock'}),
          stockText,
        ],
        ', ',
      )}
      onPress={onPress}
      style={styles.row}>
      <Decoration>
        <MedicationAvatar medication={medication} />
      </Decoration>
      <View style={styles.texts}>
        <AppText variant="rowTitle">{medication.name}</AppText>
        {todayText && <Badge text={todayText} />}
        {isActive && !hasSchedule(medication.currentRegimen) ? (
          <Badge text={summary} icon={CalendarClock} color="warning" fill="warningTint" />
        ) : (
          <AppText variant="metadata" color="textSecondary">
            {summary}
          </AppText>
        )}
        {nextStepText && (
          <AppText variant="metadata" color="accent">
            {nextStepText}
          </AppText>
        )}
        {progressText && <Badge text={progressText} />}
        {stockText !== null && <StockLine text={stockText} isLow={isLow} />}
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
});
