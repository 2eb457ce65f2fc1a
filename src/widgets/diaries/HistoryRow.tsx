import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {DiaryEntry} from '../../features/diaries/diaryEntry';
import {describeDiaryEntry, formatRecordedAt} from '../../features/diaries/diaryText';
import type {GlucoseUnit} from '../../features/diaries/glucoseUnit';
import {useDiaryTextOptions} from '../../features/diaries/useDiaryTextOptions';
import type {LocalDate} from '../../shared/datetime/localDate';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {ActionRow} from '../../shared/ui/rows/ActionRow';

type HistoryRowProps = {
  entry: DiaryEntry;
  glucoseUnit: GlucoseUnit;
  today: LocalDate;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
};

/** The rows of a virtualised list have no common parent, so together they draw one card. */
export const HistoryRow = ({
  entry,
  glucoseUnit,
  today,
  isFirst,
  isLast,
  onPress,
}: HistoryRowProps): ReactElement => {
  const {colors} = useTheme();
  const options = useDiaryTextOptions(glucoseUnit);
  const {value, spokenValue, details} = describeDiaryEntry(entry, options);
  const metadata = [formatRecordedAt(entry.recordedAt, today, options), ...details];
  const notes = entry.note === null ? [] : [entry.note];

  return (
    <View
      style={[{backgroundColor: colors.surface}, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={[styles.divider, {backgroundColor: colors.surfaceMuted}]} />}
      <ActionRow
        title={value}
        subtitle={[metadata.join(' · '), ...notes].join('\n')}
        label={[spokenValue, ...metadata, ...notes].join(', ')}
        onPress={onPress}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
  divider: {height: 1, marginHorizontal: SPACING.row},
});
