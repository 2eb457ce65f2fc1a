import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_BACKUP_MEGABYTES} from '../../features/backup/backupEnvelope';
import {getBackupErrorCode} from '../../features/backup/backupError';
import {MAX_RECORD_MEGABYTES} from '../../features/backup/tablePage';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';

type RestoreErrorBannerProps = {error: Error | null};

/** Shows nothing for a wrong password, which the password field reports. */
export const RestoreErrorBanner = ({error}: RestoreErrorBannerProps): ReactElement | null => {
  const {t} = useTranslation('backup');
  const code = getBackupErrorCode(error) ?? 'unreadableFile';
  if (!error || code === 'wrongPassword') {
    return null;
  }
  return (
    <Gutter>
      <Banner
        tone="danger"
        title={t(`errors.${code}.title`)}
        message={t(`errors.${code}.message`, {
          maxMegabytes: MAX_BACKUP_MEGABYTES,
          maxRecordMegabytes: MAX_RECORD_MEGABYTES,
        })}
      />
    </Gutter>
  );
};
