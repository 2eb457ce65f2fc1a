import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ProfileSummary} from '../../features/backup/backupSummary';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {ProfileAvatar} from '../profiles/ProfileAvatar';

const COUNT_KEYS = ['medicationCount', 'vaccinationCount', 'diaryEntryCount'] as const;

type BackupProfileListProps = {profiles: ProfileSummary[]};

export const BackupProfileList = ({profiles}: BackupProfileListProps): ReactElement => {
  const {t} = useTranslation('backup');
  const formatCounts = (profile: ProfileSummary): string =>
    COUNT_KEYS.filter(key => profile[key] > 0)
      .map(key => t(`contents.${key}`, {count: profile[key]}))
      .join(', ') || t('contents.noRecords');

  return (
    <RowGroup>
      {profiles.map(profile => (
        <RowLayout
          key={profile.id}
          leading={<ProfileAvatar profile={profile} />}
          title={profile.name}
          subtitle={formatCounts(profile)}
        />
      ))}
    </RowGroup>
  );
};
