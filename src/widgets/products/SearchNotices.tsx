import {PRODUCT_PAGE_SIZE} from '@apobell/contract/products';
import type {ProductSearchResult} from '@apobell/contract/productSearch';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';

type SearchNoticesProps = {
  /** At least one result. */
  results: ProductSearchResult[];
};

/** Says how the results differ from what was typed. */
export const SearchNotices = ({results}: SearchNoticesProps): ReactElement => {
  const {t} = useTranslation('productSearch');
  const [{correctedQuery, ignoredWords}] = results;
  // A notice that appeared with a later page would shift the list while it scrolls.
  const hasGroupMatch = results.slice(0, PRODUCT_PAGE_SIZE).some(result => result.isGroupMatch);
  return (
    <Gutter style={styles.notices}>
      {ignoredWords && (
        <Banner
          tone="warning"
          title={t('ignored.title', {words: ignoredWords.join(' ')})}
          message={t('ignored.message', {query: correctedQuery})}
        />
      )}
      {correctedQuery !== undefined && !ignoredWords && (
        <Banner
          tone="warning"
          icon={SpellCheck}
          title={t('corrected.title', {query: correctedQuery})}
          message={t('corrected.message')}
        />
      )}
      {hasGroupMatch && (
        <AppText variant="metadata" color="textSecondary" style={styles.groupMatch}>
          {t('groupMatch')}
        </AppText>
      )}
    </Gutter>
  );
};

const styles = StyleSheet.create({
  notices: {gap: SPACING.chip, paddingBottom: SPACING.tight},
  groupMatch: {paddingHorizontal: SPACING.tight},
});
