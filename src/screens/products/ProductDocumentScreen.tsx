import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import FileX from 'lucide-react-native/icons/file-x';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {createChapterListHtml} from '../../features/documents/chapters';
import {escapeHtml} from '../../features/documents/escapeHtml';
import type {RootScreenProps} from '../../features/navigation/routes';
import {useProduct} from '../../features/products/productsApi';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {Screen} from '../../shared/ui/layout/Screen';
import {DocumentCacheNotice} from '../../widgets/documents/DocumentCacheNotice';
import {HtmlDocument} from '../../widgets/documents/HtmlDocument';
import {RemoteContent} from '../../widgets/remote/RemoteContent';

export const ProductDocumentScreen = ({
  route,
}: RootScreenProps<'ProductDocument'>): ReactElement => {
  const {t} = useTranslation('products');
  const {productId, document} = route.params;
  const query = useProduct(productId);
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t(`document.${document}`);
  const html = query.data?.[`${document}Html`];
  const chapterListHtml = useMemo(
    () =>
      createChapterListHtml(html ?? '', {
        introductionTitle: t('document.introduction'),
        isExpanded,
      }),
    [html, isExpanded, t],
  );

  return (
    <Screen
      title={title}
      background="surface"
      headerActions={
        chapterListHtml !== null && (
          <IconButton
            icon={isExpanded ? ChevronsDownUp : ChevronsUpDown}
            label={t(isExpanded ? 'document.collapseAll' : 'document.expandAll')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }>
      <DocumentCacheNotice query={query} />
      <RemoteContent query={query}>
        {product =>
          html ? (
            <HtmlDocument
              label={title}
              bodyHtml={`<h1>${escapeHtml(product.name)}</h1>${chapterListHtml ?? html}`}
            />
          ) : (
            <EmptyState
              icon={FileX}
              title={t('detail.missing')}
              message={t('document.missingMessage')}
            />
          )
        }
      </RemoteContent>
    </Screen>
  );
};
