import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PinInput} from './PinInput';

type PinCreationProps = {onChoose: (pin: string) => void};

export const PinCreation = ({onChoose}: PinCreationProps): ReactElement => {
  const {t} = useTranslation('appLock');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  const handlePin = (pin: string): void => {
    if (firstPin === null) {
      setFirstPin(pin);
      setHasMismatch(false);
    } else if (pin === firstPin) {
      onChoose(pin);
    } else {
      setFirstPin(null);
      setHasMismatch(true);
    }
  };

  return (
    <PinInput
      instruction={t(firstPin === null ? 'pin.choose' : 'pin.repeat')}
      error={hasMismatch ? t('pin.mismatch') : undefined}
      onComplete={handlePin}
    />
  );
};
