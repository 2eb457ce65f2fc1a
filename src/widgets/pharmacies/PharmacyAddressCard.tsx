import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatAddress, formatDistance} from '../../features/pharmacies/pharmacyFormat';
import type {PharmacyEntry} from '../../features/pharmacies/pharmacyList';
import {useFormatContext} from '../../features/pharmacies/useFormatContext';
import {useMapLoading} from '../../features/pharmacies/useMapLoading';
import {joinTexts} from '../../shared/text/joinTexts';
import {useTheme} from '../../shared/theme/ThemeContext';
import {Card} from '../../shared/ui/layout/Card';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {PharmacyMap} from './PharmacyMap';

const STREET_ZOOM_LEVEL = 15;
const TOWN_ZOOM_LEVEL = 11;

type PharmacyAddressCardProps = {entry: PharmacyEntry};

export const PharmacyAddressCard = ({entry}: PharmacyAddressCardProps): ReactElement => {
  const context = useFormatContext();
  const {colors} = useTheme();
  const {hasFailed, ...loadHandlers} = useMapLoading();
  const {t} = context;
  const {pharmacy, distanceKm} = entry;
  const {lat, lon, isPositionApproximate} = pharmacy;
  const notes = [
    distanceKm !== undefined &&
      t('detail.distance', {distance: formatDistance(pharmacy, distanceKm, context)}),
    isPositionApproximate && t('detail.approximatePosition'),
    hasFailed && t('map.failed'),
  ];
  return (
    <Card style={styles.card}>
      <View style={[styles.map, {backgroundColor: colors.surfaceMuted}]}>
        <PharmacyMap
          {...loadHandlers}
          isInteractive={false}
          entries={[entry]}
          center={{lat, lon}}
          zoomLevel={isPositionApproximate ? TOWN_ZOOM_LEVEL : STREET_ZOOM_LEVEL}
          selectedMarkerId={pharmacy.id}
        />
      </View>
      <RowLayout
        icon={MapPin}
        title={formatAddress(pharmacy, t)}
        subtitle={joinTexts(notes, '\n')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  map: {height: 150},
});
