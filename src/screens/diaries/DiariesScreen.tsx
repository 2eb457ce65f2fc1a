import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {DIARY_TYPES} from '../../features/diaries/diaryDefinitions';
import {useLatestDiaryEntries} from '../../features/diaries/diaryHooks';
import type {TabScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {DiaryCard} from '../../widgets/diaries/DiaryCard';
import {OngoingAttackBanners} from '../../widgets/diaries/OngoingAttackBanners';
import {ProfileSwitcher} from '../../widgets/profiles/ProfileSwitcher';

export const DiariesScreen = ({navigation}: TabScreenProps<'Diaries'>): ReactElement => {
  const {t} = useTranslation('diaries');
  const profile = useActiveProfile();
  const {today} = useCurrentTime();
  const query = useLatestDiaryEntries(profile.id);

  return (
    <ScrollScreen title={t('title')} headerActions={<ProfileSwitcher />}>
      <OngoingAttackBanners
        profileId={profile.id}
        onOpenEntry={params => navigation.navigate('DiaryEntry', params)}
      />
      <QueryContent query={query}>
        {({entries, glucoseUnit}) =>
          DIARY_TYPES.map(type => (
            <DiaryCard
              key={type}
              type={type}
              latestEntry={entries.find(entry => entry.type === type)}
              glucoseUnit={glucoseUnit}
              today={today}
              onOpen={() => navigation.navigate('DiaryChart', {type})}
              onAddEntry={() => navigation.navigate('DiaryEntry', {type})}
            />
          ))
        }
      </QueryContent>
    </ScrollScreen>
  );
};
