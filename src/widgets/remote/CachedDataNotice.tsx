import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RemoteQuery} from '../../features/core/api/useRemoteQuery';
import {formatDate} from '../../shared/datetime/dateFormat';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';

type CachedDataNoticeProps = {
  query: Pick<RemoteQuery<unknown>, 'failure' | 'fetchedAt' | 'refetchData'>;
};

/** Renders only when a request failed and cached data is shown in its stead. */
export const CachedDataNotice = ({query}: CachedDataNoticeProps): ReactElement | null => {
  const {t, i18n} = useTranslation('common');
  const {clock} = useDependencies();
  if (!query.failure || !query.fetchedAt) {
    return null;
  }
  const {date, time} = toLocalDateTime(new Date(query.fetchedAt), clock.getTimeZone());
  return (
    <Gutter>
      <Banner
        tone="warning"
        title={t(`remote.${query.failure}.title`)}
        message={t('remote.lastUpdated', {date: formatDate(date, 'medium', i18n.language), time})}
        action={{title: t('remote.refresh'), onPress: query.refetchData}}
      />
    </Gutter>
  );
};
