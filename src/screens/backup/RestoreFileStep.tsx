import {useMutation} from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_BACKUP_MEGABYTES} from '../../features/backup/backupEnvelope';
import {type EncryptedBackup, pickBackup} from '../../features/backup/backupRestore';
import {useServices} from '../../features/services/ServicesContext';
import {Button} from '../../shared/ui/buttons/Button';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {RestoreErrorBanner} from '../../widgets/backup/RestoreErrorBanner';

type RestoreFileStepProps = {onPick: (file: EncryptedBackup) => void};

export const RestoreFileStep = ({onPick}: RestoreFileStepProps): ReactElement => {
  const {t} = useTranslation('backup');
  const services = useServices();
  const selection = useMutation({
    mutationFn: () => pickBackup(services),
    onSuccess: file => file && onPick(file),
  });

  return (
    <ScrollScreen
      title={t('restore.title')}
      footer={
        <Button
          title={t('restore.chooseFile')}
          isBusy={selection.isPending}
          onPress={() => selection.mutate()}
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
