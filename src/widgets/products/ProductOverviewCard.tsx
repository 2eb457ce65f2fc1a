import type {Product} from '@apobell/contract/products';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatPackDescription} from '../../features/products/productSummary';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Avatar} from '../../shared/ui/Avatar';
import {Badge} from '../../shared/ui/Badge';
import {Card} from '../../shared/ui/layout/Card';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {ProductPhotos} from './ProductPhotos';

/** Above this scale, a long substance name breaks in the middle of the word. */
const MAX_NAME_SCALE = 1.5;

type ProductOverviewCardProps = {product: Product};

export const ProductOverviewCard = ({product}: ProductOverviewCardProps): ReactElement => {
  const {t} = useTranslation('products');
  const packDescription = formatPackDescription(product);
  return (
    <Card>
      {product.photoUrls.length > 0 ? (
        <ProductPhotos paths={product.photoUrls} />
      ) : (
        <WrapRow style={styles.missingPhoto}>
          <Avatar name={product.name} recordId={product.id} />
          <AppText variant="metadata" color="textSecondary">
            {t('detail.missingPhoto')}
          </AppText>
        </WrapRow>
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="pageTitle" maxFontSizeMultiplier={MAX_NAME_SCALE}>
          {product.name}
        </AppText>
        {packDescription !== '' && (
          <AppText variant="value" color="textSecondary">
            {packDescription}
          </AppText>
        )}
      </View>
      {product.dopingWarning && (
        <Badge text={t('doping.badge')} icon={TriangleAlert} color="danger" fill="dangerTint" />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  missingPhoto: {gap: SPACING.gutter},
  texts: {gap: SPACING.tight},
});
