import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {WrapRow} from '../../shared/ui/layout/WrapRow';

export type LabelledLine = [label: string, text: string | undefined];

type LabelledLinesProps = {lines: LabelledLine[]};

/** Omits a line without text. */
export const LabelledLines = ({lines}: LabelledLinesProps): ReactElement => {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.lines}>
      {lines
        .filter(([, text]) => text)
        .map(([label, text]) => (
          <WrapRow key={label} accessible style={styles.line}>
            <AppText color="textSecondary" style={{minWidth: 88 * fontScale}}>
              {label}
            </AppText>
            <AppText style={[styles.text, {flexBasis: 160 * fontScale}]}>{text}</AppText>
          </WrapRow>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  lines: {gap: SPACING.tight},
  line: {alignItems: 'flex-start', rowGap: 0},
  text: {flexGrow: 1},
});
