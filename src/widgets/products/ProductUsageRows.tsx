import type {Product} from '@apobell/contract/products';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FileText from 'lucide-react-native/icons/file-text';
import GlassWater from 'lucide-react-native/icons/glass-water';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {listMissingContent} from '../../features/products/productDetails';
import type {ProductDocumentParams} from '../../features/products/productRouteParams';
import {getVideoHost} from '../../features/products/videoPlayer';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';

const DOCUMENT_ROWS = [
  {document: 'leaflet', icon: BookOpenText},
  {document: 'insert', icon: FileText},
] as const;

type ProductUsageRowsProps = {
  product: Product;
  onOpenDocument: (document: ProductDocumentParams['document']) => void;
  onSearchLeaflet: () => void;
  onOpenVideo: (videoUrl: string) => void;
};

export const ProductUsageRows = ({
  product,
  onOpenDocument,
  onSearchLeaflet,
  onOpenVideo,
}: ProductUsageRowsProps): ReactElement => {
  const {t} = useTranslation('products');
  const {intakeAdvice, videoUrls} = product;
  const missingContent = listMissingContent(product).map(kind => t(`missingContent.${kind}`));
  return (
    <>
      <RowGroup>
        {intakeAdvice !== null && (
          <RowLayout icon={GlassWater} caption={t('detail.intakeAdvice')} title={intakeAdvice} />
        )}
        {DOCUMENT_ROWS.filter(({document}) => product[`${document}Html`]).map(
          ({document, icon}) => (
            <ActionRow
              key={document}
              icon={icon}
              title={t(`document.${document}`)}
              onPress={() => onOpenDocument(document)}
            />
          ),
        )}
        {videoUrls.map((videoUrl, index) => {
          const host = getVideoHost(videoUrl);
          return (
            <ActionRow
              key={index}
              icon={CirclePlay}
              title={
                videoUrls.length > 1
                  ? t('video.numberedTitle', {number: index + 1})
                  : t('video.title')
              }
              subtitle={host ? t('video.host', {host}) : undefined}
              onPress={() => onOpenVideo(videoUrl)}
            />
          );
        })}
        {!product.leafletHtml && (
          <ActionRow
            role="link"
            icon={BookOpenText}
            title={t('leafletSearch.title')}
            subtitle={t('leafletSearch.subtitle')}
            onPress={onSearchLeaflet}
          />
        )}
      </RowGroup>
      {missingContent.length > 0 && (
        <Footnote text={t('missingContent.message', {names: missingContent.join(', ')})} />
      )}
    </>
  );
};
