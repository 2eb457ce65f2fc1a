import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {PIN_LENGTH} from '../../features/appLock/appPin';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {TYPOGRAPHY} from '../../shared/theme/typography';
import {AppText} from '../../shared/ui/AppText';
import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {PinKeypad} from './PinKeypad';

type PinInputProps = {
  instruction: string;
  /** Replaces `instruction`. */
  error?: string;
  isDisabled?: boolean;
  /** Called at the last digit, after which the input is empty again. */
  onComplete: (pin: string) => void;
};

export const PinInput = ({
  instruction,
  error,
  isDisabled = false,
  onComplete,
}: PinInputProps): ReactElement => {
  const {t} = useTranslation('appLock');
  const {colors} = useTheme();
  const [digits, setDigits] = useState('');
  const progress = t('pin.progress', {digitCount: digits.length, pinLength: PIN_LENGTH});
  useAnnouncement(digits === '' ? (error ?? instruction) : progress);

  const appendDigit = (digit: string): void => {
    const pin = digits + digit;
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) {
      onComplete(pin);
    }
  };

  const filledDot = {backgroundColor: colors.accent, borderColor: colors.accent};
  const emptyDot = {borderColor: colors.controlBorder};
  return (
    <View style={styles.input}>
      <View style={styles.message}>
        <AppText variant="value" color={error ? 'danger' : 'textSecondary'} isCentered>
          {error ?? instruction}
        </AppText>
      </View>
      <View accessible role="img" aria-label={progress} style={styles.dots}>
        {Array.from({length: PIN_LENGTH}, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length ? filledDot : emptyDot]} />
        ))}
      </View>
      <PinKeypad
        isDisabled={isDisabled}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  input: {gap: SPACING.gutter},
  // Two lines are reserved, so that an error does not move the keys.
  message: {justifyContent: 'center', minHeight: 2 * TYPOGRAPHY.value.lineHeight},
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.card,
    marginBottom: SPACING.card,
  },
  dot: {width: 14, height: 14, borderWidth: 1.5, borderRadius: RADIUS.full},
});
