import type {LucideIcon} from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Pause from 'lucide-react-native/icons/pause';
import Redo from 'lucide-react-native/icons/redo-2';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {DoseStatus} from '../../../features/medications/today/doseStatus';
import type {ColorToken} from '../../../shared/theme/colors';
import {SPACING} from '../../../shared/theme/metrics';
import {AppText} from '../../../shared/ui/AppText';
import {Icon} from '../../../shared/ui/Icon';

type StatusStyle = {icon: LucideIcon; color: ColorToken; tint: ColorToken};

export const STATUS_STYLES: Record<DoseStatus, StatusStyle> = {
  planned: {icon: Clock, color: 'accent', tint: 'accentTint'},
  due: {icon: AlarmClock, color: 'accent', tint: 'accentTint'},
  overdue: {icon: CircleAlert, color: 'warning', tint: 'warningTint'},
  postponed: {icon: Redo, color: 'accent', tint: 'accentTint'},
  paused: {icon: Pause, color: 'textSecondary', tint: 'surfaceMuted'},
  ended: {icon: Ban, color: 'textSecondary', tint: 'surfaceMuted'},
  superseded: {icon: Ban, color: 'textSecondary', tint: 'surfaceMuted'},
  taken: {icon: Check, color: 'success', tint: 'successTint'},
  skipped: {icon: X, color: 'textSecondary', tint: 'surfaceMuted'},
};

type StatusLabelProps = {status: DoseStatus; text: string};

export const StatusLabel = ({status, text}: StatusLabelProps): ReactElement => {
  const {icon, color} = STATUS_STYLES[status];
  return (
    <View style={styles.label}>
      <Icon icon={icon} color={color} size={15} strokeWidth={2} />
      <AppText variant="chip" color={color}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  label: {flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACING.tight},
});
