import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import type {Agenda, ListedMeasurement} from '../../features/health/agenda';
import {useAgenda} from '../../features/health/useAgenda';
import type {TabScreenProps} from '../../features/navigation/routes';
import {useActiveProfile, useProfiles} from '../../features/profiles/useProfiles';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {toWallClockTime} from '../../shared/datetime/wallClockTime';
import {SegmentedTabs} from '../../shared/ui/buttons/SegmentedTabs';
import {Banner} from '../../shared/ui/feedback/Banner';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {DaySchedule} from '../../widgets/health/DaySchedule';
import {AsNeededSection} from '../../widgets/medications/today/AsNeededSection';
import {WeekStrip} from '../../widgets/medications/today/WeekStrip';
import {ProfileSwitcher} from '../../widgets/profiles/ProfileSwitcher';
import {ReminderPermissionBanner} from '../../widgets/reminders/ReminderPermissionBanner';
import {TimeZoneNotice} from '../../widgets/reminders/TimeZoneNotice';

export const TodayScreen = ({navigation, route}: TabScreenProps<'Today'>): ReactElement => {
  const {t} = useTranslation('today');
  const {currentTime, timeZone, today} = useCurrentTime();
  const profiles = useProfiles();
  const activeProfile = useActiveProfile();
  const {date: pinnedDate, scope = 'profile'} = route.params ?? {};
  const date = pinnedDate ?? today;
  const showsFamily = scope === 'family';
  const profileId = showsFamily ? undefined : activeProfile.id;
  const query = useAgenda({date, profileId, currentTime, timeZone});

  // Today's date is never pinned, so that the screen follows midnight.
  useEffect(() => {
    if (pinnedDate === today) {
      navigation.setParams({date: undefined});
    }
  }, [navigation, pinnedDate, today]);

  // A reading cannot be entered ahead, and one for an earlier day defaults to its due time.
  const openMeasurement = (measurement: ListedMeasurement): void =>
    navigation.navigate('DiaryEntry', {
      type: measurement.diaryType,
      profileId: measurement.profileId,
      entryId: measurement.entry?.id,
      recordedAt: measurement.date < today ? toWallClockTime(measurement) : undefined,
    });

  const renderAgenda = (agenda: Agenda): ReactElement => {
    const {
      slots,
      unscheduledMedications: [unscheduled],
    } = agenda;
    return (
      <>
        {slots.some(slot => slot.doses.some(dose => dose.reminderOn)) && (
          <ReminderPermissionBanner />
        )}
        {unscheduled && (
          <Gutter>
            <Banner
              tone="warning"
              message={t('unscheduled.message', {name: unscheduled.name})}
              action={{
                title: t('unscheduled.action'),
                onPress: () =>
                  navigation.navigate('MedicationEdit', {medicationId: unscheduled.id}),
              }}
            />
          </Gutter>
        )}
        <DaySchedule
          agenda={agenda}
          showsPerson={showsFamily}
          onOpenMedication={medicationId => navigation.navigate('MedicationDetail', {medicationId})}
          onOpenMeasurement={openMeasurement}
        />
        {slots.length === 0 && (
          <EmptyState
            icon={CalendarCheck}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              title: t('empty.action'),
              onPress: () => navigation.navigate('MedicationList'),
            }}
          />
        )}
        {agenda.date <= today && <AsNeededSection overview={agenda} />}
      </>
    );
  };

  return (
    <ScrollScreen title={t('title')} headerActions={!showsFamily && <ProfileSwitcher />}>
      <WeekStrip
        selectedDate={date}
        profileId={profileId}
        onSelect={selectedDate => navigation.setParams({date: selectedDate})}
      />
      {profiles.length > 1 && (
        <Gutter>
          <SegmentedTabs
            options={[
              {value: 'profile', title: activeProfile.name},
              {value: 'family', title: t('family')},
            ]}
            value={scope}
            onChange={selectedScope => navigation.setParams({scope: selectedScope})}
          />
        </Gutter>
      )}
      <TimeZoneNotice />
      <QueryContent query={query}>{renderAgenda}</QueryContent>
    </ScrollScreen>
  );
};
