import Bell from 'lucide-react-native/icons/bell';
import {type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getDiaryDefinition} from '../../features/diaries/diaryDefinitions';
import type {Diary} from '../../features/diaries/diaryEntry';
import {useSaveReminderSchedule} from '../../features/diaries/diaryHooks';
import {
  hasReminderEnded,
  type ReminderSchedule,
} from '../../features/diaries/measurementReminderRepository';
import {useReminderSetup} from '../../features/reminderSetup/useReminderSetup';
import {formatDate} from '../../shared/datetime/dateFormat';
import type {LocalTime} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SPACING} from '../../shared/theme/metrics';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {FieldRow} from '../../shared/ui/fields/FieldRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import {ReminderPermissionBanner} from '../reminders/ReminderPermissionBanner';

const MAX_TIME_COUNT = 8;

type ReminderSettingsProps = {diary: Diary; schedule: ReminderSchedule};

export const ReminderSettings = ({diary, schedule}: ReminderSettingsProps): ReactElement => {
  const {t, i18n} = useTranslation(['diaries', 'common']);
  const {today} = useCurrentTime();
  const setUpReminders = useReminderSetup();
  const {mutate: saveSchedule} = useSaveReminderSchedule(diary);
  const {defaultTime} = getDiaryDefinition(diary.type).reminder;
  const {times, endDate} = schedule;
  const hasEnded = hasReminderEnded(schedule, today);
  const isOn = times.length > 0 && !hasEnded;

  const saveTimes = (newTimes: LocalTime[]): void => saveSchedule({times: newTimes, endDate});
  const listOtherTimes = (time: LocalTime): LocalTime[] => times.filter(other => other !== time);
  const enableReminder = (): void =>
    saveSchedule(
      {times: hasEnded ? times : [defaultTime], endDate: null},
      {onSuccess: () => setUpReminders()},
    );

  return (
    <>
      {isOn && <ReminderPermissionBanner />}
      <RowGroup>
        <View>
          <SwitchRow
            icon={Bell}
            title={t('reminder.title')}
            subtitle={
              hasEnded && endDate
                ? t('reminder.ended', {date: formatDate(endDate, 'long', i18n.language)})
                : t('reminder.hint')
            }
            isOn={isOn}
            onChange={() => (isOn ? saveTimes([]) : enableReminder())}
          />
          {isOn && (
            <View style={styles.fields}>
              <FieldRow>
                {times.map((time, index) => (
                  <DateTimeField
                    key={index}
                    mode="time"
                    label={t('reminder.time', {number: index + 1})}
                    value={time}
                    onChange={newTime => saveTimes([...listOtherTimes(time), newTime])}
                    onClear={times.length > 1 ? () => saveTimes(listOtherTimes(time)) : undefined}
                  />
                ))}
                {times.length < MAX_TIME_COUNT && (
                  <DateTimeField
                    mode="time"
                    label={t('reminder.furtherTime')}
                    value={null}
                    placeholder={t('common:add')}
                    onChange={newTime => saveTimes([...times, newTime])}
                  />
                )}
              </FieldRow>
              <DateTimeField
                mode="date"
                label={t('reminder.endDate')}
                value={endDate}
                placeholder={t('reminder.noEndDate')}
                minimumDate={today}
                onChange={date => saveSchedule({times, endDate: date})}
                onClear={() => saveSchedule({times, endDate: null})}
              />
            </View>
          )}
        </View>
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  fields: {paddingHorizontal: SPACING.row, paddingBottom: SPACING.tight},
});
