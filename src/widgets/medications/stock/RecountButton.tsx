import Tally5 from 'lucide-react-native/icons/tally-5';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import type {Medication} from '../../../features/medications/medication';
import {Button} from '../../../shared/ui/buttons/Button';
import {Sheet} from '../../../shared/ui/overlays/Sheet';
import {RecountForm} from './RecountForm';

type RecountButtonProps = {medication: Medication; style?: StyleProp<ViewStyle>};

export const RecountButton = ({medication, style}: RecountButtonProps): ReactElement => {
  const {t} = useTranslation('stock', {keyPrefix: 'recount'});
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Button
        title={t('action')}
        icon={Tally5}
        variant="secondary"
        style={style}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('title')} isOpen={isOpen} onClose={closeSheet}>
        <RecountForm medication={medication} onSaved={closeSheet} />
      </Sheet>
    </>
  );
};
