import type {Pharmacy} from '@apobell/contract/pharmacies';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {listHoursOnDate, PHARMACY_TIME_ZONE} from '../../features/pharmacies/openingHours';
import {isPublicHoliday, isUncertainHoliday} from '../../features/pharmacies/publicHolidays';
import {useFormatContext} from '../../features/pharmacies/useFormatContext';
import {formatDate} from '../../shared/datetime/dateFormat';
import {addDays, type LocalDate} from '../../shared/datetime/localDate';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/layout/Card';
import {WrapRow} from '../../shared/ui/layout/WrapRow';

type OpeningHoursCardProps = {pharmacy: Pharmacy};

/** Lists the seven days from today, so that a public holiday shows the hours that apply on it. */
export const OpeningHoursCard = ({pharmacy}: OpeningHoursCardProps): ReactElement => {
  const {t, language, currentTime} = useFormatContext();
  const today = toLocalDateTime(currentTime, PHARMACY_TIME_ZONE).date;

  const renderDay = (date: LocalDate): ReactElement => {
    const weekday = formatDate(date, 'weekday', language);
    const isUncertain = isUncertainHoliday(pharmacy, date);
    const remarks = [
      date === today && t('hours.today'),
      isPublicHoliday(pharmacy, date) && !isUncertain && t('hours.holiday'),
    ].filter(Boolean);
    const ranges = listHoursOnDate(pharmacy, date).map(({from, to}) => `${from}–${to}`);
    const textProps = date === today ? ({variant: 'button', color: 'accent'} as const) : {};
    return (
      <WrapRow key={date} accessible style={styles.day}>
        <AppText {...textProps}>
          {remarks.length > 0 ? `${weekday} (${remarks.join(', ')})` : weekday}
        </AppText>
        <AppText {...textProps} style={styles.ranges}>
          {ranges.join('\n') || t(isUncertain ? 'status.unknown' : 'hours.closed')}
        </AppText>
      </WrapRow>
    );
  };

  return (
    <Card>
      {pharmacy.openingHours ? (
        Array.from({length: 7}, (_, dayIndex) => renderDay(addDays(today, dayIndex)))
      ) : (
        <AppText>{t('hours.unknown')}</AppText>
      )}
      {Boolean(pharmacy.openingHoursNote) && (
        <AppText variant="metadata" color="textSecondary">
          {t('hours.note', {note: pharmacy.openingHoursNote})}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  day: {alignItems: 'flex-start', rowGap: 0},
  ranges: {flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums']},
});
