import type {Vaccine} from '@apobell/contract/vaccines';
import {FlashList} from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import Syringe from 'lucide-react-native/icons/syringe';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {RootScreenProps} from '../../features/navigation/routes';
import {formatDiseaseNames} from '../../features/vaccinations/diseases';
import {useVaccineCatalogue} from '../../features/vaccinations/useVaccineCatalogue';
import type {VaccinePickParams} from '../../features/vaccinations/vaccinationRouteParams';
import {parseDiseaseQuery, searchVaccines} from '../../features/vaccinations/vaccineSearch';
import {SPACING} from '../../shared/theme/metrics';
import {Avatar} from '../../shared/ui/Avatar';
import {Button} from '../../shared/ui/buttons/Button';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {Screen} from '../../shared/ui/layout/Screen';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {VaccineRow} from '../../widgets/vaccinations/VaccineRow';

const MAX_SEARCH_LENGTH = 100;

export const VaccineListScreen = ({
  navigation,
  route,
}: RootScreenProps<'VaccineList'>): ReactElement => {
  const {t} = useTranslation('vaccinations');
  const isForReading = route.params?.isForReading ?? false;
  const [searchText, setSearchText] = useState('');
  const {vaccines} = useVaccineCatalogue();
  const diseaseCodes = isForReading ? [] : parseDiseaseQuery(searchText);

  const openForm = (pick: VaccinePickParams): void =>
    navigation.popTo('VaccinationEdit', {...pick, pack: route.params?.pack}, {merge: true});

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
          autoFocus={!isForReading}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setSearchText}
        />
      </Gutter>
      <FlashList
        data={searchVaccines(vaccines, searchText)}
        keyExtractor={vaccine => vaccine.code}
        renderItem={({item}) => renderVaccine(item)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          diseaseCodes.length > 0 ? (
            <View style={styles.diseaseRow}>
              <ActionRow
                isCompact
                leading={<Avatar icon={Syringe} hue="blue" shape="circle" />}
                title={formatDiseaseNames(diseaseCodes, t)}
                subtitle={t('list.withoutProduct')}
                onPress={() => openForm({diseaseCodes})}
              />
            </View>
          ) : null
        }
        ListEmptyComponent={
          diseaseCodes.length > 0 ? null : (
            <EmptyState
              icon={SearchX}
              title={t('list.empty.title')}
              message={t('list.empty.message')}
            />
          )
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
  diseaseRow: {paddingHorizontal: SPACING.tight},
});
