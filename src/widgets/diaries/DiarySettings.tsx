import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Diary, DiaryType} from '../../features/diaries/diaryEntry';
import {useSaveMeasurementReminder} from '../../features/diaries/diaryHooks';
import type {GlucoseUnit} from '../../features/diaries/glucoseUnit';
import {useReminderSetup} from '../../features/reminderSetup/useReminderSetup';
import type {LocalTime} from '../../shared/datetime/localDate';
import {SPACING} from '../../shared/theme/metrics';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import {ReminderPermissionBanner} from '../reminders/ReminderPermissionBanner';
import {GlucoseUnitField} from './GlucoseUnitField';

const DEFAULT_REMINDER_TIMES: Record<DiaryType, LocalTime> = {
  bloodPressure: '08:00',
  bloodSugar: '08:00',
  weight: '08:00',
  migraine: '20:00',
  menstrual: '20:00',
};

type DiarySettingsProps = {diary: Diary; reminderTime: LocalTime | null; glucoseUnit: GlucoseUnit};

export const DiarySettings = ({
  diary,
  reminderTime,
  glucoseUnit,
}: DiarySettingsProps): ReactElement => {
  const {t} = useTranslation('diaries');
  const setUpReminders = useReminderSetup();
  const {mutate: saveReminder} = useSaveMeasurementReminder(diary);
  const saveTime = (time: LocalTime | null): void =>
    saveReminder(time, {onSuccess: () => reminderTime === null && setUpReminders()});

  return (
    <>
      {reminderTime !== null && <ReminderPermissionBanner />}
      <RowGroup>
        <View>
          <SwitchRow
            icon={Bell}
            title={t('reminder.title')}
            isOn={reminderTime !== null}
            onChange={isOn => saveTime(isOn ? DEFAULT_REMINDER_TIMES[diary.type] : null)}
          />
          {reminderTime !== null && (
            <DateTimeField
              mode="time"
              label={t('reminder.time')}
              value={reminderTime}
              style={styles.time}
              onChange={saveTime}
            />
          )}
        </View>
        {diary.type === 'bloodSugar' && (
          <View style={styles.unit}>
            <GlucoseUnitField profileId={diary.profileId} glucoseUnit={glucoseUnit} />
          </View>
        )}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  time: {paddingHorizontal: SPACING.row, paddingBottom: SPACING.tight},
  unit: {paddingHorizontal: SPACING.row, paddingVertical: SPACING.card},
});
