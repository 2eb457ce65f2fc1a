import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useChangeMedicationStatus} from '../../features/medications/medicationHooks';
import type {MedicationOverview} from '../../features/medications/useMedicationOverviews';
import {SPACING} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';

type MedicationStatusActionsProps = {overview: MedicationOverview};

export const MedicationStatusActions = ({
  overview: {medication, status},
}: MedicationStatusActionsProps): ReactElement => {
  const {t} = useTranslation('medications');
  const requestConfirmation = useConfirmation();
  const statusChange = useChangeMedicationStatus(medication.id);

  const confirmEnd = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('detail.endTitle', {name: medication.name}),
      message: t('detail.endMessage'),
      confirmTitle: t('detail.endConfirm'),
    });
    if (isConfirmed) {
      statusChange.mutate('ended');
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
      <WrapRow>
        <Button
          title={t(isActive ? 'detail.pause' : 'detail.resume')}
          icon={isActive ? CirclePause : CirclePlay}
          variant="tinted"
          isBusy={statusChange.isPending}
          style={styles.button}
          onPress={() => statusChange.mutate(isActive ? 'paused' : 'active')}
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
    </>
  );
};

const styles = StyleSheet.create({
  button: {flexGrow: 1, paddingHorizontal: SPACING.card},
});
