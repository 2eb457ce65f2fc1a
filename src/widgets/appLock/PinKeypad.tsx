import Delete from 'lucide-react-native/icons/delete';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {FONTS} from '../../shared/theme/typography';
import {AppText} from '../../shared/ui/AppText';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Icon} from '../../shared/ui/Icon';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

type PinKeypadProps = {isDisabled: boolean; onDigit: (digit: string) => void; onDelete: () => void};

export const PinKeypad = ({isDisabled, onDigit, onDelete}: PinKeypadProps): ReactElement => {
  const {t} = useTranslation('appLock');
  const {colors} = useTheme();
  const renderDigitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, {backgroundColor: colors.surfaceMuted}]}>
      <AppText
        variant="pageTitle"
        color={isDisabled ? 'controlBorder' : 'textPrimary'}
        style={styles.digit}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map(digits => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('pin.deleteDigit')}
          disabled={isDisabled}
          onPress={onDelete}
          style={styles.key}>
          <Icon icon={Delete} size={28} />
        </Touchable>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  keypad: {alignSelf: 'center', gap: SPACING.chip, width: '100%', maxWidth: 320},
  row: {flexDirection: 'row', gap: SPACING.chip},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderRadius: RADIUS.full,
  },
  digit: {fontFamily: FONTS.medium},
});
