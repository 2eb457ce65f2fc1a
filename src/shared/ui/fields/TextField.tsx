import {type ReactElement, useState} from 'react';
import {StyleSheet, type TextInputProps} from 'react-native';

import {MAX_FONT_SCALE} from '../../theme/typography';
import {AppText} from '../AppText';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {FieldInput} from './FieldInput';
import {FIELD_PADDING} from './FieldPill';

/** The placeholder of a single-line input cannot wrap. */
const MAX_PLACEHOLDER_SCALE = 1.6;

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {unit?: string};

export const TextField = ({
  label,
  hint,
  error,
  style,
  unit,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const [isFocused, setIsFocused] = useState(false);
  const {placeholder, value, multiline} = inputProps;
  const showsPlaceholderLine = Boolean(placeholder) && !value && !multiline;
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style} isFocused={isFocused}>
      <FieldInput
        aria-label={unit ? `${label} (${unit})` : label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={showsPlaceholderLine ? MAX_PLACEHOLDER_SCALE : MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {unit !== undefined && (
        <AppText aria-hidden color="textSecondary" style={styles.unit}>
          {unit}
        </AppText>
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  unit: {paddingRight: FIELD_PADDING},
});
