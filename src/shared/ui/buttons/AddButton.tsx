import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {CONTROL_HEIGHT, SPACING} from '../../theme/metrics';
import {IconButton} from './IconButton';

/** The bottom padding that keeps the end of a list clear of the button. */
export const ADD_BUTTON_CLEARANCE = CONTROL_HEIGHT + 2 * SPACING.card;

type AddButtonProps = {label: string; onPress: () => void};

export const AddButton = ({label, onPress}: AddButtonProps): ReactElement => (
  <IconButton
    icon={Plus}
    label={label}
    color="textOnFill"
    background="accent"
    style={styles.button}
    onPress={onPress}
  />
);

const styles = StyleSheet.create({
  button: {position: 'absolute', right: SPACING.gutter, bottom: SPACING.card},
});
