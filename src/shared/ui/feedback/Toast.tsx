import X from 'lucide-react-native/icons/x';
import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AppText} from '../AppText';
import {IconButton} from '../buttons/IconButton';
import {Icon} from '../Icon';
import {type Tone, TONES} from './tones';
import {useAnnouncement} from './useAnnouncement';

const SUCCESS_DURATION_MS = 3000;
const PROBLEM_DURATION_MS = 8000;
/** A larger message would cover the fields that it refers to. */
const MAX_MESSAGE_SCALE = 1.5;

type ToastProps = {message: string; tone: Tone; onDismiss: () => void};

export const Toast = ({message, tone, onDismiss}: ToastProps): ReactElement => {
  const {t} = useTranslation('common');
  const {colors} = useTheme();
  const dismissToast = useEffectEvent(onDismiss);
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(
      () => dismissToast(),
      tone === 'success' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [tone]);

  return (
    <View style={[styles.toast, {backgroundColor: colors[TONES[tone].color]}]}>
      <Icon icon={TONES[tone].icon} color="textOnFill" />
      <AppText
        variant="button"
        color="textOnFill"
        maxFontSizeMultiplier={MAX_MESSAGE_SCALE}
        style={styles.message}>
        {message}
      </AppText>
      <IconButton
        icon={X}
        color="textOnFill"
        label={t('dismissMessage', {message})}
        onPress={onDismiss}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.chip,
    paddingLeft: SPACING.gutter,
    borderRadius: RADIUS.control,
  },
  message: {flex: 1, paddingVertical: SPACING.chip},
});
