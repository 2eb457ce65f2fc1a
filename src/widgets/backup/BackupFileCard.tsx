import FileLock from 'lucide-react-native/icons/file-lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatByteCount} from '../../shared/numbers/byteCount';
import {Avatar} from '../../shared/ui/Avatar';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';

type BackupFileCardProps = {name: string; byteCount: number};

export const BackupFileCard = ({name, byteCount}: BackupFileCardProps): ReactElement => {
  const {t, i18n} = useTranslation('backup');
  return (
    <RowGroup>
      <RowLayout
        leading={<Avatar icon={FileLock} hue="indigo" shape="square" />}
        title={name}
        subtitle={t('fileDetails', {size: formatByteCount(byteCount, i18n.language)})}
      />
    </RowGroup>
  );
};
