import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {listWeekDates} from '../../../features/medications/today/dailyOverview';
import {formatDate} from '../../../shared/datetime/dateFormat';
import {addDays, type LocalDate} from '../../../shared/datetime/localDate';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {AppText} from '../../../shared/ui/AppText';
import {Button} from '../../../shared/ui/buttons/Button';
import {IconButton} from '../../../shared/ui/buttons/IconButton';
import {Touchable} from '../../../shared/ui/buttons/Touchable';
import {useAnnouncement} from '../../../shared/ui/feedback/useAnnouncement';
import {Card} from '../../../shared/ui/layout/Card';

/** Seven cells share the screen's width. */
const MAX_CELL_TEXT_SCALE = 1.3;

type WeekStripProps = {
  selectedDate: LocalDate;
  today: LocalDate;
  datesWithDoses: LocalDate[];
  onSelect: (date: LocalDate) => void;
};

export const WeekStrip = ({
  selectedDate,
  today,
  datesWithDoses,
  onSelect,
}: WeekStripProps): ReactElement => {
  const {t, i18n} = useTranslation('today');
  const {colors} = useTheme();
  const title =
    selectedDate === today
      ? `${t('today')}, ${formatDate(today, 'dayAndMonth', i18n.language)}`
      : formatDate(selectedDate, 'weekdayAndDate', i18n.language);
  useAnnouncement(title);

  const renderDay = (date: LocalDate): ReactElement => {
    const isSelected = date === selectedDate;
    const hasDoses = datesWithDoses.includes(date);
    const dateText = formatDate(date, 'weekdayAndDate', i18n.language);
    const unselectedColor = date === today ? 'accent' : 'textPrimary';
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={hasDoses ? t('dayWithDoses', {date: dateText}) : dateText}
        aria-checked={isSelected}
        onPress={() => onSelect(date)}
        style={styles.day}>
        <AppText
          variant="metadata"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}>
          {formatDate(date, 'shortWeekday', i18n.language)}
        </AppText>
        <View style={[styles.cell, isSelected && {backgroundColor: colors.accent}]}>
          {hasDoses && (
            <View
              style={[
                styles.dot,
                {backgroundColor: isSelected ? colors.textOnFill : colors.accentGraphic},
              ]}
            />
          )}
          <AppText
            variant="rowTitle"
            color={isSelected ? 'textOnFill' : unselectedColor}
            maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}>
            {Number(date.slice(8))}
          </AppText>
        </View>
      </Touchable>
    );
  };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="rowTitle" maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          label={t('previousDay')}
          onPress={() => onSelect(addDays(selectedDate, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('nextDay')}
          onPress={() => onSelect(addDays(selectedDate, 1))}
        />
      </View>
      <View role="radiogroup" style={styles.week}>
        {listWeekDates(selectedDate).map(renderDay)}
      </View>
      {selectedDate !== today && (
        <Button title={t('backToToday')} variant="link" onPress={() => onSelect(today)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingHorizontal: 6, paddingTop: SPACING.tight, paddingBottom: SPACING.gutter},
  header: {flexDirection: 'row', alignItems: 'center', paddingLeft: 14},
  title: {flex: 1},
  week: {flexDirection: 'row'},
  day: {flex: 1, alignItems: 'center', gap: SPACING.tight},
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: RADIUS.cell,
  },
  dot: {position: 'absolute', top: 5, width: 4, height: 4, borderRadius: RADIUS.full},
});
