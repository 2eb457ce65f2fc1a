import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useDayStatuses} from '../../../features/medications/intakes/intakeHooks';
import {formatDate} from '../../../shared/datetime/dateFormat';
import {
  addDays,
  getIsoWeekday,
  listDates,
  type LocalDate,
} from '../../../shared/datetime/localDate';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {SPACING} from '../../../shared/theme/metrics';
import {AppText} from '../../../shared/ui/AppText';
import {Button} from '../../../shared/ui/buttons/Button';
import {IconButton} from '../../../shared/ui/buttons/IconButton';
import {CalendarDay, MAX_CELL_TEXT_SCALE} from '../../../shared/ui/calendar/CalendarDay';
import {useAnnouncement} from '../../../shared/ui/feedback/useAnnouncement';
import {Card} from '../../../shared/ui/layout/Card';
import {getDayMarker} from '../dayMarkers';

type WeekStripProps = {
  selectedDate: LocalDate;
  /** Undefined for the whole family. */
  profileId?: string;
  onSelect: (date: LocalDate) => void;
};

export const WeekStrip = ({selectedDate, profileId, onSelect}: WeekStripProps): ReactElement => {
  const {t, i18n} = useTranslation('today');
  const now = useCurrentTime();
  const {today} = now;
  const monday = addDays(selectedDate, 1 - getIsoWeekday(selectedDate));
  const week = {startDate: monday, endDate: addDays(monday, 6)};
  const dayStatuses = useDayStatuses({profileId, ...week}, now).data;
  const title =
    selectedDate === today
      ? `${t('today')}, ${formatDate(today, 'dayAndMonth', i18n.language)}`
      : formatDate(selectedDate, 'weekdayAndDate', i18n.language);
  useAnnouncement(title);

  const renderDay = (date: LocalDate): ReactElement => {
    const status = dayStatuses?.[date];
    return (
      <View key={date} style={styles.day}>
        <AppText
          aria-hidden
          variant="metadata"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}
          isCentered>
          {formatDate(date, 'shortWeekday', i18n.language)}
        </AppText>
        <View style={styles.row}>
          <CalendarDay
            date={date}
            markers={status ? [getDayMarker(status, t)] : []}
            isToday={date === today}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        </View>
      </View>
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
      <View role="radiogroup" style={styles.row}>
        {listDates(week).map(renderDay)}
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
  row: {flexDirection: 'row'},
  day: {flex: 1},
});
