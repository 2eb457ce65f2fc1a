import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {TabScreenProps} from '../../features/navigation/routes';
import {useProfiles} from '../../features/profiles/useProfiles';
import {formatDate} from '../../shared/datetime/dateFormat';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {ProfileAvatar} from '../../widgets/profiles/ProfileAvatar';

export const ProfilesScreen = ({navigation}: TabScreenProps<'Profiles'>): ReactElement => {
  const {t, i18n} = useTranslation('profiles');
  const profiles = useProfiles();
  return (
    <ScrollScreen
      title={t('title')}
      addAction={{label: t('add'), onPress: () => navigation.navigate('ProfileEdit', {})}}>
      <RowGroup>
        {profiles.map(profile => (
          <ActionRow
            key={profile.id}
            title={profile.name}
            subtitle={
              profile.birthDate
                ? t('bornOn', {date: formatDate(profile.birthDate, 'long', i18n.language)})
                : undefined
            }
            label={t('editLabel', {name: profile.name})}
            leading={<ProfileAvatar profile={profile} size={48} />}
            onPress={() => navigation.navigate('ProfileEdit', {profileId: profile.id})}
          />
        ))}
      </RowGroup>
      <Footnote text={t('explanation')} />
    </ScrollScreen>
  );
};
