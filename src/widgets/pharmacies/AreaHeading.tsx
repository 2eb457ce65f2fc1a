import type {Locality} from '@apobell/contract/pharmacies';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {SearchResult} from '../../features/pharmacies/pharmacySearch';
import {useIsDemoData} from '../../features/pharmacies/useIsDemoData';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {LocalityOptions} from './LocalityOptions';

type AreaHeadingProps = {result: SearchResult; onChooseLocality: (locality: Locality) => void};

/** Names the area that the result covers, offers its namesakes, and marks demo data. */
export const AreaHeading = ({
  result: {mode, origin, response},
  onChooseLocality,
}: AreaHeadingProps): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const isDemo = useIsDemoData();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {placeName, locality} = origin;
  const title = placeName
    ? t('area.place', {place: placeName})
    : t(mode === 'lastArea' ? 'area.lastPosition' : 'area.position');
  const suggestions = mode === 'place' ? (response.suggestions ?? []) : [];
  useAnnouncement(mode === 'place' ? title : undefined);

  return (
    <WrapRow style={styles.heading}>
      <View style={styles.titles}>
        <AppText role="heading" color={mode === 'otherArea' ? 'warning' : 'textSecondary'}>
          {mode === 'otherArea' ? t('area.other') : title}
        </AppText>
        {locality && !locality.district.includes(locality.town ?? locality.name) && (
          <AppText variant="metadata" color="textSecondary">
            {locality.district}
          </AppText>
        )}
      </View>
      {suggestions.length > 0 && (
        <Button
          title={t('search.otherPlace')}
          variant="link"
          style={styles.link}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isDemo && (
        <AppText variant="chip" color="warning">
          {t('sources.demoLabel')}
        </AppText>
      )}
      <Sheet
        title={t('search.choosePlace')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        <LocalityOptions
          localities={suggestions}
          onChoose={suggestion => {
            setIsSheetOpen(false);
            onChooseLocality(suggestion);
          }}
        />
      </Sheet>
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
  titles: {flexShrink: 1},
  link: {paddingHorizontal: 0},
});
