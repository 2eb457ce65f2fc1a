import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import {EMERGENCY_NUMBERS} from '../../features/pharmacies/emergencyNumbers';
import {Avatar} from '../../shared/ui/Avatar';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {RowLayout} from '../../shared/ui/rows/RowLayout';

const SERVICES = [
  {service: 'emergency', hue: 'red'},
  {service: 'doctor', hue: 'blue'},
  {service: 'dutyLine', hue: 'indigo'},
] as const;

export const EmergencyNumbers = (): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const {dialNumber} = useExternalLinks();
  return (
    <View>
      {SERVICES.map(({service, hue}) => {
        const number = EMERGENCY_NUMBERS[service];
        const description = t(`emergency.${service}`);
        return (
          <Touchable
            key={service}
            aria-label={`${t('callNumber', {number})}, ${description}`}
            onPress={() => dialNumber(number)}>
            <RowLayout
              isCompact
              title={number}
              subtitle={description}
              indicator={<Avatar icon={Phone} hue={hue} shape="circle" size={40} />}
            />
          </Touchable>
        );
      })}
    </View>
  );
};
