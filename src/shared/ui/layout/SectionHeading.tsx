import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import type {Action} from '../buttons/action';
import {Touchable} from '../buttons/Touchable';
import {WrapRow} from './WrapRow';

type SectionHeadingProps = {title: string; action?: Action};

export const SectionHeading = ({title, action}: SectionHeadingProps): ReactElement => (
  <WrapRow style={styles.heading}>
    <AppText role="heading" color="textSecondary">
      {title}
    </AppText>
    {action && (
      <Touchable
        aria-label={action.label ?? action.title}
        onPress={action.onPress}
        style={styles.action}>
        <AppText variant="button" color="accent">
          {action.title}
        </AppText>
      </Touchable>
    )}
  </WrapRow>
);

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.row,
    paddingTop: SPACING.chip,
  },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    maxWidth: '100%',
    marginVertical: -SPACING.gutter,
  },
});
