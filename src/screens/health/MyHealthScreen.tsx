import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAgenda} from '../../features/health/useAgenda';
import {useHealthSummary} from '../../features/health/useHealthSummary';
import type {DoseSlot} from '../../features/medications/today/doseSlots';
import type {TabScreenProps} from '../../features/navigation/routes';
import {useActiveProfile, useProfiles} from '../../features/profiles/useProfiles';
import {useReminderStatus} from '../../features/reminders/useReminderStatus';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {ErrorState} from '../../shared/ui/feedback/ErrorState';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {GradientStatusBar} from '../../widgets/brand/GradientStatusBar';
import {LogoMark} from '../../widgets/brand/LogoMark';
import {ActiveMedications} from '../../widgets/health/ActiveMedications';
import {AgendaCard} from '../../widgets/health/AgendaCard';
import {HeaderCurve} from '../../widgets/health/HeaderCurve';
import {HeaderGradient} from '../../widgets/health/HeaderGradient';
import {NextDoseRow} from '../../widgets/health/NextDoseRow';
import {OpenDoses} from '../../widgets/health/OpenDoses';
import {RecordShortcuts} from '../../widgets/health/RecordShortcuts';
import {ToolShortcuts} from '../../widgets/health/ToolShortcuts';
import {AsNeededSection} from '../../widgets/medications/today/AsNeededSection';
import {ProfileSwitcher} from '../../widgets/profiles/ProfileSwitcher';
import {ReminderPermissionBanner} from '../../widgets/reminders/ReminderPermissionBanner';
import {TimeZoneNotice} from '../../widgets/reminders/TimeZoneNotice';

export const MyHealthScreen = ({navigation}: TabScreenProps<'MyHealth'>): ReactElement => {
  const {t} = useTranslation(['health', 'common', 'profiles']);
  const insets = useSafeAreaInsets();
  const profiles = useProfiles();
  const {id: profileId, name} = useActiveProfile();
  const {currentTime, timeZone, today} = useCurrentTime();
  const reminderStatus = useReminderStatus();
  const agendaQuery = useAgenda({date: today, currentTime, timeZone});
  const summaryQuery = useHealthSummary(profileId, today);
  const agenda = agendaQuery.data;
  const personName = profiles.length > 1 ? name : undefined;

  const openMedication = (medicationId: string): void =>
    navigation.navigate('MedicationDetail', {medicationId});
  const openSlot = (slot: DoseSlot): void =>
    navigation.navigate('Today', {
      date: slot.date,
      scope: slot.profileId === profileId ? 'profile' : 'family',
    });

  return (
    <View style={styles.page}>
      <GradientStatusBar />
      <HeaderGradient style={[styles.topRow, {paddingTop: insets.top + SPACING.gutter}]}>
        <View
          accessible
          role="heading"
          aria-label={t('common:tabs.HealthTab')}
          style={styles.wordmark}>
          <LogoMark size={28} />
          <AppText variant="pageTitle" color="textOnGradient" allowFontScaling={false}>
            Apobell
          </AppText>
        </View>
        <ProfileSwitcher
          sheetFooter={
            <Button
              title={t('profiles:add')}
              variant="tinted"
              onPress={() => navigation.navigate('ProfileEdit', {})}
            />
          }
        />
      </HeaderGradient>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <HeaderGradient style={styles.header}>
          {agenda && <OpenDoses agenda={agenda} onOpenMedication={openMedication} />}
          {agenda && <NextDoseRow overview={agenda} onOpenSlot={openSlot} />}
          <AgendaCard
            today={today}
            personName={personName}
            slots={agenda?.slots.filter(slot => slot.profileId === profileId)}
            onPress={() => navigation.navigate('Today')}
          />
          <HeaderCurve />
        </HeaderGradient>
        {(reminderStatus.kind === 'failed' ||
          (reminderStatus.kind === 'succeeded' && reminderStatus.plannedCount > 0)) && (
          <>
            <ReminderPermissionBanner />
            <TimeZoneNotice />
          </>
        )}
        {(agendaQuery.isError || summaryQuery.isError) && (
          <ErrorState
            onRetry={() => Promise.all([agendaQuery.refetch(), summaryQuery.refetch()])}
          />
        )}
        {agenda && <AsNeededSection overview={agenda} isCompact />}
        <SectionHeading title={t('records', {person: name})} />
        <RecordShortcuts
          navigation={navigation}
          profileId={profileId}
          summary={summaryQuery.data}
        />
        <ToolShortcuts navigation={navigation} />
        <ActiveMedications
          medications={summaryQuery.data?.activeMedications ?? []}
          onOpenMedication={openMedication}
          onOpenList={() => navigation.navigate('MedicationList')}
        />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1},
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
    paddingHorizontal: SPACING.card,
    paddingBottom: SPACING.gutter,
  },
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: 6},
  content: {gap: SPACING.gutter, paddingBottom: SPACING.section},
  header: {
    gap: SPACING.chip,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.tight,
    paddingBottom: 28,
  },
});
