import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Images from 'lucide-react-native/icons/images';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRestoreBackup} from '../../features/backup/backupHooks';
import {type DecryptedBackup} from '../../features/backup/backupRestore';
import {useProfiles} from '../../features/profiles/useProfiles';
import {formatDate} from '../../shared/datetime/dateFormat';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {BackupProfileList} from './BackupProfileList';

type RestoreReviewStepProps = {
  backup: DecryptedBackup;
  isDatabaseUnreadable: boolean;
  /** Not called during onboarding, which the navigator leaves as soon as a profile exists. */
  onReplace: () => void;
};

export const RestoreReviewStep = ({
  backup,
  isDatabaseUnreadable,
  onReplace,
}: RestoreReviewStepProps): ReactElement => {
  const {t, i18n} = useTranslation('backup');
  const {clock} = useDependencies();
  const requestConfirmation = useConfirmation();
  const currentNames = useProfiles().map(profile => profile.name);
  const hasProfile = currentNames.length > 0;
  const {date, time} = toLocalDateTime(new Date(backup.createdAt), clock.getTimeZone());
  useAnnouncement(t('contents.title'));

  const restoration = useRestoreBackup(backup, () => hasProfile && onReplace());

  const confirmRestore = async (): Promise<void> => {
    const isConfirmed =
      !(hasProfile || isDatabaseUnreadable) ||
      (await requestConfirmation({
        title: t('review.confirmTitle'),
        message: isDatabaseUnreadable
          ? t('review.confirmUnreadable')
          : t('review.confirmMessage', {names: currentNames.join(', ')}),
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
        <Button title={t('review.submit')} isBusy={restoration.isBusy} onPress={confirmRestore} />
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
