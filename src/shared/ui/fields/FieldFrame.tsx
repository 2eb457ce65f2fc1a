import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {useAnnouncement} from '../feedback/useAnnouncement';
import {FieldPill} from './FieldPill';

export type FieldProps = {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

type FieldFrameProps = FieldProps & {isFocused?: boolean; children: ReactNode};

/** The label, pill and message line that all form fields share. */
export const FieldFrame = ({
  label,
  hint,
  error,
  style,
  isFocused,
  children,
}: FieldFrameProps): ReactElement => {
  useAnnouncement(error);
  return (
    <View style={style}>
      <AppText aria-hidden color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <FieldPill isFocused={isFocused} isInvalid={Boolean(error)}>
        {children}
      </FieldPill>
      <View style={[styles.message, Boolean(hint) && styles.hint]}>
        {Boolean(error ?? hint) && (
          <AppText variant="caption" color={error ? 'danger' : 'textSecondary'}>
            {error ?? hint}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  label: {marginBottom: 6, paddingHorizontal: SPACING.card},
  message: {minHeight: 18, paddingTop: 2, paddingHorizontal: SPACING.card},
  // A hint fills the line that otherwise separates this field from the next label.
  hint: {marginBottom: SPACING.chip},
});
