import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

import {SPACING} from '../../shared/theme/metrics';
import {RemoteImage} from '../remote/RemoteImage';

/** The visible part of the next photo shows that the row scrolls. */
const NEXT_PHOTO_INSET = 36;

type ProductPhotosProps = {paths: string[]};

export const ProductPhotos = ({paths}: ProductPhotosProps): ReactElement => {
  const {t} = useTranslation('products');
  const rowWidth = useWindowDimensions().width - 2 * SPACING.row;
  const width = paths.length > 1 ? rowWidth - NEXT_PHOTO_INSET : rowWidth;

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      decelerationRate="fast"
      snapToInterval={width + SPACING.chip}
      contentContainerStyle={styles.row}>
      {paths.map((path, index) => (
        <RemoteImage
          key={index}
          path={path}
          label={t('detail.photo', {number: index + 1, total: paths.length})}
          resizeMode="contain"
          style={[styles.photo, {width}]}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: {gap: SPACING.chip},
  photo: {aspectRatio: 10 / 7},
});
