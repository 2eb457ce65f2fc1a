import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {describeStatistics, describeTable} from '../../../features/diaries/analysisText';
import type {DiaryAnalysis} from '../../../features/diaries/diaryAnalysis';
import {useDiaryTextOptions} from '../../../features/diaries/useDiaryTextOptions';
import {SPACING} from '../../../shared/theme/metrics';
import {AppText} from '../../../shared/ui/AppText';
import {Card} from '../../../shared/ui/layout/Card';
import {PeriodStepper} from './PeriodStepper';
import {StatisticsGrid} from './StatisticsGrid';
import {StatisticsTable} from './StatisticsTable';
import {TrendChart} from './TrendChart';

type DiaryAnalysisViewProps = {
  analysis: DiaryAnalysis;
  isLatestPeriod: boolean;
  onShiftPeriod: (dayCount: number) => void;
};

export const DiaryAnalysisView = ({
  analysis,
  isLatestPeriod,
  onShiftPeriod,
}: DiaryAnalysisViewProps): ReactElement => {
  const options = useDiaryTextOptions(analysis.glucoseUnit);
  const [headline, ...statistics] = describeStatistics(analysis, options);
  const table = describeTable(analysis, options);

  return (
    <>
      <Card>
        <PeriodStepper period={analysis.period} isLatest={isLatestPeriod} onShift={onShiftPeriod} />
        {headline && (
          <View accessible aria-label={`${headline.label}: ${headline.spokenValue}`}>
            <AppText variant="metadata" color="textSecondary">
              {headline.label}
            </AppText>
            <AppText variant="pageTitle">{headline.value}</AppText>
          </View>
        )}
        <TrendChart analysis={analysis} />
      </Card>
      {statistics.length > 0 && (
        <Card style={styles.statistics}>
          <StatisticsGrid statistics={statistics} />
        </Card>
      )}
      {table && <StatisticsTable table={table} />}
    </>
  );
};

const styles = StyleSheet.create({
  statistics: {padding: SPACING.chip},
});
