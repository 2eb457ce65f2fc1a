import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useDiaryEntry} from '../../features/diaries/diaryHooks';
import {
  type DiaryFormSubject,
  useDiaryEntryForm,
} from '../../features/diaries/form/useDiaryEntryForm';
import type {RootScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {Button} from '../../shared/ui/buttons/Button';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Card} from '../../shared/ui/layout/Card';
import {Screen} from '../../shared/ui/layout/Screen';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {ReadingCards} from '../../widgets/diaries/form/ReadingCards';
import {WallClockField} from '../../widgets/diaries/form/WallClockField';
import {GlucoseUnitCard} from '../../widgets/diaries/GlucoseUnitCard';
import {OwnerRow} from '../../widgets/profiles/OwnerRow';

const DiaryEntryForm = (subject: DiaryFormSubject): ReactElement => {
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

export const DiaryEntryScreen = ({route}: RootScreenProps<'DiaryEntry'>): ReactElement => {
  const {type, entryId, profileId, recordedAt} = route.params;
  const {t} = useTranslation('diaries');
  // A notification can change the active profile while the form is open.
  const [initialProfile] = useState(useActiveProfile());
  const diary = {profileId: profileId ?? initialProfile.id, type};
  const query = useDiaryEntry(diary, entryId);

  if (query.data === undefined) {
    return (
      <Screen title={t(`types.${type}`)}>
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return (
    <DiaryEntryForm key={entryId ?? type} diary={diary} recordedAt={recordedAt} {...query.data} />
  );
};
