import type {Product} from '@apobell/contract/products';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {hasRouteException} from '../../features/products/dopingStatus';
import {formatPackDescription} from '../../features/products/productSummary';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Card} from '../../shared/ui/layout/Card';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {FormAvatar} from './FormAvatar';
import {ProductPhotos} from './ProductPhotos';

/** Above this scale, a long substance name breaks in the middle of the word. */
const MAX_NAME_SCALE = 1.5;

type ProductOverviewCardProps = {product: Product};

export const ProductOverviewCard = ({product}: ProductOverviewCardProps): ReactElement => {
  const {t} = useTranslation('products');
  const {form, formCategory} = product;
  const categoryName = formCategory === 'other' ? null : t(`formCategory.${formCategory}`);
  const packDescription = formatPackDescription({...product, form: form ?? categoryName});
  return (
    <Card>
      {product.photoUrls.length > 0 && <ProductPhotos paths={product.photoUrls} />}
      <AppText role="heading" variant="pageTitle" maxFontSizeMultiplier={MAX_NAME_SCALE}>
        {product.name}
      </AppText>
      {packDescription !== '' && (
        <View style={styles.form}>
          <Decoration>
            <FormAvatar category={formCategory} size={40} />
          </Decoration>
          <AppText variant="value" color="textSecondary" style={styles.description}>
            {packDescription}
          </AppText>
        </View>
      )}
      {product.dopingWarning &&
        (hasRouteException(product) ? (
          <Badge text={t('doping.noticeBadge')} icon={Info} />
        ) : (
          <Badge text={t('doping.badge')} icon={TriangleAlert} color="danger" fill="dangerTint" />
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  form: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter},
  description: {flex: 1},
});
