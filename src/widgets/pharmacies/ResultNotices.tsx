import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {type RemoteQuery, useRemoteQuery} from '../../features/api/useRemoteQuery';
import {isRosterValidAt} from '../../features/pharmacies/dutyPeriods';
import type {PharmacyList} from '../../features/pharmacies/pharmacyList';
import type {SearchResult} from '../../features/pharmacies/pharmacySearch';
import {canServe} from '../../features/pharmacies/pharmacyStatus';
import type {PositionControls} from '../../features/pharmacies/usePosition';
import {SOURCES_REQUEST} from '../../features/sources/sourcesApi';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {InlineEmptyState} from '../../shared/ui/feedback/InlineEmptyState';
import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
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

/** Says which area the result covers, and how far it can be relied on. */
export const ResultNotices = ({
  query,
  result: {mode, origin, dutyRosterValidUntil},
  list,
  statusTime,
  positionControls,
}: ResultNoticesProps): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const positionAction = usePositionAction(positionControls);
  const isDemo = useRemoteQuery(SOURCES_REQUEST).data?.some(source => source.isDemo);
  const isRosterValid = isRosterValidAt(dutyRosterValidUntil, statusTime);
  const hasServingEntry = list.entries.some(entry => !entry.isStoredCopy && canServe(entry.status));
  const areaTitle = origin.placeName
    ? t('area.place', {place: origin.placeName})
    : t(mode === 'lastArea' ? 'area.lastPosition' : 'area.position');
  useAnnouncement(mode === 'place' ? areaTitle : undefined);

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
      {!isRosterValid && <DutyLineBanner reason="dutyUnknown" />}
      {isRosterValid && !hasServingEntry && <DutyLineBanner reason="noneServing" />}
      <WrapRow style={styles.area}>
        <AppText role="heading" color={mode === 'otherArea' ? 'warning' : 'textSecondary'}>
          {mode === 'otherArea' ? t('area.other') : areaTitle}
        </AppText>
        {isDemo && (
          <AppText variant="chip" color="warning">
            {t('sources.demoLabel')}
          </AppText>
        )}
      </WrapRow>
    </View>
  );
};

const styles = StyleSheet.create({
  notices: {gap: SPACING.chip},
  area: {
    justifyContent: 'space-between',
    rowGap: 0,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.tight,
  },
});
