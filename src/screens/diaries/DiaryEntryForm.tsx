import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {DiaryEntry, DiaryType} from '../../features/diaries/diaryEntry';
import type {GlucoseUnit} from '../../features/diaries/glucoseUnit';
import {useDiaryEntryForm} from '../../features/diaries/useDiaryEntryForm';
import type {Profile} from '../../features/profiles/profileRepository';
import {Button} from '../../shared/ui/buttons/Button';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Card} from '../../shared/ui/layout/Card';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {DiaryValueFields} from '../../widgets/diaries/form/DiaryValueFields';
import {RecordedAtField} from '../../widgets/diaries/form/RecordedAtField';
import {OwnerRow} from '../../widgets/profiles/OwnerRow';

type DiaryEntryFormProps = {
  profile: Profile;
  type: DiaryType;
  entry: DiaryEntry | null;
  glucoseUnit: GlucoseUnit;
};

export const DiaryEntryForm = ({
  profile,
  type,
  entry,
  glucoseUnit,
}: DiaryEntryFormProps): ReactElement => {
  const {t} = useTranslation(['diaries', 'common']);
  const diary = {profileId: profile.id, type};
  const {control, isSaving, saveEntry, deleteEntry} = useDiaryEntryForm(diary, entry, glucoseUnit);

  return (
    <ScrollScreen
      title={t(`types.${type}`)}
      footer={<Button title={t('common:save')} isBusy={isSaving} onPress={saveEntry} />}>
      <OwnerRow profileId={profile.id} />
      <DiaryValueFields
        control={control}
        diary={diary}
        glucoseUnit={glucoseUnit}
        isNewEntry={entry === null}
      />
      <Card>
        <RecordedAtField
          control={control}
          dateLabel={t(type === 'migraine' ? 'form.startDate' : 'form.date')}
        />
        <FormTextField control={control} name="note" label={t('form.note')} multiline />
      </Card>
      {entry && (
        <Button variant="dangerLink" icon={Trash} title={t('form.delete')} onPress={deleteEntry} />
      )}
    </ScrollScreen>
  );
};
