import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import type {ColorToken} from '../theme/colors';
import {useTheme} from '../theme/ThemeContext';
import {MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY} from '../theme/typography';
import {insertNonBreakingSpaces} from './nonBreakingSpaces';

type AppTextProps = TextProps & {variant?: TextVariant; color?: ColorToken; isCentered?: boolean};

export const AppText = ({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement => {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      android_hyphenationFrequency="normal"
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}>
      {typeof children === 'string' ? insertNonBreakingSpaces(children) : children}
    </Text>
  );
};

const styles = StyleSheet.create({
  text: {flexShrink: 1, maxWidth: '100%'},
  centered: {textAlign: 'center'},
});
