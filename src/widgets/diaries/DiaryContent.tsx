import {FlashList} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Diary} from '../../features/diaries/diaryEntry';
import {useDiaryOverview} from '../../features/diaries/diaryHooks';
import {createPeriod} from '../../features/diaries/diaryPeriod';
import {useDiaryHistory} from '../../features/diaries/useDiaryHistory';
import {formatDate} from '../../shared/datetime/dateFormat';
import {addDays} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SPACING} from '../../shared/theme/metrics';
import {ADD_BUTTON_CLEARANCE, AddButton} from '../../shared/ui/buttons/AddButton';
import {SegmentedTabs} from '../../shared/ui/buttons/SegmentedTabs';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {ErrorState} from '../../shared/ui/feedback/ErrorState';
import {SkeletonList} from '../../shared/ui/feedback/SkeletonList';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {DiaryAnalysisView} from './chart/DiaryAnalysisView';
import {DIARY_AVATARS} from './DiaryAvatar';
import {DiarySettings} from './DiarySettings';
import {HistoryRow} from './HistoryRow';

const YEAR_DAY_COUNT = 365;
const DAY_COUNTS = [7, 30, 90, YEAR_DAY_COUNT];
const DEFAULT_DAY_COUNT = 30;

type DiaryContentProps = {
  diary: Diary;
  actions: ReactNode;
  /** Without `entryId` it adds an entry. */
  onOpenEntry: (entryId?: string) => void;
};

/** The chart, statistics and settings of a diary, as the header of its history list. */
export const DiaryContent = ({diary, actions, onOpenEntry}: DiaryContentProps): ReactElement => {
  const {t, i18n} = useTranslation('diaries');
  const {today} = useCurrentTime();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [dayOffset, setDayOffset] = useState(0);
  const period = createPeriod(addDays(today, dayOffset), dayCount);
  const isLatestPeriod = dayOffset === 0;
  const history = useDiaryHistory(diary, isLatestPeriod ? undefined : period.endDate);
  const overview = useDiaryOverview(diary, period);

  if (overview.isError || history.isError) {
    return <ErrorState onRetry={() => Promise.all([overview.refetch(), history.refetch()])} />;
  }
  if (!overview.data || !history.data) {
    return <SkeletonList />;
  }
  const {analysis, schedule} = overview.data;
  const entries = history.data;
  const isEmpty = entries.length === 0 && isLatestPeriod && !history.isPlaceholderData;

  const header = (
    <View style={styles.header}>
      {isEmpty ? (
        <EmptyState
          icon={DIARY_AVATARS[diary.type].icon}
          title={t('chart.notEnoughData')}
          message={t(`emptyMessages.${diary.type}`)}
          action={{title: t('addEntry'), onPress: onOpenEntry}}
        />
      ) : (
        <>
          <Gutter>
            <SegmentedTabs
              options={DAY_COUNTS.map(count => ({
                value: count,
                title: count === YEAR_DAY_COUNT ? t('chart.year') : t('values.days', {count}),
              }))}
              value={dayCount}
              onChange={setDayCount}
            />
          </Gutter>
          <DiaryAnalysisView
            analysis={analysis}
            isLatestPeriod={isLatestPeriod}
            onShiftPeriod={shift => setDayOffset(Math.min(dayOffset + shift, 0))}
          />
        </>
      )}
      {actions}
      <DiarySettings diary={diary} schedule={schedule} glucoseUnit={analysis.glucoseUnit} />
      {entries.length > 0 && (
        <SectionHeading
          title={
            isLatestPeriod
              ? t('history.title')
              : t('history.titleUntil', {date: formatDate(period.endDate, 'long', i18n.language)})
          }
        />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={entry => entry.id}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        // Anchoring to a row would move the chart when another period changes the rows.
        maintainVisibleContentPosition={{disabled: true}}
        onEndReachedThreshold={3}
        onEndReached={() => history.fetchNextPage({cancelRefetch: false})}
        renderItem={({item, index}) => (
          <HistoryRow
            entry={item}
            glucoseUnit={analysis.glucoseUnit}
            today={today}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            onPress={() => onOpenEntry(item.id)}
          />
        )}
      />
      {!isEmpty && <AddButton label={t('addEntry')} onPress={onOpenEntry} />}
    </>
  );
};

const styles = StyleSheet.create({
  header: {gap: SPACING.card, paddingTop: SPACING.chip, paddingBottom: SPACING.card},
  list: {paddingBottom: ADD_BUTTON_CLEARANCE},
});
