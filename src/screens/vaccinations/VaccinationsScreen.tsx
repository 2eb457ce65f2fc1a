import BookOpen from 'lucide-react-native/icons/book-open';
import Cake from 'lucide-react-native/icons/cake';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Syringe from 'lucide-react-native/icons/syringe';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {TabScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {useVaccinationRecords} from '../../features/vaccinations/useVaccinationRecords';
import type {VaccinationRecords} from '../../features/vaccinations/vaccinationRepository';
import type {VaccinationEditParams} from '../../features/vaccinations/vaccinationRouteParams';
import {NO_VACCINE} from '../../features/vaccinations/vaccinePick';
import {SegmentedTabs} from '../../shared/ui/buttons/SegmentedTabs';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {ActionSheet} from '../../shared/ui/overlays/ActionSheet';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {ProfileSwitcher} from '../../widgets/profiles/ProfileSwitcher';
import {CompletedReminders} from '../../widgets/vaccinations/CompletedReminders';
import {VaccinationHistory} from '../../widgets/vaccinations/VaccinationHistory';
import {VaccinationOverview} from '../../widgets/vaccinations/VaccinationOverview';
import {VaccinationReminders} from '../../widgets/vaccinations/VaccinationReminders';

const VIEWS = ['overview', 'byDate', 'byDisease'] as const;

export const VaccinationsScreen = ({navigation}: TabScreenProps<'Vaccinations'>): ReactElement => {
  const {t} = useTranslation('vaccinations');
  const {id: profileId, name, birthDate} = useActiveProfile();
  const query = useVaccinationRecords(profileId);
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]>();
  const view = selectedView ?? (birthDate ? 'overview' : 'byDate');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const openForm = (params: VaccinationEditParams): void =>
    navigation.navigate('VaccinationEdit', params);
  const showsEmptyHistory = view !== 'overview' && query.data?.vaccinations.length === 0;

  const renderView = (records: VaccinationRecords): ReactElement => {
    if (showsEmptyHistory) {
      return (
        <EmptyState
          icon={Syringe}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{title: t('add.title'), onPress: openSheet}}
        />
      );
    }
    if (view !== 'overview') {
      return (
        <VaccinationHistory
          vaccinations={records.vaccinations}
          grouping={view}
          onSelect={vaccinationId => openForm({vaccinationId})}
        />
      );
    }
    return birthDate ? (
      <VaccinationOverview
        key={profileId}
        profileId={profileId}
        birthDate={birthDate}
        records={records}
        onOpenForm={openForm}
        onOpenInfo={code =>
          navigation.navigate('VaccineInfo', {...NO_VACCINE, diseaseCodes: [code]})
        }
      />
    ) : (
      <EmptyState
        icon={Cake}
        title={t('overview.noBirthDate.title')}
        message={t('overview.noBirthDate.message', {name})}
        action={{
          title: t('overview.noBirthDate.action'),
          onPress: () => navigation.navigate('ProfileEdit', {profileId}),
        }}
      />
    );
  };

  return (
    <ScrollScreen
      title={t('title')}
      headerActions={<ProfileSwitcher />}
      addAction={
        query.data && !showsEmptyHistory ? {label: t('add.title'), onPress: openSheet} : undefined
      }>
      <QueryContent query={query}>
        {records => (
          <>
            <VaccinationReminders records={records} onOpenForm={openForm} />
            <Gutter>
              <SegmentedTabs
                options={VIEWS.map(value => ({value, title: t(`views.${value}`)}))}
                value={view}
                onChange={setSelectedView}
              />
            </Gutter>
            {renderView(records)}
            <CompletedReminders records={records} />
          </>
        )}
      </QueryContent>
      <RowGroup>
        <ActionRow
          icon={BookOpen}
          title={t('catalogue.title')}
          subtitle={t('catalogue.subtitle')}
          onPress={() => navigation.navigate('VaccinationCalendar')}
        />
        <ActionRow
          icon={List}
          title={t('list.title')}
          subtitle={t('list.subtitle')}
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
