import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  type DiaryFormSubject,
  useDiaryEntryForm,
} from '../../../features/diaries/form/useDiaryEntryForm';
import {Button} from '../../../shared/ui/buttons/Button';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';
import {Card} from '../../../shared/ui/layout/Card';
import {ScrollScreen} from '../../../shared/ui/layout/ScrollScreen';
import {OwnerRow} from '../../profiles/OwnerRow';
import {GlucoseUnitCard} from '../GlucoseUnitCard';
import {ReadingCards} from './ReadingCards';
import {WallClockField} from './WallClockField';

export const DiaryEntryForm = (subject: DiaryFormSubject): ReactElement => {
  const {t} = useTranslation(['diaries', 'common']);
  const {diary, entry} = subject;
  const {control, isSaving, saveEntry, deleteEntry} = useDiaryEntryForm(subject);
  const unit = useController({control, name: 'glucoseUnit'}).field;
  const recordedAt = useController({control, name: 'recordedAt'});

  return (
    <ScrollScreen
      title={t(`types.${diary.type}`)}
      footer={<Button title={t('common:save')} isBusy={isSaving} onPress={saveEntry} />}>
      <OwnerRow profileId={diary.profileId} />
      <ReadingCards control={control} subject={subject} />
      {/* Changing the unit keeps the typed number, which would alter a stored reading. */}
      {diary.type === 'bloodSugar' && !entry && (
        <GlucoseUnitCard value={unit.value} onChange={unit.onChange} />
      )}
      <Card>
        <WallClockField
          dateLabel={t(diary.type === 'migraine' ? 'form.startDate' : 'form.date')}
          timeLabel={t('form.time')}
          value={recordedAt.field.value}
          error={recordedAt.fieldState.error?.message}
          onChange={recordedAt.field.onChange}
        />
        <FormTextField control={control} name="note" label={t('form.note')} multiline />
      </Card>
      {entry && (
        <Button
          variant="dangerLink"
          icon={Trash}
          title={t('form.delete')}
          onPress={() => deleteEntry(entry.id)}
        />
      )}
    </ScrollScreen>
  );
};
