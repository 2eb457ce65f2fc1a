import Activity from 'lucide-react-native/icons/activity';
import FileText from 'lucide-react-native/icons/file-text';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {describeHealthSummary} from '../../features/health/summaryText';
import {useHealthSummary} from '../../features/health/useHealthSummary';
import type {TabScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {useReminderStatus} from '../../features/reminders/useReminderStatus';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {ErrorState} from '../../shared/ui/feedback/ErrorState';
import {GradientStatusBar} from '../../widgets/brand/GradientStatusBar';
import {LogoMark} from '../../widgets/brand/LogoMark';
import {AgendaCard} from '../../widgets/health/AgendaCard';
import {HeaderCurve} from '../../widgets/health/HeaderCurve';
import {HeaderGradient} from '../../widgets/health/HeaderGradient';
import {NextDoseCard} from '../../widgets/health/NextDoseCard';
import {ShortcutCard} from '../../widgets/health/ShortcutCard';
import {ProfileSwitcher} from '../../widgets/profiles/ProfileSwitcher';
import {ReminderPermissionBanner} from '../../widgets/reminders/ReminderPermissionBanner';
import {TimeZoneNotice} from '../../widgets/reminders/TimeZoneNotice';

export const MyHealthScreen = ({navigation}: TabScreenProps<'MyHealth'>): ReactElement => {
  const {t, i18n} = useTranslation(['health', 'common', 'profiles']);
  const insets = useSafeAreaInsets();
  const {id: profileId} = useActiveProfile();
  const {today} = useCurrentTime();
  const reminderStatus = useReminderStatus();
  const query = useHealthSummary(profileId, today);
  const summary = query.data;
  const texts = summary && describeHealthSummary(summary, today, i18n);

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
          <NextDoseCard
            doses={summary?.doses ?? []}
            onOpenDate={date => navigation.navigate('Today', {date})}
          />
          <AgendaCard
            today={today}
            doses={summary?.doses}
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
        {query.isError && <ErrorState onRetry={() => query.refetch()} />}
        <ShortcutCard
          title={t('medication.title')}
          summary={texts?.medication}
          icon={Pill}
          hue="blue"
          emptyState={
            summary?.medicationCount === 0 && {
              message: t('medication.empty'),
              label: t('medication.add'),
              onAdd: () => navigation.navigate('MedicationEdit', {profileId}),
            }
          }
          onPress={() => navigation.navigate('MedicationList')}
        />
        <ShortcutCard
          title={t('vaccinations.title')}
          summary={texts?.vaccinations}
          icon={Syringe}
          hue="teal"
          emptyState={
            summary?.vaccinationCount === 0 && {
              message: t('vaccinations.empty'),
              label: t('vaccinations.add'),
              onAdd: () => navigation.navigate('VaccinationEdit', {}),
            }
          }
          onPress={() => navigation.navigate('Vaccinations')}
        />
        <ShortcutCard
          title={t('diaries.title')}
          summary={texts?.diaries}
          icon={Activity}
          hue="magenta"
          emptyState={
            summary &&
            !summary.latestDiaryEntry && {
              message: t('diaries.empty'),
              label: t('diaries.add'),
              onAdd: () => navigation.navigate('Diaries'),
            }
          }
          onPress={() => navigation.navigate('Diaries')}
        />
        <ShortcutCard
          title={t('report.title')}
          summary={t('report.summary')}
          icon={FileText}
          hue="orange"
          onPress={() => navigation.navigate('Report')}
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
    gap: SPACING.gutter,
    paddingHorizontal: SPACING.card,
    paddingTop: SPACING.tight,
    paddingBottom: 28,
  },
});
