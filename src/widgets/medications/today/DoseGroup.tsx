import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DoseSlot} from '../../../features/medications/today/doseSlots';
import {isPending, type ListedDose} from '../../../features/medications/today/doseStatus';
import {formatRelativeTime} from '../../../features/medications/today/doseText';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {joinTexts} from '../../../shared/text/joinTexts';
import {MIN_TARGET_SIZE, RADIUS, SPACING} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {AppText} from '../../../shared/ui/AppText';
import {Touchable} from '../../../shared/ui/buttons/Touchable';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';
import {RowGroup} from '../../../shared/ui/rows/RowGroup';
import {DoseRow, type SharedRowProps} from './DoseRow';

type DoseGroupProps = SharedRowProps & {
  slot: DoseSlot<ListedDose>;
  shownDate: LocalDate;
  personName: string;
  showsPerson: boolean;
  /** Further rows of the same time. */
  children?: ReactNode;
};

export const DoseGroup = ({
  slot,
  showsPerson,
  children,
  ...rowProps
}: DoseGroupProps): ReactElement => {
  const {t, i18n} = useTranslation('today');
  const {colors} = useTheme();
  const {personName, shownDate, onMark} = rowProps;
  // Marking a postponed dose along with the others would cancel its reminder unnoticed.
  const pendingDoses = slot.doses.filter(dose => isPending(dose) && !dose.postponedUntil);
  const time = formatRelativeTime(slot, shownDate, i18n);

  return (
    <View style={[styles.group, {backgroundColor: colors.surfaceStrong}]}>
      <WrapRow style={styles.strip}>
        <AppText role="heading" variant="rowTitle">
          {joinTexts([showsPerson && personName, t('slot.time', {time})], ' · ')}
        </AppText>
        {pendingDoses.length > 1 && (
          <Touchable
            aria-label={t('slot.allTakenLabel', {time, person: personName})}
            onPress={() => onMark(pendingDoses, 'taken')}
            style={styles.action}>
            <AppText variant="button" color="accent">
              {t('slot.allTaken')}
            </AppText>
          </Touchable>
        )}
      </WrapRow>
      <RowGroup>
        {slot.doses.map(dose => (
          <DoseRow key={dose.id} dose={dose} {...rowProps} />
        ))}
        {children}
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  group: {borderRadius: RADIUS.card},
  strip: {
    justifyContent: 'space-between',
    alignContent: 'center',
    rowGap: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.row,
  },
  action: {justifyContent: 'center', maxWidth: '100%'},
});
