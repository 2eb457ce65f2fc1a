import {Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {Card} from '../layout/Card';

/** A card of rows with dividers between them. */
export const RowGroup = ({children}: PropsWithChildren): ReactElement => {
  const {colors} = useTheme();
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.divider, {backgroundColor: colors.surfaceMuted}]} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0},
  divider: {height: 1, marginHorizontal: SPACING.row},
});
