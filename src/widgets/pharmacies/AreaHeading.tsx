import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {SearchResult} from '../../features/pharmacies/pharmacySearch';
import {useDataSources} from '../../features/sources/sourcesApi';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {WrapRow} from '../../shared/ui/layout/WrapRow';

type AreaHeadingProps = {result: SearchResult};

/** Names the area that the result covers, and marks demo data. */
export const AreaHeading = ({result: {mode, origin}}: AreaHeadingProps): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const isDemo = useDataSources().data?.some(source => source.isDemo);
  const title = origin.placeName
    ? t('area.place', {place: origin.placeName})
    : t(mode === 'lastArea' ? 'area.lastPosition' : 'area.position');
  useAnnouncement(mode === 'place' ? title : undefined);

  return (
    <WrapRow style={styles.heading}>
      <AppText role="heading" color={mode === 'otherArea' ? 'warning' : 'textSecondary'}>
        {mode === 'otherArea' ? t('area.other') : title}
      </AppText>
      {isDemo && (
        <AppText variant="chip" color="warning">
          {t('sources.demoLabel')}
        </AppText>
      )}
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    rowGap: 0,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.tight,
  },
});
