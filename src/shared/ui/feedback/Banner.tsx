import type {LucideIcon} from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AppText} from '../AppText';
import type {Action} from '../buttons/action';
import {IconButton} from '../buttons/IconButton';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../Icon';
import {Decoration} from '../layout/Decoration';
import {type Tone, TONES} from './tones';
import {useAnnouncement} from './useAnnouncement';

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  onDismiss?: () => void;
};

export const Banner = ({
  message,
  title,
  tone = 'info',
  icon = TONES[tone].icon,
  action,
  onDismiss,
}: BannerProps): ReactElement => {
  const {t} = useTranslation('common');
  const {colors} = useTheme();
  const {color, tint} = TONES[tone];
  useAnnouncement(tone === 'info' ? undefined : (title ?? message));

  return (
    <View style={[styles.banner, {backgroundColor: colors[tint]}]}>
      <Decoration>
        <Icon icon={icon} color={color} />
      </Decoration>
      <View style={styles.content}>
        {title !== undefined && <AppText variant="button">{title}</AppText>}
        <AppText>{message}</AppText>
        {action && (
          <Touchable
            aria-label={action.label ?? action.title}
            onPress={action.onPress}
            style={styles.action}>
            <AppText variant="button" color={color}>
              {action.title}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          color={color}
          label={t('dismissMessage', {message: title ?? message})}
          style={styles.dismiss}
          onPress={onDismiss}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', gap: 10, padding: SPACING.gutter, borderRadius: RADIUS.control},
  content: {flex: 1, paddingTop: 2},
  action: {justifyContent: 'center', marginBottom: -SPACING.chip, paddingVertical: SPACING.chip},
  dismiss: {margin: -SPACING.gutter},
});
