import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {RemoteQuery} from '../../features/core/api/useRemoteQuery';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {SkeletonList} from '../../shared/ui/feedback/SkeletonList';

const FAILURE_ICONS = {offline: WifiOff, unavailable: CloudOff, notFound: SearchX};

type RemoteContentProps<Data> = {
  query: RemoteQuery<Data>;
  /** For a record that may never have existed. By default, it is described as removed. */
  notFoundTexts?: {title: string; message: string};
  children: (data: Data) => ReactNode;
};

/** Renders the loading, offline and error states of a request that has no data yet. */
export const RemoteContent = <Data,>({
  query,
  notFoundTexts,
  children,
}: RemoteContentProps<Data>): ReactNode => {
  const {t} = useTranslation('common');
  const {data, failure, refetchData} = query;
  if (data !== undefined) {
    return children(data);
  }
  if (!failure) {
    return <SkeletonList />;
  }
  return (
    <EmptyState
      icon={FAILURE_ICONS[failure]}
      title={t(`remote.${failure}.title`)}
      message={t(`remote.${failure}.message`)}
      {...(failure === 'notFound' && notFoundTexts)}
      action={{title: t('retry'), onPress: refetchData}}
    />
  );
};
