import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useSetIntakeReminder,
  useUndoAsNeededDose,
} from '../../features/medications/intakes/intakeHooks';
import {type DailyOverview} from '../../features/medications/today/dailyOverview';
import {useDailyOverview} from '../../features/medications/today/useDailyOverview';
import {useMarkDoses} from '../../features/medications/today/useMarkDoses';
import type {TabScreenProps} from '../../features/navigation/routes';
import {useActiveProfile, useProfiles} from '../../features/profiles/useProfiles';
import {useReminderSetup} from '../../features/reminderSetup/useReminderSetup';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SegmentedTabs} from '../../shared/ui/buttons/SegmentedTabs';
import {Banner} from '../../shared/ui/feedback/Banner';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {AsNeededCard} from '../../widgets/medications/today/AsNeededCard';
import {DoseSchedule} from '../../widgets/medications/today/DoseSchedule';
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
  const profileNames = Object.fromEntries(profiles.map(({id, name}) => [id, name]));

  const query = useDailyOverview({date, profileId, currentTime, timeZone});
  const markDoses = useMarkDoses();
  const setUpReminders = useReminderSetup();
  const reminderChange = useSetIntakeReminder();
  const asNeededUndo = useUndoAsNeededDose();

  // Today's date is never pinned, so that the screen follows midnight.
  useEffect(() => {
    if (pinnedDate === today) {
      navigation.setParams({date: undefined});
    }
  }, [navigation, pinnedDate, today]);

  const renderOverview = ({
    slots,
    asNeededEntries,
    unscheduledMedications: [unscheduled],
  }: DailyOverview): ReactElement => (
    <>
      {slots.some(slot => slot.doses.some(dose => dose.reminderOn)) && <ReminderPermissionBanner />}
      {unscheduled && (
        <Gutter>
          <Banner
            tone="warning"
            message={t('unscheduled.message', {name: unscheduled.name})}
            action={{
              title: t('unscheduled.action'),
              onPress: () => navigation.navigate('MedicationEdit', {medicationId: unscheduled.id}),
            }}
          />
        </Gutter>
      )}
      {slots.length === 0 && (
        <EmptyState
          icon={CalendarCheck}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{title: t('empty.action'), onPress: () => navigation.navigate('MedicationList')}}
        />
      )}
      <DoseSchedule
        slots={slots}
        profileNames={profileNames}
        showsPerson={showsFamily}
        onMark={markDoses}
        onChangeReminder={change =>
          reminderChange.mutate(change, {onSuccess: change.isOn ? setUpReminders : undefined})
        }
        onOpenMedication={medicationId => navigation.navigate('MedicationDetail', {medicationId})}
      />
      {date <= today && asNeededEntries.length > 0 && (
        <>
          <SectionHeading title={t('asNeeded.title')} />
          {asNeededEntries.map(entry => (
            <AsNeededCard
              key={entry.medication.id}
              entry={entry}
              date={date}
              personName={profileNames[entry.medication.profileId]}
              showsPerson={showsFamily}
              onUndo={asNeededUndo.mutate}
            />
          ))}
        </>
      )}
    </>
  );

  return (
    <ScrollScreen title={t('title')} headerActions={!showsFamily && <ProfileSwitcher />}>
      <WeekStrip
        selectedDate={date}
        today={today}
        datesWithDoses={query.data?.datesWithDoses ?? []}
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
      <QueryContent query={query}>{renderOverview}</QueryContent>
    </ScrollScreen>
  );
};
