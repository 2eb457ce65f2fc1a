import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatDate} from '../../datetime/dateFormat';
import type {LocalDate} from '../../datetime/localDate';
import {joinTexts} from '../../text/joinTexts';
import type {ColorToken} from '../../theme/colors';
import {MIN_TARGET_SIZE, RADIUS} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AppText} from '../AppText';
import {Touchable} from '../buttons/Touchable';
import {type CalendarMarker, MarkerSymbol} from './MarkerSymbol';

/** Seven cells share the screen's width. */
export const MAX_CELL_TEXT_SCALE = 1.3;

type CalendarDayProps = {
  date: LocalDate;
  markers: CalendarMarker[];
  isToday: boolean;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

const getNumberColor = ({isSelected, isToday, isDisabled}: CalendarDayProps): ColorToken => {
  if (isSelected) {
    return 'textOnFill';
  }
  if (isToday) {
    return 'accent';
  }
  return isDisabled ? 'textSecondary' : 'textPrimary';
};

/** One of seven cells in a row. */
export const CalendarDay = (props: CalendarDayProps): ReactElement => {
  const {date, markers, isToday, isSelected, isDisabled, onPress} = props;
  const {t, i18n} = useTranslation('common');
  const {colors} = useTheme();
  const fill = isSelected ? 'accent' : markers.find(marker => marker.tint)?.tint;
  const label = joinTexts(
    [
      formatDate(date, 'weekdayAndDate', i18n.language),
      isToday && t('calendar.today'),
      ...markers.map(marker => marker.label),
    ],
    ', ',
  );

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.cell, {backgroundColor: colors[fill ?? 'surface']}]}>
        <View style={styles.markers}>
          {markers.map(({shape, color}) => (
            <MarkerSymbol key={shape} shape={shape} color={isSelected ? 'textOnFill' : color} />
          ))}
        </View>
        <AppText
          variant={isToday ? 'figure' : 'rowTitle'}
          color={getNumberColor(props)}
          maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}>
          {Number(date.slice(8))}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {flex: 1, padding: 2},
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 5,
    borderRadius: RADIUS.cell,
  },
  markers: {flexDirection: 'row', alignItems: 'center', gap: 3, height: 9},
});
