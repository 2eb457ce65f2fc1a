import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import type {Practice} from '../../features/prescriptions/practiceRepository';
import {Button} from '../../shared/ui/buttons/Button';

type PracticeCallButtonProps = {practice: Practice; style?: StyleProp<ViewStyle>};

export const PracticeCallButton = ({
  practice: {name, phone},
  style,
}: PracticeCallButtonProps): ReactElement | null => {
  const {t} = useTranslation('stock', {keyPrefix: 'refill'});
  const {dialNumber} = useExternalLinks();
  if (phone === null) {
    return null;
  }
  return (
    <Button
      title={t('call')}
      label={t('callLabel', {name})}
      icon={Phone}
      variant="tinted"
      style={style}
      onPress={() => dialNumber(phone)}
    />
  );
};
