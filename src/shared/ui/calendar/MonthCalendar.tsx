import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {listMonthWeeks} from '../../datetime/calendarMonth';
import {formatWeekday} from '../../datetime/dateFormat';
import type {DateRange, LocalDate} from '../../datetime/localDate';
import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Card} from '../layout/Card';
import {WrapRow} from '../layout/WrapRow';
import {CalendarDay, MAX_CELL_TEXT_SCALE} from './CalendarDay';
import {CalendarHeader} from './CalendarHeader';
import {type CalendarMarker, MarkerSymbol} from './MarkerSymbol';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

type MonthCalendarProps = {
  monthStart: LocalDate;
  /** Limits the months that can be shown and the dates that can be selected. */
  range: DateRange;
  today: LocalDate;
  selectedDate: LocalDate | null;
  legend: CalendarMarker[];
  listMarkers: (date: LocalDate) => CalendarMarker[];
  onChangeMonth: (monthStart: LocalDate) => void;
  onSelectDate: (date: LocalDate) => void;
};

export const MonthCalendar = ({
  monthStart,
  range,
  today,
  selectedDate,
  legend,
  listMarkers,
  onChangeMonth,
  onSelectDate,
}: MonthCalendarProps): ReactElement => {
  const {i18n} = useTranslation();

  const renderCell = (date: LocalDate | null, index: number): ReactElement =>
    date === null ? (
      <View key={index} style={styles.column} />
    ) : (
      <CalendarDay
        key={index}
        date={date}
        markers={listMarkers(date)}
        isToday={date === today}
        isSelected={date === selectedDate}
        isDisabled={date < range.startDate || date > range.endDate}
        onPress={() => onSelectDate(date)}
      />
    );

  return (
    <Card style={styles.card}>
      <CalendarHeader monthStart={monthStart} range={range} onChangeMonth={onChangeMonth} />
      <View role="radiogroup">
        <View aria-hidden style={styles.row}>
          {ISO_WEEKDAYS.map(weekday => (
            <AppText
              key={weekday}
              variant="metadata"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}
              isCentered
              style={styles.column}>
              {formatWeekday(weekday, 'shortWeekday', i18n.language)}
            </AppText>
          ))}
        </View>
        {listMonthWeeks(monthStart).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {week.map(renderCell)}
          </View>
        ))}
      </View>
      <WrapRow aria-hidden style={styles.legend}>
        {legend.map(({label, shape, color}) => (
          <View key={label} style={styles.legendItem}>
            <MarkerSymbol shape={shape} color={color} />
            <AppText variant="metadata">{label}</AppText>
          </View>
        ))}
      </WrapRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  // Seven targets of 44 points fit into 320.
  card: {paddingHorizontal: 6, paddingTop: SPACING.gutter, paddingBottom: SPACING.card},
  row: {flexDirection: 'row'},
  column: {flex: 1, padding: 2},
  legend: {justifyContent: 'center', columnGap: SPACING.card, paddingHorizontal: SPACING.gutter},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%'},
});
