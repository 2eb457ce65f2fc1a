import type {Locality} from '@apobell/contract/pharmacies';
import Cross from 'lucide-react-native/icons/cross';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {Keyboard, View} from 'react-native';

import {formatLocalityRegion} from '../../features/pharmacies/localityFormat';
import {ActionRow} from '../../shared/ui/rows/ActionRow';

type LocalityOptionsProps = {localities: Locality[]; onChoose: (locality: Locality) => void};

export const LocalityOptions = ({localities, onChoose}: LocalityOptionsProps): ReactElement => (
  <View>
    {localities.map(locality => (
      <ActionRow
        key={locality.pharmacyId ?? `${locality.name} ${locality.lat} ${locality.lon}`}
        isCompact
        icon={locality.pharmacyId ? Cross : MapPin}
        title={locality.name}
        subtitle={formatLocalityRegion(locality)}
        onPress={() => {
          Keyboard.dismiss();
          onChoose(locality);
        }}
      />
    ))}
  </View>
);
