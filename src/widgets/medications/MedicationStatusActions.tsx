import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Medication, MedicationStatus} from '../../features/medications/medication';
import {useChangeMedicationStatus} from '../../features/medications/medicationHooks';
import {getLatestRegimen, isCourseOver} from '../../features/medications/medicationState';
import {getLastDate, type Regimen} from '../../features/medications/regimen/regimen';
import {formatEffectiveTime} from '../../features/medications/timeline/timeFormat';
import {useContinueCourse} from '../../features/medications/timeline/timelineHooks';
import {useClockCheck} from '../../features/medications/timeline/useClockCheck';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SPACING} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {CourseContinuationOptions} from './CourseContinuationOptions';

type MedicationStatusActionsProps = {medication: Medication};

export const MedicationStatusActions = ({
  medication,
}: MedicationStatusActionsProps): ReactElement => {
  const {t} = useTranslation('medications');
  const requestConfirmation = useConfirmation();
  const statusChange = useChangeMedicationStatus(medication.id);
  const continuation = useContinueCourse(medication.id);
  const checkClock = useClockCheck();
  const {today} = useCurrentTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {status, timeline, timelineTime} = medication;
  const lastDate = getLastDate(getLatestRegimen(medication));
  // Only a clock that was set ahead leaves a pause in the future.
  const futurePause = timeline.pauses.find(({startsAt}) => startsAt > timelineTime);

  const changeStatus = async (newStatus: MedicationStatus): Promise<void> => {
    if (await checkClock([medication])) {
      statusChange.mutate(newStatus);
    }
  };

  const resumeCourse = async (): Promise<void> =>
    isCourseOver(medication, today) ? setIsSheetOpen(true) : changeStatus('active');

  const continueWithRegimen = async (regimen: Regimen): Promise<void> => {
    setIsSheetOpen(false);
    if (await checkClock([medication])) {
      continuation.mutate(regimen);
    }
  };

  const confirmEnd = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('detail.endTitle', {name: medication.name}),
      message: t('detail.endMessage'),
      confirmTitle: t('detail.endConfirm'),
    });
    if (isConfirmed) {
      await changeStatus('ended');
    }
  };

  const isActive = status === 'active';
  return (
    <>
      {!isActive && (
        <Banner
          tone="warning"
          icon={status === 'paused' ? CirclePause : CircleStop}
          title={t(`status.${status}`)}
          message={t(`detail.notices.${status}`)}
        />
      )}
      {isActive && futurePause && (
        <Banner
          tone="warning"
          message={t('detail.futurePause', {start: formatEffectiveTime(futurePause.startsAt, t)})}
          action={{title: t('detail.cancelFuturePause'), onPress: () => changeStatus('active')}}
        />
      )}
      <WrapRow>
        <Button
          title={t(isActive ? 'detail.pause' : 'detail.resume')}
          icon={isActive ? CirclePause : CirclePlay}
          variant="tinted"
          isBusy={statusChange.isPending}
          style={styles.button}
          onPress={isActive ? () => changeStatus('paused') : resumeCourse}
        />
        {status !== 'ended' && (
          <Button
            title={t('detail.end')}
            icon={CircleStop}
            variant="secondary"
            style={styles.button}
            onPress={confirmEnd}
          />
        )}
      </WrapRow>
      <Sheet
        title={t('continuation.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        {lastDate !== null && (
          <CourseContinuationOptions
            medication={medication}
            lastDate={lastDate}
            onSelect={continueWithRegimen}
          />
        )}
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  button: {flexGrow: 1, paddingHorizontal: SPACING.card},
});
