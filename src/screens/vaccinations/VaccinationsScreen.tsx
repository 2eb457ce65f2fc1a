import BookOpen from 'lucide-react-native/icons/book-open';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Syringe from 'lucide-react-native/icons/syringe';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {TabScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {useVaccinationRecords} from '../../features/vaccinations/useVaccinationRecords';
import type {VaccinationEditParams} from '../../features/vaccinations/vaccinationRouteParams';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {ActionSheet} from '../../shared/ui/overlays/ActionSheet';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {ProfileSwitcher} from '../../widgets/profiles/ProfileSwitcher';
import {VaccinationHistory} from '../../widgets/vaccinations/VaccinationHistory';
import {VaccinationReminders} from '../../widgets/vaccinations/VaccinationReminders';

export const VaccinationsScreen = ({navigation}: TabScreenProps<'Vaccinations'>): ReactElement => {
  const {t} = useTranslation('vaccinations');
  const query = useVaccinationRecords(useActiveProfile().id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const openForm = (params: VaccinationEditParams): void =>
    navigation.navigate('VaccinationEdit', params);
  const isEmpty = query.data?.vaccinations.length === 0;

  return (
    <ScrollScreen
      title={t('title')}
      headerActions={<ProfileSwitcher />}
      addAction={query.data && !isEmpty ? {label: t('add.title'), onPress: openSheet} : undefined}>
      <QueryContent query={query}>
        {records => (
          <>
            <VaccinationReminders records={records} onOpenForm={openForm} />
            {isEmpty ? (
              <EmptyState
                icon={Syringe}
                title={t('empty.title')}
                message={t('empty.message')}
                action={{title: t('add.title'), onPress: openSheet}}
              />
            ) : (
              <VaccinationHistory
                vaccinations={records.vaccinations}
                onSelect={vaccinationId => openForm({vaccinationId})}
              />
            )}
          </>
        )}
      </QueryContent>
      <RowGroup>
        <ActionRow
          icon={BookOpen}
          title={t('catalogue.title')}
          subtitle={t('catalogue.subtitle')}
          onPress={() => navigation.navigate('VaccineList', {isForReading: true})}
        />
      </RowGroup>
      <Footnote text={t('notOfficial')} />
      <ActionSheet
        title={t('add.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {icon: List, title: t('add.fromList'), onPress: () => navigation.navigate('VaccineList')},
          {
            icon: ScanBarcode,
            title: t('add.scan'),
            onPress: () => navigation.navigate('Scanner', {purpose: 'vaccination'}),
          },
          {icon: Pencil, title: t('add.type'), onPress: () => openForm({})},
        ]}
      />
    </ScrollScreen>
  );
};
