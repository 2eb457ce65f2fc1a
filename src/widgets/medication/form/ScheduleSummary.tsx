import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {parseFormSchedule} from '../../../features/medications/medicationFormSchema';
import {formatPeriod, formatScheduleSummary} from '../../../features/medications/scheduleFormat';
import type {MedicationControl} from '../../../features/medications/useMedicationForm';
import {AppText} from '../../../shared/ui/AppText';

/** The footer does not scroll, so larger text would take the form's height. */
const MAX_SUMMARY_SCALE = 1.3;

type ScheduleSummaryProps = {control: MedicationControl};

/** Restates the schedule as a sentence above the save button. */
export const ScheduleSummary = ({control}: ScheduleSummaryProps): ReactElement | null => {
  const {t} = useTranslation('medication');
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const schedule = useWatch({control, compute: parseFormSchedule});
  return (
    schedule && (
      <AppText
        variant="chip"
        isCentered
        maxFontSizeMultiplier={MAX_SUMMARY_SCALE}
        numberOfLines={isKeyboardVisible ? 1 : undefined}>
        {t('form.summary', {
          schedule: formatScheduleSummary(schedule, t),
          period: formatPeriod(schedule, t),
        })}
      </AppText>
    )
  );
};
