import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RefreshProps} from '../../features/core/api/useManualRefresh';
import type {PharmacyEntry, PharmacyList} from '../../features/pharmacies/pharmacyList';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {HiddenPharmacies} from './HiddenPharmacies';
import {PharmaciesFooter} from './PharmaciesFooter';
import {PharmacyRow} from './PharmacyRow';

type PharmacyListViewProps = RefreshProps & {
  list: PharmacyList;
  heading: ReactElement;
  notices: ReactElement;
  onOpen: (entry: PharmacyEntry) => void;
  onShowAll: () => void;
};

export const PharmacyListView = ({
  list,
  heading,
  notices,
  onOpen,
  onShowAll,
  ...refreshProps
}: PharmacyListViewProps): ReactElement => {
  const {t} = useTranslation('pharmacies');
  return (
    <FlashList
      {...refreshProps}
      data={list.entries}
      keyExtractor={entry => entry.pharmacy.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise a nearer pharmacy that opens would be inserted above the visible area.
      maintainVisibleContentPosition={{disabled: true}}
      renderItem={({item}) => (
        <>
          {item.isAlternative && <SectionHeading title={t('list.alternative')} />}
          <PharmacyRow entry={item} onOpen={onOpen} />
        </>
      )}
      ListHeaderComponent={
        <>
          {heading}
          {notices}
        </>
      }
      ListFooterComponent={
        <>
          <HiddenPharmacies counts={list.hiddenCounts} onShowAll={onShowAll} />
          <PharmaciesFooter />
        </>
      }
    />
  );
};
