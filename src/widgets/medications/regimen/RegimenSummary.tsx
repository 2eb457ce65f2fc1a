import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {hasSchedule} from '../../../features/medications/regimen/regimen';
import {summariseRegimen} from '../../../features/medications/regimen/regimenFormat';
import type {RegimenDraft} from '../../../features/medications/regimen/useRegimenDraft';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {AppText} from '../../../shared/ui/AppText';

/** The footer does not scroll, so more or larger text would take the form's height. */
const MAX_SUMMARY_SCALE = 1.3;
const MAX_LINE_COUNT = 4;

type RegimenSummaryProps = {draft: RegimenDraft};

/** Restates the regimen as sentences above the screen's button. */
export const RegimenSummary = ({
  draft: {validRegimen},
}: RegimenSummaryProps): ReactElement | null => {
  const {t} = useTranslation('medications');
  const {today} = useCurrentTime();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  if (!validRegimen || !hasSchedule(validRegimen)) {
    return null;
  }
  return (
    <AppText
      variant="chip"
      isCentered
      maxFontSizeMultiplier={MAX_SUMMARY_SCALE}
      numberOfLines={isKeyboardVisible ? 1 : MAX_LINE_COUNT}>
      {summariseRegimen(validRegimen, today, t)}
    </AppText>
  );
};
