import {FlashList} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getDiaryDefinition} from '../../features/diaries/diaryDefinitions';
import type {Diary} from '../../features/diaries/diaryEntry';
import {useDiaryOverview} from '../../features/diaries/diaryHooks';
import {createPeriod, fitChartRange, resolveChartRange} from '../../features/diaries/diaryPeriod';
import type {DiaryEntryParams} from '../../features/diaries/diaryRouteParams';
import {useDiaryHistory} from '../../features/diaries/useDiaryHistory';
import {useDiaryTextOptions} from '../../features/diaries/useDiaryTextOptions';
import {useWallClockTime} from '../../features/diaries/useWallClockTime';
import {formatDate} from '../../shared/datetime/dateFormat';
import type {DateRange} from '../../shared/datetime/localDate';
import {getWallDate} from '../../shared/datetime/wallClockTime';
import {SPACING} from '../../shared/theme/metrics';
import {ADD_BUTTON_CLEARANCE, AddButton} from '../../shared/ui/buttons/AddButton';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {ErrorState} from '../../shared/ui/feedback/ErrorState';
import {SkeletonList} from '../../shared/ui/feedback/SkeletonList';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {DiaryAnalysisView} from './chart/DiaryAnalysisView';
import {DIARY_AVATARS} from './DiaryAvatar';
import {DiarySettings} from './DiarySettings';
import {HistoryRow} from './HistoryRow';
import {SymptomCalendar} from './SymptomCalendar';

type DiaryContentProps = {
  diary: Diary;
  /** The chart opens on these dates, or else on today. */
  initialDates?: DateRange;
  banners: ReactNode;
  actions: ReactNode;
  onOpenEntry: (params: DiaryEntryParams) => void;
  onEditTarget?: () => void;
};

/** The chart, statistics and settings of a diary, as the header of its history list. */
export const DiaryContent = ({
  diary,
  initialDates,
  banners,
  actions,
  onOpenEntry,
  onEditTarget,
}: DiaryContentProps): ReactElement => {
  const {type} = diary;
  const {kind, chartRanges} = getDiaryDefinition(type);
  const currentTime = useWallClockTime();
  const today = getWallDate(currentTime);
  const [range, setRange] = useState(() =>
    fitChartRange(initialDates ?? createPeriod(today, 1), chartRanges, today),
  );
  const history = useDiaryHistory(diary, range.endDate ?? undefined);
  const overview = useDiaryOverview(diary, resolveChartRange(range, currentTime), currentTime);
  const options = useDiaryTextOptions(overview.data?.records.glucoseUnit);
  const {t, language} = options;

  if (overview.isError || history.isError) {
    return <ErrorState onRetry={() => Promise.all([overview.refetch(), history.refetch()])} />;
  }
  if (!overview.data || !history.data) {
    return <SkeletonList />;
  }
  const {records, schedule} = overview.data;
  const entries = history.data;
  const isEmpty = entries.length === 0 && range.endDate === null && !history.isPlaceholderData;
  const addEntry = (): void => {
    // An earlier range would hide the new entry from the chart and the history.
    setRange({...range, endDate: null});
    onOpenEntry({type});
  };

  const header = (
    <View style={styles.header}>
      {banners}
      {kind === 'symptom' && !isEmpty && (
        <SymptomCalendar diary={diary} onOpenEntry={onOpenEntry} />
      )}
      {isEmpty ? (
        <EmptyState
          icon={DIARY_AVATARS[type].icon}
          title={t('chart.notEnoughData')}
          message={t(`emptyMessages.${type}`)}
          action={{title: t('addEntry'), onPress: addEntry}}
        />
      ) : (
        <DiaryAnalysisView
          records={records}
          latestEntries={entries}
          range={range}
          onChangeRange={setRange}
        />
      )}
      {actions}
      <DiarySettings
        diary={diary}
        records={records}
        schedule={schedule}
        onEditTarget={onEditTarget}
      />
      {entries.length > 0 && (
        <SectionHeading
          title={
            range.endDate === null
              ? t('history.title')
              : t('history.titleUntil', {date: formatDate(range.endDate, 'long', language)})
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
            options={options}
            today={today}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            onPress={() => onOpenEntry({type, entryId: item.id})}
          />
        )}
      />
      {!isEmpty && <AddButton label={t('addEntry')} onPress={addEntry} />}
    </>
  );
};

const styles = StyleSheet.create({
  header: {gap: SPACING.card, paddingTop: SPACING.chip, paddingBottom: SPACING.card},
  list: {paddingBottom: ADD_BUTTON_CLEARANCE},
});
