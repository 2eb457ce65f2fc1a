import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {findPractice} from '../../features/prescriptions/practiceRepository';
import {usePractices} from '../../features/prescriptions/prescriptionHooks';
import {SPACING} from '../../shared/theme/metrics';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {PracticeCallButton} from './PracticeCallButton';

type PracticeCardProps = {medicationId: string; onPress: () => void};

export const PracticeCard = ({medicationId, onPress}: PracticeCardProps): ReactElement => {
  const {t} = useTranslation('prescriptions', {keyPrefix: 'practice'});
  const practice = findPractice(usePractices().data ?? [], medicationId);
  return (
    <RowGroup>
      <View>
        <ActionRow
          caption={t('caption')}
          title={practice?.name ?? t('add')}
          icon={Stethoscope}
          onPress={onPress}
        />
        {practice && <PracticeCallButton practice={practice} style={styles.call} />}
      </View>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  call: {margin: SPACING.row, marginTop: 0},
});
