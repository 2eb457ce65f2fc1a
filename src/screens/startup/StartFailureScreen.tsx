import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDataDeletion} from '../../features/dataDeletion/useDataDeletion';
import type {RootScreenProps} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Card} from '../../shared/ui/layout/Card';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {EmergencyNumbers} from '../../widgets/pharmacies/EmergencyNumbers';

type StartFailureScreenProps = RootScreenProps<'StartFailure'> & {onRetry: () => void};

export const StartFailureScreen = ({
  navigation,
  onRetry,
}: StartFailureScreenProps): ReactElement => {
  const {t} = useTranslation(['common', 'more']);
  const {requestDeletion, isDeleting} = useDataDeletion();
  return (
    <ScrollScreen title="Apobell" isTabRoot>
      <Gutter>
        <Banner
          tone="danger"
          icon={DatabaseZap}
          title={t('startFailed.title')}
          message={t('startFailed.message')}
        />
        <Button title={t('retry')} onPress={onRetry} />
        <Button
          title={t('more:backup.restoreFile')}
          variant="tinted"
          onPress={() => navigation.navigate('BackupRestore', {isDatabaseUnreadable: true})}
        />
      </Gutter>
      <SectionHeading title={t('startFailed.urgentHelp')} />
      <Card>
        <EmergencyNumbers />
      </Card>
      <Button
        title={t('more:deletion.action')}
        variant="dangerLink"
        isBusy={isDeleting}
        onPress={requestDeletion}
      />
    </ScrollScreen>
  );
};
