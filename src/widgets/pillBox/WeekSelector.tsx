import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {WEEK_DAY_COUNT} from '../../features/pillBox/weekPlan';
import {formatDate} from '../../shared/datetime/dateFormat';
import {addDays, listDates, type LocalDate} from '../../shared/datetime/localDate';
import {getMaxText} from '../../shared/text/textOrder';
import {SPACING} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/buttons/Chip';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {Card} from '../../shared/ui/layout/Card';
import {OptionSheet} from '../../shared/ui/overlays/OptionSheet';

const MAX_RANGE_SCALE = 1.5;

type WeekSelectorProps = {
  startDate: LocalDate;
  today: LocalDate;
  onChange: (startDate: LocalDate) => void;
};

/** A week starts on any day from today on, since people fill their box on different days. */
export const WeekSelector = ({startDate, today, onChange}: WeekSelectorProps): ReactElement => {
  const {t, i18n} = useTranslation('pillBox', {keyPrefix: 'week'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [start, end] = [startDate, addDays(startDate, WEEK_DAY_COUNT - 1)].map(date =>
    formatDate(date, 'shortWeekdayAndDate', i18n.language).replaceAll(' ', '\u00A0'),
  );
  const previousStartDate = addDays(startDate, -WEEK_DAY_COUNT);
  const hasPreviousWeek = previousStartDate >= today;
  const firstOption = getMaxText(today, addDays(startDate, -3));
  const optionDates = listDates({
    startDate: firstOption,
    endDate: addDays(firstOption, WEEK_DAY_COUNT),
  });

  return (
    <Card style={styles.card}>
      <IconButton
        icon={ChevronLeft}
        label={t('previous')}
        color={hasPreviousWeek ? 'accent' : 'iconDecorative'}
        isDisabled={!hasPreviousWeek}
        onPress={() => onChange(previousStartDate)}
      />
      <Chip
        variant="neutral"
        title={t('range', {start, end})}
        aria-label={t('label', {start, end})}
        maxFontScale={MAX_RANGE_SCALE}
        style={styles.range}
        onPress={() => setIsSheetOpen(true)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('next')}
        color="accent"
        onPress={() => onChange(addDays(startDate, WEEK_DAY_COUNT))}
      />
      <OptionSheet
        title={t('firstDay')}
        options={optionDates.map(value => ({
          value,
          title: formatDate(value, 'weekdayAndDate', i18n.language),
        }))}
        selectedValue={startDate}
        isOpen={isSheetOpen}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 0, padding: SPACING.chip},
  range: {flex: 1, paddingHorizontal: SPACING.tight},
});
