import ChartSpline from 'lucide-react-native/icons/chart-spline';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {analyseDiary, MIN_CHART_ENTRY_COUNT} from '../../../features/diaries/diaryAnalysis';
import {getDiaryDefinition} from '../../../features/diaries/diaryDefinitions';
import type {DiaryEntry} from '../../../features/diaries/diaryEntry';
import {
  type ChartRange,
  fitChartRange,
  HOURLY_DAY_COUNT,
  shiftChartRange,
  YEAR_DAY_COUNT,
} from '../../../features/diaries/diaryPeriod';
import type {DiaryRecords} from '../../../features/diaries/diaryRecords';
import {useDiaryTextOptions} from '../../../features/diaries/useDiaryTextOptions';
import {getWallDate} from '../../../shared/datetime/wallClockTime';
import {SPACING} from '../../../shared/theme/metrics';
import {AppText} from '../../../shared/ui/AppText';
import {Button} from '../../../shared/ui/buttons/Button';
import {SegmentedTabs} from '../../../shared/ui/buttons/SegmentedTabs';
import {EmptyState} from '../../../shared/ui/feedback/EmptyState';
import {Card} from '../../../shared/ui/layout/Card';
import {Gutter} from '../../../shared/ui/layout/Gutter';
import {PeriodStepper} from './PeriodStepper';
import {StatisticsGrid} from './StatisticsGrid';
import {StatisticsTable} from './StatisticsTable';
import {TrendChart} from './TrendChart';

type DiaryAnalysisViewProps = {
  records: DiaryRecords;
  /** The entries up to the end of `range`, newest first. */
  latestEntries: DiaryEntry[];
  range: ChartRange;
  onChangeRange: (range: ChartRange) => void;
};

export const DiaryAnalysisView = ({
  records,
  latestEntries,
  range,
  onChangeRange,
}: DiaryAnalysisViewProps): ReactElement => {
  const options = useDiaryTextOptions(records.glucoseUnit);
  const {t} = options;
  const {chartRanges} = getDiaryDefinition(records.type);
  const today = getWallDate(records.currentTime);
  const {charts, statistics, table} = useMemo(
    () => analyseDiary(records, options),
    [records, options],
  );
  const [headline, ...otherStatistics] = statistics;
  const rangeTitles: Record<number, string | undefined> = {
    [HOURLY_DAY_COUNT]: t('values.hours', {hours: 24 * HOURLY_DAY_COUNT}),
    [YEAR_DAY_COUNT]: t('chart.year'),
  };

  const showLatestEntries = (): void => {
    const startDate = getWallDate(latestEntries[MIN_CHART_ENTRY_COUNT - 1].recordedAt);
    const endDate = getWallDate(latestEntries[0].recordedAt);
    onChangeRange(fitChartRange({startDate, endDate}, chartRanges, today));
  };

  return (
    <>
      <Gutter>
        <SegmentedTabs
          options={chartRanges.dayCounts.map(count => ({
            value: count,
            title: rangeTitles[count] ?? t('values.days', {count}),
          }))}
          value={range.dayCount}
          onChange={dayCount => onChangeRange({...range, dayCount})}
        />
      </Gutter>
      <Card>
        <PeriodStepper
          period={records.period}
          isLatest={range.endDate === null}
          onShift={direction => onChangeRange(shiftChartRange(range, direction, today))}
        />
        {headline ? (
          <View accessible aria-label={`${headline.label}: ${headline.spokenValue}`}>
            <AppText variant="metadata" color="textSecondary">
              {headline.label}
            </AppText>
            <AppText variant="pageTitle">{headline.value}</AppText>
          </View>
        ) : (
          <EmptyState
            icon={ChartSpline}
            title={t('chart.notEnoughData')}
            message={t('chart.notEnoughDataMessage')}
            action={
              latestEntries.length >= MIN_CHART_ENTRY_COUNT
                ? {title: t('chart.showLatestEntries'), onPress: showLatestEntries}
                : undefined
            }
          />
        )}
        {charts.map((chart, index) => (
          <TrendChart key={index} chart={chart} today={today} options={options} />
        ))}
        {range.endDate !== null && (
          <Button
            variant="link"
            title={t('chart.backToToday')}
            onPress={() => onChangeRange({...range, endDate: null})}
          />
        )}
      </Card>
      {otherStatistics.length > 0 && (
        <Card style={styles.statistics}>
          <StatisticsGrid statistics={otherStatistics} />
        </Card>
      )}
      {table && <StatisticsTable table={table} />}
    </>
  );
};

const styles = StyleSheet.create({
  statistics: {padding: SPACING.chip},
});
