import {FlashList} from '@shopify/flash-list';
import Newspaper from 'lucide-react-native/icons/newspaper';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useManualRefresh} from '../../features/core/api/useManualRefresh';
import type {TabScreenProps} from '../../features/navigation/routes';
import {useNewsList} from '../../features/news/newsApi';
import {SPACING} from '../../shared/theme/metrics';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {Screen} from '../../shared/ui/layout/Screen';
import {NewsRow} from '../../widgets/news/NewsRow';
import {CachedDataNotice} from '../../widgets/remote/CachedDataNotice';
import {RemoteContent} from '../../widgets/remote/RemoteContent';

export const NewsScreen = ({navigation}: TabScreenProps<'News'>): ReactElement => {
  const {t} = useTranslation(['news', 'common']);
  const query = useNewsList();
  const {refreshing, onRefresh} = useManualRefresh(query);

  return (
    <Screen
      title={t('title')}
      background="surface"
      isTabRoot
      headerActions={
        <IconButton
          icon={RefreshCw}
          label={t('refresh')}
          isDisabled={refreshing}
          onPress={onRefresh}
        />
      }>
      <RemoteContent query={query}>
        {articles => (
          <FlashList
            data={articles}
            keyExtractor={article => article.id}
            maintainVisibleContentPosition={{disabled: true}}
            refreshing={refreshing}
            onRefresh={onRefresh}
            ListHeaderComponent={query.failure && <CachedDataNotice query={query} />}
            ListHeaderComponentStyle={styles.notice}
            ListEmptyComponent={
              <EmptyState icon={Newspaper} title={t('empty.title')} message={t('empty.message')} />
            }
            renderItem={({item, index}) => (
              <NewsRow
                article={item}
                variant={index === 0 && item.imageUrl ? 'featured' : 'compact'}
                onPress={() => navigation.navigate('NewsArticle', {articleId: item.id})}
              />
            )}
          />
        )}
      </RemoteContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: {paddingBottom: SPACING.card},
});
