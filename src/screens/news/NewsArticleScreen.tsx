import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import type {TabScreenProps} from '../../features/navigation/routes';
import {createArticleHtml, formatByline} from '../../features/news/articleFormat';
import {useNewsArticle} from '../../features/news/newsApi';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {SPACING} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/buttons/Button';
import {Screen} from '../../shared/ui/layout/Screen';
import {DocumentCacheNotice} from '../../widgets/documents/DocumentCacheNotice';
import {HtmlDocument} from '../../widgets/documents/HtmlDocument';
import {RemoteContent} from '../../widgets/remote/RemoteContent';

export const NewsArticleScreen = ({route}: TabScreenProps<'NewsArticle'>): ReactElement => {
  const {t, i18n} = useTranslation('news');
  const {clock} = useDependencies();
  const {openWebsite} = useExternalLinks();
  const query = useNewsArticle(route.params.articleId);
  const link = query.data?.link;

  return (
    <Screen title={t('article.title')} background="surface">
      <DocumentCacheNotice query={query} />
      <RemoteContent query={query}>
        {article => (
          <>
            <HtmlDocument
              label={article.title}
              bodyHtml={createArticleHtml(article, {
                byline: formatByline(article, clock.getTimeZone(), i18n.language),
                missingBodyText: t('article.missingBody'),
              })}
            />
            {link ? (
              <Button
                variant="tinted"
                icon={ExternalLink}
                title={t('article.openSource')}
                label={t('article.openSourceLabel', {source: article.sourceName})}
                style={styles.sourceButton}
                onPress={() => openWebsite(link)}
              />
            ) : null}
          </>
        )}
      </RemoteContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  sourceButton: {margin: SPACING.gutter},
});
