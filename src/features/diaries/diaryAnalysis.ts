import type {SqlReader} from '../../shared/database/database';
import {addDays, type DateRange} from '../../shared/datetime/localDate';
import {type ChartData, createBarChartData, createLineChartData} from './chartSeries';
import type {Diary, DiaryEntry, DiaryType} from './diaryEntry';
import {extendToMonths, getMonthStart, isDateInPeriod} from './diaryPeriod';
import {findOldestEntry, listEntriesInPeriod, readGlucoseUnit} from './diaryRepository';
import {
  computeBloodPressureStatistics,
  computeBloodSugarStatistics,
  computeMenstrualStatistics,
  computeMigraineStatistics,
  computeWeightStatistics,
  type DiaryStatistics,
} from './diaryStatistics';
import {convertFromMgPerDl, type GlucoseUnit} from './glucoseUnit';
import {MAX_ATTACK_DAYS} from './measurementRanges';
import {listCompletedCycles, type MenstrualCycle} from './menstrualCycles';
import {
  listMigraineMonths,
  listSymptomDays,
  type MigraineMonth,
  type SymptomDay,
} from './symptomDays';
import {splitWallClockTime} from './wallClockTime';

const MIN_ENTRY_COUNT = 2;
const MAX_CYCLE_COUNT = 12;

type DiaryScope = {type: DiaryType; period: DateRange; glucoseUnit: GlucoseUnit};

type DiaryTrend = {statistics: DiaryStatistics; chart: ChartData};

export type DiaryAnalysis = DiaryScope & {
  /** The entries of the period, oldest first. */
  entries: DiaryEntry[];
  /** Null when the period has too few entries. The chart is in `glucoseUnit`. */
  trend: DiaryTrend | null;
  /** Without the months before the diary began, which would read as free of migraine. */
  migraineMonths: MigraineMonth[];
  /** The latest cycles completed by the end of the period, even if they began before it. */
  cycles: MenstrualCycle[];
};

const filterEntries = <Type extends DiaryType>(
  entries: DiaryEntry[],
  ...types: Type[]
): DiaryEntry<Type>[] =>
  entries.filter((entry): entry is DiaryEntry<Type> => types.includes(entry.type as Type));

const computeTrend = (
  entries: DiaryEntry[],
  symptomDays: SymptomDay[],
  {type, period, glucoseUnit}: DiaryScope,
): DiaryTrend => {
  switch (type) {
    case 'bloodPressure': {
      const readings = filterEntries(entries, type);
      return {
        statistics: computeBloodPressureStatistics(readings),
        chart: createLineChartData(readings, period, entry => [entry.systolic, entry.diastolic]),
      };
    }
    case 'bloodSugar': {
      const readings = filterEntries(entries, type);
      return {
        statistics: computeBloodSugarStatistics(readings),
        chart: createLineChartData(readings, period, entry => [
          convertFromMgPerDl(entry.glucoseMgPerDl, glucoseUnit),
        ]),
      };
    }
    case 'weight': {
      const readings = filterEntries(entries, type);
      return {
        statistics: computeWeightStatistics(readings),
        chart: createLineChartData(readings, period, entry => [entry.weightKg]),
      };
    }
    case 'migraine':
      return {
        statistics: computeMigraineStatistics(filterEntries(entries, type), symptomDays),
        chart: createBarChartData(symptomDays, period),
      };
    case 'menstrual':
      return {
        statistics: computeMenstrualStatistics(filterEntries(entries, type), symptomDays),
        chart: createBarChartData(symptomDays, period),
      };
  }
};

/** Monthly counts, attacks that began earlier and cycles need entries outside the period. */
const getQueryPeriod = (type: DiaryType, period: DateRange): DateRange => {
  if (type === 'migraine') {
    const months = extendToMonths(period);
    return {...months, startDate: addDays(months.startDate, -MAX_ATTACK_DAYS - 1)};
  }
  return type === 'menstrual' ? {...period, startDate: '0001-01-01'} : period;
};

/** Reads all that a chart screen or a report shows of one diary in one period. */
export const readDiaryAnalysis = async (
  reader: SqlReader,
  diary: Diary,
  period: DateRange,
): Promise<DiaryAnalysis> => {
  const {type, profileId} = diary;
  const scope = {type, period, glucoseUnit: await readGlucoseUnit(reader, profileId)};
  const queriedEntries = await listEntriesInPeriod(reader, diary, getQueryPeriod(type, period));
  const entries = queriedEntries.filter(entry =>
    isDateInPeriod(splitWallClockTime(entry.recordedAt).date, period),
  );
  const symptomDays = listSymptomDays(
    filterEntries(queriedEntries, 'migraine', 'menstrual'),
  ).filter(day => isDateInPeriod(day.date, period));
  const attacks = filterEntries(queriedEntries, 'migraine');
  const oldestAttack = attacks.length > 0 ? await findOldestEntry(reader, diary) : null;
  return {
    ...scope,
    entries,
    trend: entries.length < MIN_ENTRY_COUNT ? null : computeTrend(entries, symptomDays, scope),
    migraineMonths: oldestAttack
      ? listMigraineMonths(attacks, period).filter(
          ({monthStart}) => monthStart >= getMonthStart(oldestAttack.recordedAt),
        )
      : [],
    cycles: listCompletedCycles(filterEntries(queriedEntries, 'menstrual')).slice(
      0,
      MAX_CYCLE_COUNT,
    ),
  };
};
