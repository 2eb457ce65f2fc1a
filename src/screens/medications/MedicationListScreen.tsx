import Grid from 'lucide-react-native/icons/grid-3x3';
import Pill from 'lucide-react-native/icons/pill';
import {Fragment, type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type MedicationStatus} from '../../features/medications/medication';
import {hasReminder, toMedicationInput} from '../../features/medications/medicationState';
import {
  type MedicationOverview,
  useMedicationOverviews,
} from '../../features/medications/useMedicationOverviews';
import type {TabScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {SavedPlanNotes} from '../../widgets/medicationPlans/SavedPlanNotes';
import {AddMedicationSheet, type EntryMethod} from '../../widgets/medications/AddMedicationSheet';
import {MedicationRow} from '../../widgets/medications/MedicationRow';
import {ProfileSwitcher} from '../../widgets/profiles/ProfileSwitcher';
import {ReminderPermissionBanner} from '../../widgets/reminders/ReminderPermissionBanner';

const STATUS_ORDER: MedicationStatus[] = ['active', 'paused', 'ended'];

export const MedicationListScreen = ({
  navigation,
}: TabScreenProps<'MedicationList'>): ReactElement => {
  const {t} = useTranslation(['medications', 'pillBox']);
  const profile = useActiveProfile();
  const query = useMedicationOverviews({profileId: profile.id});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  const entryActions: Record<EntryMethod, () => void> = {
    search: () => navigation.navigate('ProductPicker'),
    scan: () => navigation.navigate('Scanner', {purpose: 'medication'}),
    type: () => navigation.navigate('MedicationEdit', {profileId: profile.id}),
    plan: () => navigation.navigate('MedicationPlanScan'),
  };

  const renderSection = (status: MedicationStatus, overviews: MedicationOverview[]): ReactNode =>
    overviews.length > 0 && (
      <Fragment key={status}>
        <SectionHeading title={t(`status.${status}`)} />
        <RowGroup>
          {overviews.map(overview => (
            <MedicationRow
              key={overview.medication.id}
              {...overview}
              onPress={() =>
                navigation.navigate('MedicationDetail', {medicationId: overview.medication.id})
              }
            />
          ))}
        </RowGroup>
      </Fragment>
    );

  return (
    <ScrollScreen
      title={t('list.title')}
      headerActions={<ProfileSwitcher />}
      addAction={query.data?.length ? {label: t('list.add'), onPress: openSheet} : undefined}>
      {query.data?.some(
        ({medication}) =>
          medication.status === 'active' && hasReminder(toMedicationInput(medication)),
      ) && <ReminderPermissionBanner />}
      <QueryContent query={query}>
        {overviews =>
          overviews.length === 0 ? (
            <EmptyState
              icon={Pill}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage', {name: profile.name})}
              action={{title: t('list.add'), onPress: openSheet}}
            />
          ) : (
            STATUS_ORDER.map(status =>
              renderSection(
                status,
                overviews.filter(({medication}) => medication.status === status),
              ),
            )
          )
        }
      </QueryContent>
      {query.data?.some(({medication}) => medication.status === 'active') && (
        <RowGroup>
          <ActionRow
            icon={Grid}
            title={t('pillBox:title')}
            subtitle={t('pillBox:summary')}
            onPress={() => navigation.navigate('PillBox')}
          />
        </RowGroup>
      )}
      <SavedPlanNotes profileId={profile.id} />
      <AddMedicationSheet
        isOpen={isSheetOpen}
        onSelect={method => entryActions[method]()}
        onClose={() => setIsSheetOpen(false)}
      />
    </ScrollScreen>
  );
};
