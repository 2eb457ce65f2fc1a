import type {CalendarRow} from '@apobell/contract/vaccines';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  formatCalendarAge,
  formatCalendarDose,
  selectTranslation,
} from '../../features/vaccinations/catalogueText';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {WrapRow} from '../../shared/ui/layout/WrapRow';

type VaccinationCalendarRowProps = {
  row: CalendarRow;
  /** The name of the person whose age the row matches, which highlights it. */
  matchingProfileName: string | null;
};

export const VaccinationCalendarRow = ({
  row,
  matchingProfileName,
}: VaccinationCalendarRowProps): ReactElement => {
  const {t, i18n} = useTranslation('vaccinations');
  const {colors} = useTheme();
  const isHighlighted = matchingProfileName !== null;
  return (
    <View
      accessible
      style={[
        styles.row,
        {backgroundColor: isHighlighted ? colors.accentTint : colors.surfaceMuted},
      ]}>
      <WrapRow style={styles.heading}>
        <AppText variant="button" color={isHighlighted ? 'accent' : 'textPrimary'}>
          {formatCalendarAge(row, t)}
        </AppText>
        {isHighlighted && (
          <View style={styles.marker}>
            <Icon icon={UserRound} color="accent" size={16} strokeWidth={2} />
            <AppText variant="chip" color="accent">
              {t('info.matchesAge', {name: matchingProfileName})}
            </AppText>
          </View>
        )}
      </WrapRow>
      <AppText>{formatCalendarDose(row, t)}</AppText>
      {row.note && (
        <AppText variant="metadata" color="textSecondary">
          {selectTranslation(row.note, i18n.language)}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {gap: 2, paddingHorizontal: SPACING.gutter, paddingVertical: 10, borderRadius: RADIUS.cell},
  heading: {justifyContent: 'space-between', rowGap: 2},
  marker: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tight, maxWidth: '100%'},
});
