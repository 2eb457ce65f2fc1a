import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlanRowReview} from '../../features/medicationPlans/planReview';
import type {ConfirmedStarts} from '../../features/medicationPlans/rowStart';
import {useDosePreview} from '../../features/medicationPlans/useDosePreview';
import {formatDose} from '../../features/medications/doseFormat';
import type {TimelineDose} from '../../features/medications/timeline/timelineDoses';
import {formatDate} from '../../shared/datetime/dateFormat';
import type {WallClockTime} from '../../shared/datetime/wallClockTime';
import {Button} from '../../shared/ui/buttons/Button';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {ChangeStartOptions} from '../medications/ChangeStartOptions';
import {LabelledLines} from './LabelledLines';

type DosePreviewLinesProps = {
  review: PlanRowReview;
  confirmedStarts: ConfirmedStarts;
  onConfirmStart: (review: PlanRowReview, startsAt: WallClockTime) => void;
};

/** What applies today once the row is saved, and another start for a postponed change. */
export const DosePreviewLines = ({
  review,
  confirmedStarts,
  onConfirmStart,
}: DosePreviewLinesProps): ReactElement | null => {
  const {t, i18n} = useTranslation('medicationPlans', {keyPrefix: 'dosePreview'});
  const {t: tMedication} = useTranslation('medications');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dosePreview = useDosePreview(review, confirmedStarts);
  if (!dosePreview) {
    return null;
  }
  const {passedDoses, remainingDoses, nextDose, changeReview} = dosePreview;
  if (passedDoses.length + remainingDoses.length === 0 && !nextDose) {
    return null;
  }

  const formatIntake = (dose: TimelineDose): string =>
    `${dose.scheduledTime} · ${formatDose(dose, tMedication)}`;
  const formatPassedIntake = (dose: TimelineDose): string =>
    `${formatIntake(dose)} · ${t(dose.log?.state ?? 'passed')}`;
  const formatNextIntake = (dose: TimelineDose): string =>
    `${formatDate(dose.scheduledDate, 'shortWeekdayAndDate', i18n.language)}, ${formatIntake(dose)}`;
  const todayLines = [...passedDoses.map(formatPassedIntake), ...remainingDoses.map(formatIntake)];
  const isStartUncertain = changeReview?.isPostponed || changeReview?.isDayReduced;
  const showsNextDose = nextDose && (remainingDoses.length === 0 || isStartUncertain);

  return (
    <>
      <LabelledLines
        lines={[
          [t('today'), todayLines.join('\n') || t('noDose')],
          [t('next'), showsNextDose ? formatNextIntake(nextDose) : undefined],
        ]}
      />
      {isStartUncertain && changeReview.alternatives.length > 0 && (
        <>
          <Button
            variant="tinted"
            title={t('chooseStart')}
            label={`${t('chooseStart')}, ${review.medication.name}`}
            onPress={() => setIsSheetOpen(true)}
          />
          <Sheet
            title={tMedication('change.title')}
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}>
            <ChangeStartOptions
              review={changeReview}
              onSelect={startsAt => {
                setIsSheetOpen(false);
                onConfirmStart(review, startsAt);
              }}
            />
          </Sheet>
        </>
      )}
    </>
  );
};
