import type {Product} from '@apobell/contract/products';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FileText from 'lucide-react-native/icons/file-text';
import GlassWater from 'lucide-react-native/icons/glass-water';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ProductDocumentParams} from '../../features/products/productRouteParams';
import {getVideoHost} from '../../features/products/videoPlayer';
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
  onOpenVideo: (videoUrl: string) => void;
};

export const ProductUsageRows = ({
  product,
  onOpenDocument,
  onOpenVideo,
}: ProductUsageRowsProps): ReactElement => {
  const {t} = useTranslation('products');
  const {intakeAdvice, videoUrls} = product;
  return (
    <RowGroup>
      <RowLayout
        icon={GlassWater}
        caption={t('detail.intakeAdvice')}
        title={intakeAdvice ?? t('detail.missingIntakeAdvice')}
      />
      {DOCUMENT_ROWS.map(({document, icon}) =>
        product[`${document}Html`] ? (
          <ActionRow
            key={document}
            icon={icon}
            title={t(`document.${document}`)}
            onPress={() => onOpenDocument(document)}
          />
        ) : (
          <RowLayout
            key={document}
            icon={icon}
            caption={t(`document.${document}`)}
            title={t('detail.missing')}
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
      {videoUrls.length === 0 && (
        <RowLayout icon={CirclePlay} caption={t('video.title')} title={t('detail.missing')} />
      )}
    </RowGroup>
  );
};
