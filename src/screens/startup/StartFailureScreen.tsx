import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../shared/ui/feedback/EmptyState';

type StartFailureScreenProps = {onRetry: () => void};

export const StartFailureScreen = ({onRetry}: StartFailureScreenProps): ReactElement => {
  const {t} = useTranslation('common');
  return (
    <EmptyState
      icon={DatabaseZap}
      title={t('startFailed.title')}
      message={t('startFailed.message')}
      action={{title: t('retry'), onPress: onRetry}}
    />
  );
};
