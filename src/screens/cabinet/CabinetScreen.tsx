import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {usePacks} from '../../features/cabinet/cabinetHooks';
import type {RootScreenProps} from '../../features/navigation/routes';
import {SPACING} from '../../shared/theme/metrics';
import {AddButton} from '../../shared/ui/buttons/AddButton';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {Screen} from '../../shared/ui/layout/Screen';
import {ActionSheet} from '../../shared/ui/overlays/ActionSheet';
import {PackList} from '../../widgets/cabinet/PackList';

const MAX_SEARCH_LENGTH = 100;

export const CabinetScreen = ({navigation, route}: RootScreenProps<'Cabinet'>): ReactElement => {
  const {t} = useTranslation('cabinet');
  const query = usePacks();
  const [searchText, setSearchText] = useState(route.params?.searchText ?? '');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <Screen title={t('title')} background="surface">
      <QueryContent query={query}>
        {packs =>
          packs.length === 0 ? (
            <ScrollView contentContainerStyle={styles.emptyContent}>
              <EmptyState
                icon={BriefcaseMedical}
                title={t('empty.title')}
                message={t('empty.message')}
                action={{title: t('add.title'), onPress: openSheet}}
              />
            </ScrollView>
          ) : (
            <>
              <Gutter style={styles.search}>
                <SearchField
                  label={t('search')}
                  value={searchText}
                  maxLength={MAX_SEARCH_LENGTH}
                  onChangeText={setSearchText}
                />
              </Gutter>
              <PackList
                packs={packs}
                searchText={searchText}
                onSelect={packId => navigation.navigate('CabinetPackEdit', {packId})}
              />
              <AddButton label={t('add.title')} onPress={openSheet} />
            </>
          )
        }
      </QueryContent>
      <ActionSheet
        title={t('add.title')}
        actions={[
          {
            icon: ScanBarcode,
            title: t('scan.title'),
            subtitle: t('add.scanHint'),
            onPress: () => navigation.navigate('CabinetScan'),
          },
          {
            icon: Pencil,
            title: t('add.type'),
            subtitle: t('add.typeHint'),
            onPress: () => navigation.navigate('CabinetPackEdit', {}),
          },
        ]}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {paddingVertical: SPACING.chip},
  emptyContent: {flexGrow: 1},
});
