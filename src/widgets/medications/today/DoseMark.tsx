import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {DoseStatus} from '../../../features/medications/today/doseStatus';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {Touchable} from '../../../shared/ui/buttons/Touchable';
import {Icon} from '../../../shared/ui/Icon';
import {STATUS_STYLES} from './StatusLabel';

type DoseMarkProps = {
  status: DoseStatus;
  label: string;
  /** Shown inside the ring. */
  pendingIcon?: LucideIcon;
  onPress: () => void;
};

/** An unmarked dose is an empty ring, so that it cannot be mistaken for a taken one. */
export const DoseMark = ({status, label, pendingIcon, onPress}: DoseMarkProps): ReactElement => {
  const {colors} = useTheme();
  const {icon, color} = STATUS_STYLES[status];
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      {status === 'taken' || status === 'skipped' ? (
        <View style={[styles.mark, {backgroundColor: colors[color]}]}>
          <Icon icon={icon} color="textOnFill" size={20} strokeWidth={2.5} />
        </View>
      ) : (
        <View style={[styles.mark, styles.ring, {borderColor: colors[color]}]}>
          {pendingIcon && <Icon icon={pendingIcon} color={color} size={18} strokeWidth={2} />}
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {padding: SPACING.chip},
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: RADIUS.full,
  },
  ring: {borderWidth: 2},
});
