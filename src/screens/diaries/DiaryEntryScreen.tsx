import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDiaryEntry} from '../../features/diaries/diaryHooks';
import type {RootScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Screen} from '../../shared/ui/layout/Screen';
import {DiaryEntryForm} from '../../widgets/diaries/form/DiaryEntryForm';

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
