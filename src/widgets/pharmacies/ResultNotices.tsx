import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {RemoteQuery} from '../../features/core/api/useRemoteQuery';
import {getDutyNotice} from '../../features/pharmacies/dutyNotice';
import type {PharmacyList} from '../../features/pharmacies/pharmacyList';
import type {SearchResult} from '../../features/pharmacies/pharmacySearch';
import type {PositionControls} from '../../features/pharmacies/usePosition';
import {SPACING} from '../../shared/theme/metrics';
import {InlineEmptyState} from '../../shared/ui/feedback/InlineEmptyState';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {CachedDataNotice} from '../remote/CachedDataNotice';
import {DutyLineBanner} from './DutyLineBanner';
import {usePositionAction} from './usePositionAction';

type ResultNoticesProps = {
  query: RemoteQuery<unknown>;
  result: SearchResult;
  list: PharmacyList;
  statusTime: Date;
  positionControls: PositionControls;
};

/** Says how far the result can be relied on. */
export const ResultNotices = ({
  query,
  result: {mode, dutyRosterValidUntil},
  list,
  statusTime,
  positionControls,
}: ResultNoticesProps): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const positionAction = usePositionAction(positionControls);
  const dutyNotice = getDutyNotice(list.entries, dutyRosterValidUntil, statusTime);

  return (
    <View style={styles.notices}>
      <CachedDataNotice query={query} />
      {mode === 'lastArea' && (
        <Gutter>
          <InlineEmptyState
            icon={LocateOff}
            message={t('position.missing')}
            action={positionAction}
          />
        </Gutter>
      )}
      {dutyNotice && <DutyLineBanner reason={dutyNotice} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notices: {gap: SPACING.chip},
});
