import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {RemoteQuery} from '../../features/core/api/useRemoteQuery';
import {getDutyNotice} from '../../features/pharmacies/dutyNotice';
import {isEarlyClosingDay} from '../../features/pharmacies/openingHours';
import {formatRosterAge} from '../../features/pharmacies/pharmacyFormat';
import {canServeNearby, type PharmacyList} from '../../features/pharmacies/pharmacyList';
import type {SearchResult} from '../../features/pharmacies/pharmacySearch';
import {useFormatContext} from '../../features/pharmacies/useFormatContext';
import type {PositionControls} from '../../features/pharmacies/usePosition';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Banner} from '../../shared/ui/feedback/Banner';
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
  result: {mode, origin, response, dutyRosterValidUntil},
  list,
  statusTime,
  positionControls,
}: ResultNoticesProps): ReactElement => {
  const context = useFormatContext();
  const {t} = context;
  const positionAction = usePositionAction(positionControls);
  const dutyNotice = getDutyNotice(list.entries, dutyRosterValidUntil, statusTime);
  const needsDutyLine = dutyNotice && !list.entries.some(canServeNearby);
  const {locality, placeName, searchText} = origin;
  const rosterLine = [
    dutyNotice && !needsDutyLine && t('dutyUnknown.title'),
    response.dutyRosterUpdatedAt &&
      formatRosterAge(new Date(response.dutyRosterUpdatedAt), context),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.notices}>
      {rosterLine !== '' && (
        <AppText variant="metadata" color="textSecondary" style={styles.rosterLine}>
          {rosterLine}
        </AppText>
      )}
      {mode === 'place' && locality?.correction && (
        <Gutter>
          <Banner
            message={t(`search.${locality.correction}`, {text: searchText, place: placeName})}
          />
        </Gutter>
      )}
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
      {isEarlyClosingDay(statusTime) && (
        <Gutter>
          <Banner message={t('earlyClosing')} />
        </Gutter>
      )}
      {needsDutyLine && <DutyLineBanner reason={dutyNotice} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notices: {gap: SPACING.chip},
  rosterLine: {paddingHorizontal: SPACING.card},
});
