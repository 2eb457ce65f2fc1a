import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';

type ErrorStateProps = {onRetry: () => void};

export const ErrorState = ({onRetry}: ErrorStateProps): ReactElement => {
  const {t} = useTranslation('common');
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('loadFailed.title')}
      message={t('loadFailed.message')}
      action={{title: t('retry'), onPress: onRetry}}
    />
  );
};
