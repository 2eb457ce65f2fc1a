import {useIsFocused} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useListedPlanRow} from '../../features/medicationPlans/useListedPlanRow';
import {getLatestRegimen} from '../../features/medications/medicationState';
import {hasSchedule} from '../../features/medications/regimen/regimen';
import {
  type MedicationOverview,
  useMedicationOverviews,
} from '../../features/medications/useMedicationOverviews';
import type {TabScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {SPACING} from '../../shared/theme/metrics';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {Banner} from '../../shared/ui/feedback/Banner';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Card} from '../../shared/ui/layout/Card';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {PlanWordingCard} from '../../widgets/medicationPlans/PlanWordingCard';
import {CourseFigures} from '../../widgets/medications/CourseFigures';
import {IntakeHistorySection} from '../../widgets/medications/IntakeHistorySection';
import {MedicationFacts} from '../../widgets/medications/MedicationFacts';
import {MedicationHeading} from '../../widgets/medications/MedicationHeading';
import {MedicationStatusActions} from '../../widgets/medications/MedicationStatusActions';
import {StockSection} from '../../widgets/medications/stock/StockSection';
import {TimelineEventSection} from '../../widgets/medications/TimelineEventSection';
import {PracticeCard} from '../../widgets/prescriptions/PracticeCard';

export const MedicationDetailScreen = ({
  navigation,
  route,
}: TabScreenProps<'MedicationDetail'>): ReactElement => {
  const {t} = useTranslation(['medications', 'common']);
  const {medicationId} = route.params;
  const activeProfile = useActiveProfile();
  const query = useMedicationOverviews({medicationId});
  const planRow = useListedPlanRow(medicationId);
  const isFocused = useIsFocused();
  const isDeleted = query.data?.length === 0;
  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  const openForm = (): void => navigation.navigate('MedicationEdit', {medicationId});
  const openRefill = (): void => navigation.navigate('Refill', {medicationId});

  const renderContent = (overview: MedicationOverview): ReactElement => {
    const {medication} = overview;
    const scope = medication.profileId === activeProfile.id ? 'profile' : 'family';
    return (
      <>
        <Card style={styles.summary}>
          <MedicationHeading medication={medication} />
          {!hasSchedule(getLatestRegimen(medication)) && (
            <Banner
              tone="warning"
              icon={CalendarClock}
              title={t('schedule.missing')}
              message={t('detail.missingSchedule')}
              action={{title: t('detail.chooseSchedule'), onPress: openForm}}
            />
          )}
          <CourseFigures medication={medication} />
          <MedicationStatusActions medication={medication} />
        </Card>
        <MedicationFacts
          medication={medication}
          onOpenProduct={productId => navigation.navigate('ProductDetail', {productId})}
        />
        {planRow && <PlanWordingCard row={planRow} />}
        <StockSection overview={overview} onOpenRefill={openRefill} />
        <PracticeCard
          medicationId={medicationId}
          onPress={() => navigation.navigate('PracticeEdit', {medicationId})}
        />
        <TimelineEventSection medication={medication} />
        <IntakeHistorySection
          medicationId={medicationId}
          onSelectDate={date => navigation.navigate('Today', {date, scope})}
        />
      </>
    );
  };

  return (
    <ScrollScreen
      title={t('detail.title')}
      headerActions={
        <IconButton icon={Pencil} label={t('common:edit')} color="accent" onPress={openForm} />
      }>
      <QueryContent query={query}>
        {([overview]) => overview && renderContent(overview)}
      </QueryContent>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  summary: {gap: SPACING.card},
});
