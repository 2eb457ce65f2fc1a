import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {MIN_TARGET_SIZE} from '../../theme/metrics';
import {IconButton} from '../buttons/IconButton';

type ClearButtonProps = {fieldLabel: string; onPress: () => void};

export const ClearButton = ({fieldLabel, onPress}: ClearButtonProps): ReactElement => {
  const {t} = useTranslation('common');
  return (
    <IconButton
      icon={X}
      label={t('clearField', {field: fieldLabel})}
      style={styles.button}
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  button: {width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE},
});
