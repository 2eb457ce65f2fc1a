import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDiaryTarget} from '../../features/diaries/diaryHooks';
import type {RootScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Screen} from '../../shared/ui/layout/Screen';
import {TargetForm} from '../../widgets/diaries/form/TargetForm';

export const DiaryTargetScreen = ({route}: RootScreenProps<'DiaryTarget'>): ReactElement => {
  const {t} = useTranslation('diaries');
  // A notification can change the active profile while the form is open.
  const [diary] = useState({profileId: useActiveProfile().id, type: route.params.type});
  const query = useDiaryTarget(diary);

  return query.data ? (
    <TargetForm diary={diary} {...query.data} />
  ) : (
    <Screen title={t('target.title')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
};
