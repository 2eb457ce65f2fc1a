import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {findDiaryEntry, readGlucoseUnit} from '../../features/diaries/diaryRepository';
import type {RootScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {usePersonalQuery} from '../../features/storage/usePersonalQuery';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Screen} from '../../shared/ui/layout/Screen';
import {DiaryEntryForm} from '../../widgets/diaries/form/DiaryEntryForm';

export const DiaryEntryScreen = ({route}: RootScreenProps<'DiaryEntry'>): ReactElement => {
  const {type, entryId} = route.params;
  const {t} = useTranslation('diaries');
  // A notification can change the active profile while the form is open.
  const [profile] = useState(useActiveProfile());
  const query = usePersonalQuery(['diaryEntry', profile.id, type, entryId], async reader => ({
    entry: entryId ? await findDiaryEntry(reader, {profileId: profile.id, type}, entryId) : null,
    glucoseUnit: await readGlucoseUnit(reader, profile.id),
  }));

  if (query.data === undefined) {
    return (
      <Screen title={t(`types.${type}`)}>
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return <DiaryEntryForm key={entryId ?? type} profile={profile} type={type} {...query.data} />;
};
