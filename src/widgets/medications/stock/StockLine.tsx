import Package from 'lucide-react-native/icons/package';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../shared/ui/AppText';
import {Icon} from '../../../shared/ui/Icon';

type StockLineProps = {text: string; isLow?: boolean};

export const StockLine = ({text, isLow}: StockLineProps): ReactElement => {
  const color = isLow ? 'warning' : 'textSecondary';
  return (
    <View style={styles.line}>
      <Icon icon={isLow ? TriangleAlert : Package} color={color} size={16} />
      <AppText variant={isLow ? 'chip' : 'metadata'} color={color}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
