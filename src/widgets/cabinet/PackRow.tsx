import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {StoredPack} from '../../features/cabinet/cabinetRepository';
import {type ExpiryStatus, getExpiryStatus} from '../../features/cabinet/packExpiry';
import {formatPackDetails, formatPackName, formatUseByDate} from '../../features/cabinet/packText';
import type {LocalDate} from '../../shared/datetime/localDate';
import {joinTexts} from '../../shared/text/joinTexts';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {FormAvatar} from '../products/FormAvatar';

const BADGE_STYLES: Record<ExpiryStatus, Omit<ComponentProps<typeof Badge>, 'text'>> = {
  expired: {icon: CalendarX, color: 'danger', fill: 'dangerTint'},
  expiresSoon: {icon: Hourglass, color: 'warning', fill: 'warningTint'},
  usable: {icon: CalendarCheck, color: 'textSecondary', fill: 'surfaceMuted'},
  unknown: {icon: CalendarPlus},
};

type PackRowProps = {pack: StoredPack; today: LocalDate; onPress: () => void};

export const PackRow = ({pack, today, onPress}: PackRowProps): ReactElement => {
  const {t} = useTranslation('cabinet');
  const name = formatPackName(pack, t);
  const details = formatPackDetails(pack, t);
  const dateText = formatUseByDate(pack, today, t);
  return (
    <Touchable
      aria-label={joinTexts([name, dateText, details], ', ')}
      style={styles.row}
      onPress={onPress}>
      <Decoration>
        <FormAvatar category={pack.formCategory} />
      </Decoration>
      <View style={styles.texts}>
        <View>
          <AppText variant="rowTitle">{name}</AppText>
          {details !== '' && (
            <AppText variant="metadata" color="textSecondary">
              {details}
            </AppText>
          )}
        </View>
        <Badge text={dateText} {...BADGE_STYLES[getExpiryStatus(pack.useByDate, today)]} />
      </View>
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
  texts: {flex: 1, gap: SPACING.tight},
});
