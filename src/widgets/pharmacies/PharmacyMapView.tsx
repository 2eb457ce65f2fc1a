import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {getZoomLevel} from '../../features/pharmacies/mapZoom';
import {
  listMapEntries,
  type PharmacyEntry,
  type PharmacyList,
} from '../../features/pharmacies/pharmacyList';
import {canServe} from '../../features/pharmacies/pharmacyStatus';
import {useMapLoading} from '../../features/pharmacies/useMapLoading';
import type {Coordinates} from '../../shared/dependencies/deviceServices';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {HiddenPharmacies} from './HiddenPharmacies';
import {PharmacyMap} from './PharmacyMap';
import {PharmacyRow} from './PharmacyRow';

type PharmacyMapViewProps = {
  list: PharmacyList;
  center: Coordinates;
  userPosition?: Coordinates;
  heading: ReactElement;
  notices: ReactElement;
  onOpen: (entry: PharmacyEntry) => void;
  onShowAll: () => void;
  onShowList: () => void;
};

export const PharmacyMapView = ({
  list,
  center,
  userPosition,
  heading,
  notices,
  onOpen,
  onShowAll,
  onShowList,
}: PharmacyMapViewProps): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const {colors} = useTheme();
  const {hasFailed, ...loadHandlers} = useMapLoading();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const entries = useMemo(() => listMapEntries(list), [list]);
  const selectedEntry =
    entries.find(entry => entry.pharmacy.id === selectedId) ??
    entries.find(entry => canServe(entry.status)) ??
    entries.at(0);

  return (
    <>
      <View style={[styles.map, {backgroundColor: colors.surfaceMuted}]}>
        <PharmacyMap
          {...loadHandlers}
          isInteractive
          entries={entries}
          center={{lat: center.lat, lon: center.lon}}
          zoomLevel={getZoomLevel(entries)}
          userPosition={userPosition}
          selectedMarkerId={selectedEntry?.pharmacy.id}
          onSelectMarker={setSelectedId}
        />
      </View>
      {/* Below the map, so that the provider's logo and attribution stay visible. */}
      <ScrollView style={styles.panel} keyboardShouldPersistTaps="handled">
        {heading}
        {hasFailed && (
          <Gutter>
            <Banner
              tone="warning"
              message={t('map.failed')}
              action={{title: t('map.showList'), onPress: onShowList}}
            />
          </Gutter>
        )}
        {selectedEntry ? (
          <PharmacyRow entry={selectedEntry} onOpen={onOpen} />
        ) : (
          <HiddenPharmacies counts={list.hiddenCounts} onShowAll={onShowAll} />
        )}
        {notices}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  map: {flex: 1, borderRadius: RADIUS.card, overflow: 'hidden'},
  panel: {flexGrow: 0, maxHeight: '50%', marginTop: SPACING.tight},
});
