import type {ProductShortage} from '@apobell/contract/shortages';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RemoteQuery} from '../../features/core/api/useRemoteQuery';
import {formatDate} from '../../shared/datetime/dateFormat';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';

type ShortageListNoticeProps = {query: RemoteQuery<ProductShortage[]>};

/** Names the shortages as the part that is missing or outdated: the rest needs no connection. */
export const ShortageListNotice = ({
  query: {failure, fetchedAt, refetchData},
}: ShortageListNoticeProps): ReactElement | null => {
  const {t, i18n} = useTranslation(['prescriptions', 'common']);
  const {timeZone} = useCurrentTime();
  if (!failure) {
    return null;
  }
  const fetchDate = fetchedAt && toLocalDateTime(new Date(fetchedAt), timeZone).date;
  const message = fetchDate
    ? t('shortage.outdated', {date: formatDate(fetchDate, 'medium', i18n.language)})
    : t('shortage.unknown');
  return (
    <Gutter>
      <Banner
        icon={CloudOff}
        message={message}
        action={{title: t('common:retry'), onPress: refetchData}}
      />
    </Gutter>
  );
};
