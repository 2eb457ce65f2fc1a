import {FlashList} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useDeletePacks} from '../../features/cabinet/cabinetHooks';
import {
  type CabinetListItem,
  createPackSearch,
  listCabinetItems,
} from '../../features/cabinet/cabinetList';
import type {StoredPack} from '../../features/cabinet/cabinetRepository';
import {EXPIRY_REMINDER_SETTING} from '../../features/cabinet/expiryReminderSetting';
import {useSetting} from '../../features/core/settings/useSetting';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SPACING} from '../../shared/theme/metrics';
import {ADD_BUTTON_CLEARANCE} from '../../shared/ui/buttons/AddButton';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {ReminderPermissionBanner} from '../reminders/ReminderPermissionBanner';
import {ExpiryReminderSwitch} from './ExpiryReminderSwitch';
import {PackRow} from './PackRow';

type PackListProps = {packs: StoredPack[]; searchText: string; onSelect: (packId: string) => void};

export const PackList = ({packs, searchText, onSelect}: PackListProps): ReactElement => {
  const {t} = useTranslation('cabinet');
  const {today} = useCurrentTime();
  const requestConfirmation = useConfirmation();
  const deletion = useDeletePacks();
  const hasReminder = useSetting(EXPIRY_REMINDER_SETTING) && packs.some(pack => pack.useByDate);
  const searchPacks = useMemo(() => createPackSearch(packs), [packs]);

  const confirmRemoval = async (expiredPacks: StoredPack[]): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('remove.expiredTitle', {count: expiredPacks.length}),
      message: t('remove.disposal'),
      confirmTitle: t('remove.confirm'),
    });
    if (isConfirmed) {
      deletion.mutate(expiredPacks.map(({id}) => id));
    }
  };

  const renderItem = (item: CabinetListItem): ReactElement => {
    if (item.kind === 'pack') {
      return <PackRow pack={item.pack} today={today} onPress={() => onSelect(item.pack.id)} />;
    }
    const removeAction = {
      title: t('remove.confirm'),
      label: t('remove.expired'),
      onPress: () => confirmRemoval(item.packs),
    };
    return (
      <View style={styles.heading}>
        <SectionHeading
          title={`${t(`status.${item.status}`)} (${item.packs.length})`}
          action={item.status === 'expired' ? removeAction : undefined}
        />
      </View>
    );
  };

  return (
    <FlashList
      // A new query starts at the top.
      key={searchText}
      data={listCabinetItems(searchPacks(searchText), today)}
      keyExtractor={item => (item.kind === 'pack' ? item.pack.id : item.status)}
      getItemType={item => item.kind}
      renderItem={({item}) => renderItem(item)}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={hasReminder ? ReminderPermissionBanner : null}
      ListFooterComponent={searchText === '' ? ExpiryReminderSwitch : null}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')} />
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingBottom: ADD_BUTTON_CLEARANCE},
  heading: {paddingTop: SPACING.tight, paddingBottom: SPACING.gutter},
});
