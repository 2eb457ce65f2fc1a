import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AppText} from '../AppText';
import type {Action} from '../buttons/action';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../Icon';
import {Decoration} from '../layout/Decoration';
import {WrapRow} from '../layout/WrapRow';

type InlineEmptyStateProps = {icon: LucideIcon; message: string; action: Action};

export const InlineEmptyState = ({icon, message, action}: InlineEmptyStateProps): ReactElement => {
  const {colors} = useTheme();
  return (
    <WrapRow style={[styles.card, {backgroundColor: colors.accentTint}]}>
      <Decoration>
        <View style={[styles.disc, {backgroundColor: colors.surface}]}>
          <Icon icon={icon} color="accent" size={20} />
        </View>
      </Decoration>
      <AppText style={styles.message}>{message}</AppText>
      <Touchable
        aria-label={action.label ?? action.title}
        onPress={action.onPress}
        style={[styles.button, {backgroundColor: colors.accent}]}>
        <AppText variant="button" color="textOnFill">
          {action.title}
        </AppText>
      </Touchable>
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  card: {padding: SPACING.gutter, borderRadius: RADIUS.control},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: RADIUS.full,
  },
  message: {flexGrow: 1, flexBasis: 100},
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.card,
    borderRadius: RADIUS.control,
  },
});
