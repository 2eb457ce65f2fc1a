import FileLock from 'lucide-react-native/icons/file-lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDecimal} from '../../shared/numbers/decimalFormat';
import {Avatar} from '../../shared/ui/Avatar';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';

type BackupFileCardProps = {name: string; byteCount: number};

const formatFileSize = (byteCount: number, language: string): string => {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${formatDecimal(kilobytes / 1000, language, 1)} MB`;
};

export const BackupFileCard = ({name, byteCount}: BackupFileCardProps): ReactElement => {
  const {t, i18n} = useTranslation('backup');
  return (
    <RowGroup>
      <RowLayout
        leading={<Avatar icon={FileLock} hue="indigo" shape="square" />}
        title={name}
        subtitle={t('fileDetails', {size: formatFileSize(byteCount, i18n.language)})}
      />
    </RowGroup>
  );
};
