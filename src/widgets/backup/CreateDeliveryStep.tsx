import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share-2';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type DeliveryMethod} from '../../features/backup/backupDelivery';
import {useDeliverBackup} from '../../features/backup/backupHooks';
import {useDiscardGuard} from '../../features/core/forms/useDiscardGuard';
import type {SharedFile} from '../../features/sharing/sharedFiles';
import {useSharedFileCleanup} from '../../features/sharing/useSharedFileCleanup';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {BackupFileCard} from './BackupFileCard';

type CreateDeliveryStepProps = {file: SharedFile};

export const CreateDeliveryStep = ({file}: CreateDeliveryStepProps): ReactElement => {
  const {t} = useTranslation(['backup', 'common']);
  const [status, setStatus] = useState<'unsaved' | 'saved' | 'shared'>('unsaved');
  const {closeForm} = useDiscardGuard(status === 'unsaved');
  const delivery = useDeliverBackup(file);
  const deliverFile = (method: DeliveryMethod): void =>
    delivery.mutate(method, {onSuccess: result => result !== 'cancelled' && setStatus(result)});
  const statusTitle = t(`delivery.${status}.title`);
  // A banner announces itself, except in the info tone.
  useAnnouncement(status === 'saved' ? undefined : statusTitle);
  useSharedFileCleanup();

  const saveButton = (
    <Button
      title={t('delivery.save')}
      icon={Download}
      variant={status === 'unsaved' ? 'primary' : 'tinted'}
      isDisabled={delivery.isPending}
      onPress={() => deliverFile('save')}
    />
  );

  return (
    <ScrollScreen
      title={t('create.title')}
      footer={
        status === 'unsaved' ? saveButton : <Button title={t('common:done')} onPress={closeForm} />
      }>
      <Gutter>
        <Banner
          tone={status === 'saved' ? 'success' : 'info'}
          title={statusTitle}
          message={t(`delivery.${status}.message`)}
        />
      </Gutter>
      <BackupFileCard name={file.name} byteCount={file.content.length} />
      <Gutter>
        {status !== 'unsaved' && saveButton}
        <Button
          title={t('delivery.share')}
          icon={Share}
          variant="tinted"
          isDisabled={delivery.isPending}
          onPress={() => deliverFile('share')}
        />
      </Gutter>
      <Footnote text={t('delivery.footnote')} />
    </ScrollScreen>
  );
};
