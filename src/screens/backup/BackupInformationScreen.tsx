import BellRing from 'lucide-react-native/icons/bell-ring';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSystemBackupSize} from '../../features/backup/useSystemBackupSize';
import type {TabScreenProps} from '../../features/navigation/routes';
import {Banner} from '../../shared/ui/feedback/Banner';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {BackupSizeCard} from '../../widgets/backup/BackupSizeCard';

export const BackupInformationScreen = ({
  navigation,
}: TabScreenProps<'BackupInformation'>): ReactElement => {
  const {t} = useTranslation('more');
  const sizeQuery = useSystemBackupSize();

  return (
    <ScrollScreen title={t('backup.title')}>
      <Gutter>
        <Banner message={t('backup.introduction')} />
      </Gutter>
      <SectionHeading title={t('backup.systemHeading')} />
      <QueryContent query={sizeQuery}>{size => <BackupSizeCard size={size} />}</QueryContent>
      <SectionHeading title={t('backup.fileHeading')} />
      <RowGroup>
        <ActionRow
          icon={FileUp}
          title={t('backup.createFile')}
          onPress={() => navigation.navigate('BackupCreate')}
        />
        <ActionRow
          icon={FileDown}
          title={t('backup.restoreFile')}
          onPress={() => navigation.navigate('BackupRestore')}
        />
      </RowGroup>
      <Footnote text={t('backup.fileNote')} />
      <SectionHeading title={t('backup.adviceHeading')} />
      <RowGroup>
        <RowLayout
          icon={LockKeyhole}
          title={t('backup.screenLock.title')}
          subtitle={t('backup.screenLock.text')}
        />
        <RowLayout
          icon={BellRing}
          title={t('backup.afterRestore.title')}
          subtitle={t('backup.afterRestore.text')}
        />
      </RowGroup>
    </ScrollScreen>
  );
};
