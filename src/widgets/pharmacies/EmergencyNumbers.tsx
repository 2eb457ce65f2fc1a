import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import {DUTY_SEARCH_URL, EMERGENCY_NUMBERS} from '../../features/pharmacies/emergencyNumbers';
import {Avatar} from '../../shared/ui/Avatar';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {RowLayout} from '../../shared/ui/rows/RowLayout';

const SERVICES = [
  {service: 'emergency', hue: 'red'},
  {service: 'doctor', hue: 'blue'},
  {service: 'mobileDutyLine', hue: 'indigo'},
  {service: 'landlineDutyLine', hue: 'indigo'},
] as const;

export const EmergencyNumbers = (): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const {dialNumber, openWebsite} = useExternalLinks();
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
      <Touchable
        role="link"
        aria-label={`aponet.de, ${t('emergency.dutySearch')}`}
        onPress={() => openWebsite(DUTY_SEARCH_URL)}>
        <RowLayout
          isCompact
          title="aponet.de"
          subtitle={t('emergency.dutySearch')}
          indicator={<Avatar icon={ExternalLink} hue="teal" shape="circle" size={40} />}
        />
      </Touchable>
    </View>
  );
};
