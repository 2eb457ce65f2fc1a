import type {Vaccine} from '@apobell/contract/vaccines';
import {FlashList} from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {RootScreenProps} from '../../features/navigation/routes';
import type {VaccinationEditParams} from '../../features/vaccinations/vaccinationRouteParams';
import {useRecommendations, useVaccines} from '../../features/vaccinations/vaccinesApi';
import {searchVaccines} from '../../features/vaccinations/vaccineSearch';
import {SPACING} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/buttons/Button';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {Screen} from '../../shared/ui/layout/Screen';
import {CachedDataNotice} from '../../widgets/remote/CachedDataNotice';
import {RemoteContent} from '../../widgets/remote/RemoteContent';
import {VaccineRow} from '../../widgets/vaccinations/VaccineRow';

const MAX_SEARCH_LENGTH = 100;

export const VaccineListScreen = ({
  navigation,
  route,
}: RootScreenProps<'VaccineList'>): ReactElement => {
  const {t} = useTranslation('vaccinations');
  const isForReading = route.params?.isForReading ?? false;
  const [searchText, setSearchText] = useState('');
  const query = useVaccines();
  // Cached along with the list, so that every listed vaccine's information is readable offline.
  useRecommendations();

  const openForm = (params: VaccinationEditParams): void =>
    navigation.popTo('VaccinationEdit', params, {merge: true});

  const renderVaccine = (vaccine: Vaccine): ReactElement => {
    const openInfo = (): void =>
      navigation.navigate('VaccineInfo', {
        vaccineCode: vaccine.code,
        vaccineName: vaccine.name,
        diseaseCodes: vaccine.diseaseCodes,
      });
    return isForReading ? (
      <VaccineRow vaccine={vaccine} onPress={openInfo} />
    ) : (
      <VaccineRow vaccine={vaccine} onPress={() => openForm({vaccine})} onOpenInfo={openInfo} />
    );
  };

  return (
    <Screen title={t(isForReading ? 'list.title' : 'list.pickTitle')} background="surface">
      <Gutter style={styles.search}>
        <SearchField
          label={t('list.search')}
          value={searchText}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setSearchText}
        />
      </Gutter>
      <FlashList
        data={searchVaccines(query.data ?? [], searchText, t)}
        keyExtractor={vaccine => vaccine.code}
        renderItem={({item}) => renderVaccine(item)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={<CachedDataNotice query={query} />}
        ListEmptyComponent={
          <RemoteContent query={query}>
            {() => (
              <EmptyState
                icon={SearchX}
                title={t('list.empty.title')}
                message={t('list.empty.message')}
              />
            )}
          </RemoteContent>
        }
        ListFooterComponent={
          isForReading ? null : (
            <Button
              variant="link"
              icon={Pencil}
              title={t('add.type')}
              onPress={() => openForm({productName: searchText.trim()})}
            />
          )
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {paddingVertical: SPACING.chip},
});
