import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';

type FootnoteProps = {text: string};

/** Small print under a card, aligned with the card's content. */
export const Footnote = ({text}: FootnoteProps): ReactElement => (
  <AppText variant="metadata" color="textSecondary" style={styles.text}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({
  text: {paddingHorizontal: SPACING.row},
});
