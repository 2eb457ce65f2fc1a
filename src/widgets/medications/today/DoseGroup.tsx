import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DueDose} from '../../../features/medications/intakes/dueDoses';
import type {DoseSlot} from '../../../features/medications/today/dailyOverview';
import type {MarkDoses} from '../../../features/medications/today/useMarkDoses';
import {MIN_TARGET_SIZE, RADIUS, SPACING} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {AppText} from '../../../shared/ui/AppText';
import {Touchable} from '../../../shared/ui/buttons/Touchable';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';
import {RowGroup} from '../../../shared/ui/rows/RowGroup';
import {DoseRow} from './DoseRow';

type DoseGroupProps = {
  slot: DoseSlot;
  personName: string;
  showsPerson: boolean;
  isPastDue: boolean;
  areNotificationsBlocked: boolean;
  onMark: MarkDoses;
  onOpenDose: (dose: DueDose) => void;
};

export const DoseGroup = ({
  slot: {time, doses},
  showsPerson,
  onOpenDose,
  ...rowProps
}: DoseGroupProps): ReactElement => {
  const {t} = useTranslation('today');
  const {colors} = useTheme();
  const {personName, onMark} = rowProps;
  const unmarkedDoses = doses.filter(dose => !dose.log);
  const timeText = t('slot.time', {time});

  return (
    <View style={[styles.group, {backgroundColor: colors.surfaceStrong}]}>
      <WrapRow style={styles.strip}>
        <AppText role="heading" variant="rowTitle">
          {showsPerson ? `${timeText} · ${personName}` : timeText}
        </AppText>
        {unmarkedDoses.length > 1 ? (
          <Touchable
            aria-label={t('slot.allTakenLabel', {time, person: personName})}
            onPress={() => onMark(unmarkedDoses, 'taken')}
            style={styles.action}>
            <AppText variant="button" color="accent">
              {t('slot.allTaken')}
            </AppText>
          </Touchable>
        ) : (
          <AppText color="textSecondary">
            {t('slot.progress', {
              markedCount: doses.length - unmarkedDoses.length,
              count: doses.length,
            })}
          </AppText>
        )}
      </WrapRow>
      <RowGroup>
        {doses.map(dose => (
          <DoseRow key={dose.id} dose={dose} onOpen={() => onOpenDose(dose)} {...rowProps} />
        ))}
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
