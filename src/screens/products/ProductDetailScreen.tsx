import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import {useProductUsers} from '../../features/medications/useProductUsers';
import type {RootScreenProps} from '../../features/navigation/routes';
import {LEAFLET_SEARCH_URL} from '../../features/products/productDetails';
import {useProduct} from '../../features/products/productsApi';
import {useProfiles} from '../../features/profiles/useProfiles';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {ProductCabinetRows} from '../../widgets/cabinet/ProductCabinetRows';
import {DopingCard} from '../../widgets/products/DopingCard';
import {EquivalentProducts} from '../../widgets/products/EquivalentProducts';
import {PackExpiryBanner} from '../../widgets/products/PackExpiryBanner';
import {ProductFacts} from '../../widgets/products/ProductFacts';
import {ProductOverviewCard} from '../../widgets/products/ProductOverviewCard';
import {ProductSubstances} from '../../widgets/products/ProductSubstances';
import {ProductUsageRows} from '../../widgets/products/ProductUsageRows';
import {ProductUsersCard} from '../../widgets/products/ProductUsersCard';
import {ShortageBanner} from '../../widgets/products/ShortageBanner';
import {ProfileSheet} from '../../widgets/profiles/ProfileSheet';
import {CachedDataNotice} from '../../widgets/remote/CachedDataNotice';
import {RemoteContent} from '../../widgets/remote/RemoteContent';

/** The footer does not scroll, so larger text would take the content's height. */
const MAX_DISCLAIMER_SCALE = 1.3;

export const ProductDetailScreen = ({
  navigation,
  route,
}: RootScreenProps<'ProductDetail'>): ReactElement => {
  const {t} = useTranslation('products');
  const {productId, expiryDate, batch} = route.params;
  const {openWebsite} = useExternalLinks();
  const query = useProduct(productId);
  const profiles = useProfiles();
  const users = useProductUsers(productId);
  const [isProfileSheetOpen, setIsProfileSheetOpen] = useState(false);

  return (
    <ScrollScreen
      title={t('detail.title')}
      footer={
        <>
          {query.data && (
            <Button
              title={t('detail.addToMedication')}
              onPress={() => setIsProfileSheetOpen(true)}
            />
          )}
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_DISCLAIMER_SCALE}>
            {t('detail.disclaimer')}
          </AppText>
        </>
      }>
      <CachedDataNotice query={query} />
      <RemoteContent
        query={query}
        notFoundTexts={{title: t('notFound.title'), message: t('notFound.message', {productId})}}>
        {product => (
          <>
            <ProductOverviewCard product={product} />
            {expiryDate && (
              <Gutter>
                <PackExpiryBanner expiryDate={expiryDate} />
              </Gutter>
            )}
            {product.shortage && <ShortageBanner shortage={product.shortage} />}
            {product.activeIngredients.length > 0 && <ProductSubstances product={product} />}
            {users.length > 0 && <ProductUsersCard users={users} />}
            <ProductCabinetRows
              product={product}
              onOpenCabinet={() => navigation.push('Cabinet', {searchText: productId})}
              onAddPack={() =>
                navigation.push('CabinetPackEdit', {scannedPack: {product, expiryDate, batch}})
              }
            />
            <SectionHeading title={t('detail.usage')} />
            <ProductUsageRows
              product={product}
              onOpenDocument={document =>
                navigation.navigate('ProductDocument', {productId, document})
              }
              onSearchLeaflet={() => openWebsite(LEAFLET_SEARCH_URL)}
              onOpenVideo={videoUrl => navigation.navigate('ProductVideo', {videoUrl})}
            />
            {product.equivalentProducts.length > 0 && (
              <EquivalentProducts
                products={product.equivalentProducts}
                onSelect={id => navigation.push('ProductDetail', {productId: id})}
              />
            )}
            <ProductFacts product={product} />
            <SectionHeading title={t('doping.title')} />
            <DopingCard product={product} />
            <ProfileSheet
              title={t('detail.chooseProfile')}
              profiles={profiles}
              isOpen={isProfileSheetOpen}
              onSelect={profileId => navigation.navigate('MedicationEdit', {profileId, product})}
              onClose={() => setIsProfileSheetOpen(false)}
            />
          </>
        )}
      </RemoteContent>
    </ScrollScreen>
  );
};
