import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDiaryEntry} from '../../features/diaries/diaryHooks';
import type {RootScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Screen} from '../../shared/ui/layout/Screen';
import {DiaryEntryForm} from './DiaryEntryForm';

export const DiaryEntryScreen = ({route}: RootScreenProps<'DiaryEntry'>): ReactElement => {
  const {type, entryId} = route.params;
  const {t} = useTranslation('diaries');
  // A notification can change the active profile while the form is open.
  const [profile] = useState(useActiveProfile());
  const query = useDiaryEntry({profileId: profile.id, type}, entryId);

  if (query.data === undefined) {
    return (
      <Screen title={t(`types.${type}`)}>
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return <DiaryEntryForm key={entryId ?? type} profile={profile} type={type} {...query.data} />;
};
