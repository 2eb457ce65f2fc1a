import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {IntakeState} from '../../../features/medications/timeline/timeline';
import {RADIUS} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {Icon} from '../../../shared/ui/Icon';

const MARKS = {
  taken: {icon: Check, fill: 'success'},
  skipped: {icon: X, fill: 'textSecondary'},
} as const;

type DoseMarkProps = {state?: IntakeState};

/** An unmarked dose is an empty ring, so that it cannot be mistaken for a taken one. */
export const DoseMark = ({state}: DoseMarkProps): ReactElement => {
  const {colors} = useTheme();
  if (!state) {
    return <View style={[styles.mark, styles.ring, {borderColor: colors.accentGraphic}]} />;
  }
  return (
    <View style={[styles.mark, {backgroundColor: colors[MARKS[state].fill]}]}>
      <Icon icon={MARKS[state].icon} color="textOnFill" size={20} strokeWidth={2.5} />
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: RADIUS.full,
  },
  ring: {borderWidth: 2},
});
