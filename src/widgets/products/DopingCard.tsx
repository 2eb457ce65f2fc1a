import type {Product} from '@apobell/contract/products';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getDopingStatus, hasRouteException} from '../../features/products/dopingStatus';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Card} from '../../shared/ui/layout/Card';
import {Decoration} from '../../shared/ui/layout/Decoration';

type DopingCardProps = {product: Product};

/** A product without a warning stays neutral in colour and icon, since it may still be prohibited. */
export const DopingCard = ({product}: DopingCardProps): ReactElement => {
  const {t} = useTranslation('products');
  const status = getDopingStatus(product);
  const isWarning = product.dopingWarning && !hasRouteException(product);
  return (
    <Card style={styles.card}>
      <Decoration>
        {isWarning ? <Icon icon={TriangleAlert} color="danger" /> : <Icon icon={Info} />}
      </Decoration>
      <View style={styles.texts}>
        <AppText variant="rowTitle">{t(`doping.${status}.title`)}</AppText>
        {product.dopingSubstances.length > 0 && (
          <AppText variant="button" color={isWarning ? 'danger' : 'textSecondary'}>
            {t('doping.substances', {substances: product.dopingSubstances.join(', ')})}
          </AppText>
        )}
        <AppText>{t(`doping.${status}.message`)}</AppText>
        <AppText variant="metadata" color="textSecondary">
          {t('doping.edition', {edition: product.dopingListEdition})}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row'},
  texts: {flex: 1, gap: SPACING.tight},
});
