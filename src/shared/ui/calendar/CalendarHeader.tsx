import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getMonthStart, shiftMonth} from '../../datetime/calendarMonth';
import {formatDate} from '../../datetime/dateFormat';
import type {DateRange, LocalDate} from '../../datetime/localDate';
import {CONTROL_HEIGHT, RADIUS, SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AppText} from '../AppText';
import {IconButton} from '../buttons/IconButton';
import {Touchable} from '../buttons/Touchable';
import {OptionSheet} from '../overlays/OptionSheet';

/** The month, the year and two buttons share one line. */
const MAX_TITLE_SCALE = 1.1;

type DateUnit = 'month' | 'year';

type CalendarHeaderProps = {
  monthStart: LocalDate;
  range: DateRange;
  onChangeMonth: (monthStart: LocalDate) => void;
};

const getYear = (date: LocalDate): number => Number(date.slice(0, 4));

const clampMonth = (monthStart: LocalDate, {startDate, endDate}: DateRange): LocalDate => {
  if (monthStart < startDate) {
    return getMonthStart(startDate);
  }
  return monthStart > endDate ? getMonthStart(endDate) : monthStart;
};

/** Lists the months of the shown year, or the shown month of each year, within `range`. */
const listMonthOptions = (unit: DateUnit, monthStart: LocalDate, range: DateRange): LocalDate[] => {
  const lastYear = getYear(range.endDate);
  const monthStarts =
    unit === 'month'
      ? Array.from({length: 12}, (_, index) => shiftMonth(`${getYear(monthStart)}-01-01`, index))
      : Array.from({length: lastYear - getYear(range.startDate) + 1}, (_, index) =>
          shiftMonth(monthStart, 12 * (lastYear - index - getYear(monthStart))),
        );
  return [...new Set(monthStarts.map(date => clampMonth(date, range)))];
};

export const CalendarHeader = ({
  monthStart,
  range,
  onChangeMonth,
}: CalendarHeaderProps): ReactElement => {
  const {t, i18n} = useTranslation('common');
  const {colors} = useTheme();
  const [openSheet, setOpenSheet] = useState<DateUnit | null>(null);
  const isFirstMonth = monthStart <= range.startDate;
  const isLastMonth = monthStart >= getMonthStart(range.endDate);

  const renderSelector = (unit: DateUnit): ReactElement => (
    <>
      <Touchable
        aria-label={`${t(`calendar.${unit}`)}, ${formatDate(monthStart, unit, i18n.language)}`}
        onPress={() => setOpenSheet(unit)}
        style={[styles.selector, styles[unit], {backgroundColor: colors.surfaceMuted}]}>
        <AppText variant="rowTitle" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {formatDate(monthStart, unit, i18n.language)}
        </AppText>
      </Touchable>
      <OptionSheet
        title={t(`calendar.${unit}`)}
        options={listMonthOptions(unit, monthStart, range).map(value => ({
          value,
          title: formatDate(value, unit, i18n.language),
        }))}
        selectedValue={monthStart}
        isOpen={openSheet === unit}
        onSelect={onChangeMonth}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );

  return (
    <View style={styles.header}>
      {renderSelector('month')}
      {renderSelector('year')}
      <IconButton
        icon={ChevronLeft}
        label={t('calendar.previousMonth')}
        color={isFirstMonth ? 'iconDecorative' : 'accent'}
        isDisabled={isFirstMonth}
        onPress={() => onChangeMonth(shiftMonth(monthStart, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label={t('calendar.nextMonth')}
        color={isLastMonth ? 'iconDecorative' : 'accent'}
        isDisabled={isLastMonth}
        onPress={() => onChangeMonth(shiftMonth(monthStart, 1))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', paddingLeft: 6},
  selector: {
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.gutter,
  },
  month: {
    marginRight: 1,
    paddingLeft: SPACING.card,
    borderTopLeftRadius: RADIUS.control,
    borderBottomLeftRadius: RADIUS.control,
  },
  year: {
    marginRight: 'auto',
    paddingRight: SPACING.card,
    borderTopRightRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
  },
});
