import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {parseFormSchedule} from '../../../features/medications/form/medicationFormSchema';
import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import {findNextIntakeDate} from '../../../features/medications/intakes/doseExpansion';
import {formatPeriod, formatScheduleSummary} from '../../../features/medications/scheduleFormat';
import {formatDate} from '../../../shared/datetime/dateFormat';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {AppText} from '../../../shared/ui/AppText';

/** The footer does not scroll, so larger text would take the form's height. */
const MAX_SUMMARY_SCALE = 1.3;

type ScheduleSummaryProps = {control: MedicationControl};

/** Restates the schedule as a sentence above the save button. */
export const ScheduleSummary = ({control}: ScheduleSummaryProps): ReactElement | null => {
  const {t, i18n} = useTranslation('medications');
  const {today} = useCurrentTime();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const schedule = useWatch({control, compute: parseFormSchedule});
  if (schedule === null) {
    return null;
  }
  const sentences = [formatScheduleSummary(schedule, t)];
  if (schedule.startDate >= today || schedule.endDate !== null) {
    sentences.push(formatPeriod(schedule, t));
  }
  const nextDate =
    schedule.frequency?.kind === 'daily' ? null : findNextIntakeDate(schedule, today);
  if (nextDate !== null) {
    sentences.push(
      t('form.nextIntakeDate', {date: formatDate(nextDate, 'weekdayAndDate', i18n.language)}),
    );
  }
  return (
    <AppText
      variant="chip"
      isCentered
      maxFontSizeMultiplier={MAX_SUMMARY_SCALE}
      numberOfLines={isKeyboardVisible ? 1 : undefined}>
      {`${sentences.join('. ')}.`}
    </AppText>
  );
};
