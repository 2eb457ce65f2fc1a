import Target from 'lucide-react-native/icons/target';
import type {ReactElement} from 'react';

import type {Diary} from '../../features/diaries/diaryEntry';
import {useSaveGlucoseUnit} from '../../features/diaries/diaryHooks';
import type {DiaryRecords} from '../../features/diaries/diaryRecords';
import type {ReminderSchedule} from '../../features/diaries/measurementReminderRepository';
import {describeTarget} from '../../features/diaries/target/targetText';
import {useDiaryTextOptions} from '../../features/diaries/useDiaryTextOptions';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {GlucoseUnitCard} from './GlucoseUnitCard';
import {ReminderSettings} from './ReminderSettings';

type DiarySettingsProps = {
  diary: Diary;
  records: DiaryRecords;
  schedule: ReminderSchedule;
  onEditTarget?: () => void;
};

export const DiarySettings = ({
  diary,
  records,
  schedule,
  onEditTarget,
}: DiarySettingsProps): ReactElement => {
  const options = useDiaryTextOptions(records.glucoseUnit);
  const {t} = options;
  const {mutate: saveUnit} = useSaveGlucoseUnit(diary.profileId);
  return (
    <>
      {onEditTarget && (
        <RowGroup>
          <ActionRow
            icon={Target}
            title={t('target.title')}
            subtitle={describeTarget(records, options).join('\n') || t('target.notSet')}
            onPress={onEditTarget}
          />
        </RowGroup>
      )}
      <ReminderSettings diary={diary} schedule={schedule} />
      {diary.type === 'bloodSugar' && (
        <GlucoseUnitCard value={records.glucoseUnit} onChange={saveUnit} />
      )}
    </>
  );
};
