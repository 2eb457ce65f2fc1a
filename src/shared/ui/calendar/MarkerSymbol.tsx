import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorToken} from '../../theme/colors';
import {RADIUS} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';

/** The markers of one calendar differ in `shape`, so that colour is never the only signal. */
export type CalendarMarker = {
  label: string;
  shape: 'disc' | 'halfDisc' | 'ring' | 'diamond';
  color: ColorToken;
  /** Fills the day's cell. */
  tint?: ColorToken;
};

type MarkerSymbolProps = Pick<CalendarMarker, 'shape' | 'color'>;

export const MarkerSymbol = ({shape, color}: MarkerSymbolProps): ReactElement => {
  const {colors} = useTheme();
  const fill = {backgroundColor: colors[color]};
  if (shape === 'diamond') {
    return <View style={[styles.diamond, fill]} />;
  }
  return (
    <View style={[styles.circle, {borderColor: colors[color]}, shape === 'disc' && fill]}>
      {shape === 'halfDisc' && <View style={[styles.half, fill]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {width: 8, height: 8, borderWidth: 1, borderRadius: RADIUS.full, overflow: 'hidden'},
  half: {width: '50%', height: '100%'},
  diamond: {width: 7, height: 7, borderRadius: 1, transform: [{rotate: '45deg'}]},
});
