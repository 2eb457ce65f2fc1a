import PackageCheck from 'lucide-react-native/icons/package-check';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Medication} from '../../features/medications/medication';
import type {RootScreenProps} from '../../features/navigation/routes';
import {useSupplyList} from '../../features/prescriptions/prescriptionHooks';
import {
  DEFAULT_WEEK_COUNT,
  type SupplyList,
  WEEK_COUNTS,
} from '../../features/prescriptions/supplyList';
import {useShortages} from '../../features/products/shortagesApi';
import {SegmentedTabs} from '../../shared/ui/buttons/SegmentedTabs';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {ShortageListNotice} from '../../widgets/prescriptions/ShortageListNotice';
import {SupplyActionSheet} from '../../widgets/prescriptions/SupplyActionSheet';
import {SupplyGroupCard} from '../../widgets/prescriptions/SupplyGroupCard';
import {UntrackedSection} from '../../widgets/prescriptions/UntrackedSection';

export const PrescriptionsScreen = ({
  navigation,
}: RootScreenProps<'Prescriptions'>): ReactElement => {
  const {t} = useTranslation('prescriptions');
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const [selection, setSelection] = useState<{medication: Medication; isOpen: boolean}>();
  const query = useSupplyList(weekCount);
  const shortageQuery = useShortages();
  const openRefill = (medicationId: string): void => navigation.navigate('Refill', {medicationId});

  const renderList = ({groups, untrackedMedications}: SupplyList): ReactElement => (
    <>
      {groups.length === 0 ? (
        <EmptyState
          icon={PackageCheck}
          title={t('empty.title')}
          message={t('empty.message', {weekCount})}
        />
      ) : (
        <ShortageListNotice query={shortageQuery} />
      )}
      {groups.map(group => (
        <SupplyGroupCard
          key={group.practice?.id ?? 'none'}
          group={group}
          shortages={shortageQuery.data}
          onSelect={medication => setSelection({medication, isOpen: true})}
        />
      ))}
      {groups.some(({dueItems}) => dueItems.some(({medication}) => !medication.productId)) && (
        <Footnote text={t('shortage.needsProduct')} />
      )}
      {untrackedMedications.length > 0 && (
        <UntrackedSection medications={untrackedMedications} onSelect={openRefill} />
      )}
    </>
  );

  return (
    <ScrollScreen title={t('title')}>
      <Gutter>
        <SegmentedTabs
          options={WEEK_COUNTS.map(value => ({
            value,
            title: t('period', {weekCount: value}),
            label: t('periodLabel', {weekCount: value}),
          }))}
          value={weekCount}
          onChange={setWeekCount}
        />
      </Gutter>
      <QueryContent query={query}>{renderList}</QueryContent>
      {selection && (
        <SupplyActionSheet
          {...selection}
          onOpenRefill={openRefill}
          onOpenPractice={medicationId => navigation.navigate('PracticeEdit', {medicationId})}
          onClose={() => setSelection(current => current && {...current, isOpen: false})}
        />
      )}
    </ScrollScreen>
  );
};
