import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {OverviewRow} from '../../features/vaccinations/calendar/calendarComparison';
import {formatDoseCount, formatNextDose} from '../../features/vaccinations/catalogueText';
import {formatDate} from '../../shared/datetime/dateFormat';
import type {LocalDate} from '../../shared/datetime/localDate';
import {joinTexts} from '../../shared/text/joinTexts';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Icon} from '../../shared/ui/Icon';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {DoseRing} from './DoseRing';

const OPEN_BADGE_STYLE = {icon: CircleDashed, color: 'warning', fill: 'warningTint'} as const;

type OverviewDiseaseRowProps = {row: OverviewRow; reminderDate?: LocalDate; onPress: () => void};

export const OverviewDiseaseRow = ({
  row,
  reminderDate,
  onPress,
}: OverviewDiseaseRowProps): ReactElement => {
  const {t, i18n} = useTranslation('vaccinations');
  const name = t(`diseases.${row.code}`);
  const countText = formatDoseCount(row, t);
  const lastText =
    row.lastDose &&
    t('overview.lastDate', {date: formatDate(row.lastDose.date, 'numeric', i18n.language)});
  const nextText = formatNextDose(row, t, i18n.language);
  const noteText = joinTexts(
    [
      row.hasImpliedDoses && t('overview.impliedDoses'),
      Boolean(row.excludedCount) && t('overview.excludedDoses', {count: row.excludedCount}),
      reminderDate &&
        t('overview.reminderDate', {date: formatDate(reminderDate, 'medium', i18n.language)}),
    ],
    ' · ',
  );
  return (
    <Touchable
      aria-label={joinTexts([`${name}: ${countText}`, lastText, nextText, noteText], ', ')}
      style={styles.row}
      onPress={onPress}>
      <Decoration>
        <DoseRing enteredCount={row.enteredCount} expectedCount={row.expectedCount} />
      </Decoration>
      <View style={styles.content}>
        <View>
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="metadata" color="textSecondary">
            {joinTexts([joinTexts([countText, lastText], ' · '), noteText], '\n')}
          </AppText>
        </View>
        {nextText !== undefined && (
          <Badge
            text={nextText}
            {...(row.status === 'open' ? OPEN_BADGE_STYLE : {icon: CalendarClock})}
          />
        )}
      </View>
      <Icon icon={Ellipsis} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.gutter,
  },
  content: {flex: 1, gap: 6},
});
