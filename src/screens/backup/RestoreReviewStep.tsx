import {useMutation} from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Images from 'lucide-react-native/icons/images';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getBackupErrorCode} from '../../features/backup/backupError';
import {type DecryptedBackup, restoreBackup} from '../../features/backup/backupRestore';
import {useProfiles} from '../../features/profiles/useProfiles';
import {useRequestNotificationPermission} from '../../features/reminders/useNotificationPermission';
import {useServices} from '../../features/services/ServicesContext';
import {formatDate} from '../../shared/datetime/dateFormat';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {BackupProfileList} from '../../widgets/backup/BackupProfileList';

type RestoreReviewStepProps = {
  backup: DecryptedBackup;
  /** Not called during onboarding, which the navigator leaves as soon as a profile exists. */
  onReplace: () => void;
};

export const RestoreReviewStep = ({backup, onReplace}: RestoreReviewStepProps): ReactElement => {
  const {t, i18n} = useTranslation('backup');
  const services = useServices();
  const showToast = useShowToast();
  const requestConfirmation = useConfirmation();
  const requestNotificationPermission = useRequestNotificationPermission();
  const currentNames = useProfiles().map(profile => profile.name);
  const hasProfile = currentNames.length > 0;
  const {date, time} = toLocalDateTime(new Date(backup.createdAt), services.clock.getTimeZone());
  useAnnouncement(t('contents.title'));

  const restoration = useMutation({
    mutationFn: async () => {
      const {hasReminders} = await restoreBackup(services, backup);
      showToast(t('review.succeeded'), 'success');
      if (hasProfile) {
        onReplace();
      }
      if (hasReminders) {
        await requestNotificationPermission();
      }
    },
    onError: error =>
      showToast(t(getBackupErrorCode(error) ? 'review.damaged' : 'review.failed'), 'danger'),
  });

  const confirmRestore = async (): Promise<void> => {
    const isConfirmed =
      !hasProfile ||
      (await requestConfirmation({
        title: t('review.confirmTitle'),
        message: t('review.confirmMessage', {names: currentNames.join(', ')}),
        confirmTitle: t('review.confirm'),
      }));
    if (isConfirmed) {
      restoration.mutate();
    }
  };

  return (
    <ScrollScreen
      title={t('restore.title')}
      footer={
        <Button
          title={t('review.submit')}
          isBusy={restoration.isPending || restoration.isSuccess}
          onPress={confirmRestore}
        />
      }>
      {hasProfile && (
        <Gutter>
          <Banner tone="warning" message={t('review.warning')} />
        </Gutter>
      )}
      <RowGroup>
        <RowLayout
          icon={CalendarClock}
          caption={t('review.created')}
          title={t('review.dateAndTime', {date: formatDate(date, 'long', i18n.language), time})}
        />
        {backup.photos.length > 0 && (
          <RowLayout
            icon={Images}
            caption={t('review.photos')}
            title={String(backup.photos.length)}
          />
        )}
      </RowGroup>
      <SectionHeading title={t('contents.title')} />
      <BackupProfileList profiles={backup.profiles} />
      <Footnote text={t('review.footnote')} />
    </ScrollScreen>
  );
};
