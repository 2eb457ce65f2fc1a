import type {ReactElement} from 'react';

import type {Diary, DiaryType} from '../../features/diaries/diaryEntry';
import type {GlucoseUnit} from '../../features/diaries/glucoseUnit';
import type {ReminderSchedule} from '../../features/diaries/measurementReminderRepository';
import type {LocalTime} from '../../shared/datetime/localDate';
import {Card} from '../../shared/ui/layout/Card';
import {GlucoseUnitField} from './GlucoseUnitField';
import {ReminderSettings} from './ReminderSettings';

const DEFAULT_REMINDER_TIMES: Record<DiaryType, LocalTime> = {
  bloodPressure: '08:00',
  bloodSugar: '08:00',
  weight: '08:00',
  migraine: '20:00',
  menstrual: '20:00',
};

type DiarySettingsProps = {diary: Diary; schedule: ReminderSchedule; glucoseUnit: GlucoseUnit};

export const DiarySettings = ({diary, schedule, glucoseUnit}: DiarySettingsProps): ReactElement => (
  <>
    <ReminderSettings
      diary={diary}
      schedule={schedule}
      defaultTime={DEFAULT_REMINDER_TIMES[diary.type]}
    />
    {diary.type === 'bloodSugar' && (
      <Card>
        <GlucoseUnitField profileId={diary.profileId} glucoseUnit={glucoseUnit} />
      </Card>
    )}
  </>
);
