import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {DoseStatus} from '../../../features/medications/today/doseStatus';
import {SPACING} from '../../../shared/theme/metrics';
import {REGULAR_WIDTH} from '../../../shared/theme/useScaledWidth';
import {AppText} from '../../../shared/ui/AppText';
import {Touchable} from '../../../shared/ui/buttons/Touchable';
import {Decoration} from '../../../shared/ui/layout/Decoration';
import {StatusLabel} from './StatusLabel';

type AgendaRowProps = {
  label: string;
  avatar: ReactNode;
  status: DoseStatus;
  statusText: string;
  /** Follows the status on its line. */
  statusAccessory?: ReactNode;
  title: string;
  /** A control of its own at the end of the row. */
  control?: ReactNode;
  onPress: () => void;
  /** The lines under the title. */
  children?: ReactNode;
};

export const AgendaRow = ({
  label,
  avatar,
  status,
  statusText,
  statusAccessory,
  title,
  control,
  onPress,
  children,
}: AgendaRowProps): ReactElement => (
  <View style={styles.row}>
    <Touchable aria-label={label} onPress={onPress} style={styles.summary}>
      <Decoration minScaledWidth={REGULAR_WIDTH}>{avatar}</Decoration>
      <View style={styles.texts}>
        <View style={styles.statusLine}>
          <StatusLabel status={status} text={statusText} />
          {statusAccessory}
        </View>
        <AppText variant="rowTitle">{title}</AppText>
        {children}
      </View>
    </Touchable>
    {control}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.row,
    paddingRight: SPACING.gutter,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    paddingVertical: SPACING.gutter,
  },
  texts: {flex: 1, gap: 1},
  statusLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
