import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_BACKUP_MEGABYTES} from '../../features/backup/backupEnvelope';
import {usePickBackup} from '../../features/backup/backupHooks';
import {type EncryptedBackup} from '../../features/backup/backupRestore';
import {Button} from '../../shared/ui/buttons/Button';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {RestoreErrorBanner} from './RestoreErrorBanner';

type RestoreFileStepProps = {onPick: (file: EncryptedBackup) => void};

export const RestoreFileStep = ({onPick}: RestoreFileStepProps): ReactElement => {
  const {t} = useTranslation('backup');
  const selection = usePickBackup();

  return (
    <ScrollScreen
      title={t('restore.title')}
      footer={
        <Button
          title={t('restore.chooseFile')}
          isBusy={selection.isPending}
          onPress={() => selection.mutate(undefined, {onSuccess: file => file && onPick(file)})}
        />
      }>
      <RestoreErrorBanner error={selection.error} />
      <EmptyState
        icon={ArchiveRestore}
        title={t('restore.introTitle')}
        message={t('restore.intro', {maxMegabytes: MAX_BACKUP_MEGABYTES})}
      />
    </ScrollScreen>
  );
};
