import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {undoAsNeededDose} from '../../features/intakes/asNeededIntakes';
import type {DueDose} from '../../features/intakes/dueDoses';
import {setIntakeReminder} from '../../features/intakes/scheduleRepository';
import type {TabScreenProps} from '../../features/navigation/routes';
import {useActiveProfile, useProfiles} from '../../features/profiles/useProfiles';
import {useReminderSetup} from '../../features/reminders/useReminderSetup';
import {usePersonalMutation} from '../../features/storage/usePersonalMutation';
import {usePersonalQuery} from '../../features/storage/usePersonalQuery';
import {type DailyOverview, readDailyOverview} from '../../features/today/dailyOverview';
import {useMarkDoses} from '../../features/today/useMarkDoses';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SegmentedTabs} from '../../shared/ui/buttons/SegmentedTabs';
import {Banner} from '../../shared/ui/feedback/Banner';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {ProfileSwitcher} from '../../widgets/profiles/ProfileSwitcher';
import {ReminderPermissionBanner} from '../../widgets/reminders/ReminderPermissionBanner';
import {TimeZoneNotice} from '../../widgets/reminders/TimeZoneNotice';
import {AsNeededCard} from '../../widgets/today/AsNeededCard';
import {DoseSchedule} from '../../widgets/today/DoseSchedule';
import {WeekStrip} from '../../widgets/today/WeekStrip';

export const TodayScreen = ({navigation, route}: TabScreenProps<'Today'>): ReactElement => {
  const {t} = useTranslation('today');
  const {currentTime, today} = useCurrentTime();
  const profiles = useProfiles();
  const activeProfile = useActiveProfile();
  const {date: pinnedDate, scope = 'profile'} = route.params ?? {};
  const date = pinnedDate ?? today;
  const showsFamily = scope === 'family';
  const profileId = showsFamily ? undefined : activeProfile.id;
  const profileNames = Object.fromEntries(profiles.map(({id, name}) => [id, name]));

  const query = usePersonalQuery(
    ['dailyOverview', date, profileId, currentTime],
    reader => readDailyOverview(reader, {date, profileId, currentTime}),
    {keepsPreviousData: true},
  );
  const markDoses = useMarkDoses();
  const setUpReminders = useReminderSetup();
  const reminderChange = usePersonalMutation(
    ({database}, {dose, isOn}: {dose: DueDose; isOn: boolean}) =>
      database.runTransaction(transaction => setIntakeReminder(transaction, dose, isOn)),
  );
  const asNeededUndo = usePersonalMutation(({clock, database}, logId: string) =>
    database.runTransaction(transaction => undoAsNeededDose(transaction, logId, clock)),
  );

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
