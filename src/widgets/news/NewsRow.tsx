import type {NewsSummary} from '@apobell/contract/news';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {formatByline} from '../../features/news/articleFormat';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {SPACING} from '../../shared/theme/metrics';
import {REGULAR_WIDTH} from '../../shared/theme/useScaledWidth';
import {AppText} from '../../shared/ui/AppText';
import {Avatar} from '../../shared/ui/Avatar';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {RemoteImage} from '../remote/RemoteImage';

const THUMBNAIL_SIZE = 80;
/** With less room at the font scale, the headline wraps below the thumbnail. */
const MIN_HEADLINE_WIDTH = 160;
/** Above this scale, long German words break in the middle. */
const MAX_HEADLINE_SCALE = 1.6;

type NewsRowProps = {
  article: NewsSummary;
  /** A `featured` article has its image above the headline. */
  variant: 'featured' | 'compact';
  onPress: () => void;
};

export const NewsRow = ({article, variant, onPress}: NewsRowProps): ReactElement => {
  const {i18n} = useTranslation();
  const {clock} = useDependencies();
  const {fontScale} = useWindowDimensions();
  const byline = formatByline(article, clock.getTimeZone(), i18n.language);
  const isFeatured = variant === 'featured';

  return (
    <Touchable
      aria-label={`${article.title}, ${byline}`}
      onPress={onPress}
      style={[styles.row, !isFeatured && styles.compactRow]}>
      {article.imageUrl ? (
        <RemoteImage
          path={article.imageUrl}
          style={isFeatured ? styles.featuredImage : styles.thumbnail}
        />
      ) : (
        <Decoration minScaledWidth={REGULAR_WIDTH}>
          <Avatar icon={Newspaper} recordId={article.id} shape="square" size={THUMBNAIL_SIZE} />
        </Decoration>
      )}
      <View style={[styles.texts, !isFeatured && {flexBasis: MIN_HEADLINE_WIDTH * fontScale}]}>
        <AppText
          variant={isFeatured ? 'navigationTitle' : 'rowTitle'}
          maxFontSizeMultiplier={MAX_HEADLINE_SCALE}>
          {article.title}
        </AppText>
        <AppText variant="metadata" color="textSecondary" numberOfLines={2}>
          {byline}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {gap: SPACING.gutter, paddingHorizontal: SPACING.card, paddingBottom: SPACING.row},
  compactRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  featuredImage: {aspectRatio: 16 / 9},
  thumbnail: {width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE},
  texts: {flexGrow: 1, flexShrink: 1, gap: SPACING.tight},
});
