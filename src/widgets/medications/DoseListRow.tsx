import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatDose} from '../../features/medications/doseFormat';
import type {Dose} from '../../features/medications/medication';
import type {LocalTime} from '../../shared/datetime/localDate';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Icon} from '../../shared/ui/Icon';
import {WrapRow} from '../../shared/ui/layout/WrapRow';

const STATE_STYLES = {
  taken: {icon: Check, color: 'success'},
  skipped: {icon: X, color: 'textSecondary'},
  unrecorded: {icon: CircleDashed, color: 'accent'},
} as const;

export type DoseLine = Dose & {time: LocalTime; state: keyof typeof STATE_STYLES};

type DoseListRowProps = {title: string; lines: DoseLine[]; onPress: () => void};

/** One day's doses with their states, as a single control. */
export const DoseListRow = ({title, lines, onPress}: DoseListRowProps): ReactElement => {
  const {t} = useTranslation('medications');
  const entries = [...lines]
    .sort((first, second) => first.time.localeCompare(second.time))
    .map(line => ({
      doseText: `${line.time} · ${formatDose(line, t)}`,
      stateText: t(`history.states.${line.state}`),
      ...STATE_STYLES[line.state],
    }));
  const spokenText = entries.map(entry => `${entry.doseText}: ${entry.stateText}`).join(', ');

  return (
    <Touchable aria-label={`${title}, ${spokenText}`} onPress={onPress} style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="rowTitle">{title}</AppText>
        <Icon icon={ChevronRight} color="iconDecorative" size={20} />
      </View>
      {entries.map(({doseText, stateText, icon, color}, index) => (
        <WrapRow key={index} style={styles.line}>
          <AppText color="textSecondary">{doseText}</AppText>
          <View style={styles.state}>
            <Icon icon={icon} color={color} size={16} strokeWidth={2} />
            <AppText variant="chip" color={color}>
              {stateText}
            </AppText>
          </View>
        </WrapRow>
      ))}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {gap: 6, paddingHorizontal: SPACING.row, paddingVertical: SPACING.card},
  heading: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  line: {justifyContent: 'space-between', rowGap: 0},
  state: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tight},
});
