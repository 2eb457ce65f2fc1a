import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useManualRefresh} from '../../features/core/api/useManualRefresh';
import type {TabScreenProps} from '../../features/navigation/routes';
import {roundCoordinates} from '../../features/pharmacies/distance';
import {
  buildFavouriteEntry,
  buildPharmacyList,
  type PharmacyEntry,
} from '../../features/pharmacies/pharmacyList';
import {useFavouritePharmacy} from '../../features/pharmacies/useFavouritePharmacy';
import {usePeriodicReload} from '../../features/pharmacies/usePeriodicReload';
import {usePharmacySearch} from '../../features/pharmacies/usePharmacySearch';
import {usePlaceInput} from '../../features/pharmacies/usePlaceInput';
import {usePosition} from '../../features/pharmacies/usePosition';
import {useProfiles} from '../../features/profiles/useProfiles';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SegmentedTabs} from '../../shared/ui/buttons/SegmentedTabs';
import {Screen} from '../../shared/ui/layout/Screen';
import {AreaHeading} from '../../widgets/pharmacies/AreaHeading';
import {PharmaciesFooter} from '../../widgets/pharmacies/PharmaciesFooter';
import {PharmacyFilters} from '../../widgets/pharmacies/PharmacyFilters';
import {PharmacyListView} from '../../widgets/pharmacies/PharmacyListView';
import {PharmacyMapView} from '../../widgets/pharmacies/PharmacyMapView';
import {PharmacyRow} from '../../widgets/pharmacies/PharmacyRow';
import {PlaceSearchBar} from '../../widgets/pharmacies/PlaceSearchBar';
import {ResultNotices} from '../../widgets/pharmacies/ResultNotices';
import {SearchPrompt} from '../../widgets/pharmacies/SearchPrompt';

const VIEW_MODES = ['list', 'map'] as const;

export const PharmaciesScreen = ({navigation}: TabScreenProps<'Pharmacies'>): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const {currentTime} = useCurrentTime();
  const hasProfile = useProfiles().length > 0;
  const placeInput = usePlaceInput();
  const positionControls = usePosition();
  const {position} = positionControls;
  const {query, result} = usePharmacySearch(placeInput.target, position);
  const [viewMode, setViewMode] = useState<(typeof VIEW_MODES)[number]>('list');
  const [isFiltered, setIsFiltered] = useState(true);
  const [chosenTime, setChosenTime] = useState<Date | null>(null);
  const laterTime = chosenTime && chosenTime > currentTime ? chosenTime : null;
  const statusTime = laterTime ?? currentTime;
  const isLaterTime = laterTime !== null;
  // Until the first response has arrived, it may still contain the favourite.
  const isLoading = position.kind === 'locating' || (!result && query.isFetching);
  const {favourite, refetchFavourite} = useFavouritePharmacy(
    result,
    !placeInput.target && !isLoading,
  );
  const list = useMemo(
    () => result && buildPharmacyList(result, {statusTime, isLaterTime, isFiltered, favourite}),
    [result, statusTime, isLaterTime, isFiltered, favourite],
  );

  const refetchData = (): void => {
    query.refetchData();
    refetchFavourite();
    if (!placeInput.target) {
      positionControls.refreshPosition();
    }
  };
  const refreshProps = useManualRefresh({...query, refetchData});
  usePeriodicReload({...query, refetchData});

  const openDetail = ({pharmacy, distanceKm, isSearched, snapshot}: PharmacyEntry): void =>
    navigation.navigate('PharmacyDetail', {
      ...(snapshot ?? {
        pharmacy,
        dutyRosterValidUntil: result?.dutyRosterValidUntil,
        cachedAt: query.failure ? query.fetchedAt : undefined,
      }),
      distanceKm: isSearched ? undefined : distanceKm,
      laterTime: laterTime?.toISOString(),
    });

  const renderContent = (): ReactElement => {
    if (!result || !list || placeInput.isIncomplete) {
      return (
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          {favourite && placeInput.text === '' && (
            <PharmacyRow
              entry={buildFavouriteEntry(favourite, {statusTime, isLaterTime})}
              onOpen={openDetail}
            />
          )}
          <SearchPrompt query={query} placeInput={placeInput} positionControls={positionControls} />
          <PharmaciesFooter />
        </ScrollView>
      );
    }
    const viewProps = {
      list,
      heading: <AreaHeading result={result} onChooseLocality={placeInput.chooseLocality} />,
      notices: (
        <ResultNotices
          query={query}
          result={result}
          list={list}
          statusTime={statusTime}
          positionControls={positionControls}
        />
      ),
      onOpen: openDetail,
      onShowAll: () => setIsFiltered(false),
    };
    // A new key returns the list to its nearest row.
    const listKey = JSON.stringify([roundCoordinates(result.origin), isFiltered, laterTime]);
    return viewMode === 'list' ? (
      <PharmacyListView key={listKey} {...viewProps} {...refreshProps} />
    ) : (
      <PharmacyMapView
        {...viewProps}
        center={result.origin}
        userPosition={position.kind === 'located' ? position.coordinates : undefined}
        onShowList={() => setViewMode('list')}
      />
    );
  };

  return (
    <Screen
      title={t('title')}
      isTabRoot={hasProfile}
      background="surface"
      headerActions={
        <View style={styles.viewSwitch}>
          <SegmentedTabs
            options={VIEW_MODES.map(value => ({value, title: t(`view.${value}`)}))}
            value={viewMode}
            onChange={setViewMode}
          />
        </View>
      }>
      <PlaceSearchBar placeInput={placeInput} positionControls={positionControls} />
      <PharmacyFilters
        isFiltered={isFiltered}
        laterTime={laterTime}
        onChangeFilter={setIsFiltered}
        onChangeLaterTime={setChosenTime}
      />
      <View style={styles.content}>{renderContent()}</View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  viewSwitch: {flex: 1, maxWidth: 160, marginVertical: 5},
  content: {flex: 1},
});
