import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import type {Action} from '../buttons/action';
import {Button} from '../buttons/Button';
import {Icon} from '../Icon';
import {useAnnouncement} from './useAnnouncement';

type EmptyStateProps = {icon: LucideIcon; title: string; message: string; action?: Action};

export const EmptyState = ({icon, title, message, action}: EmptyStateProps): ReactElement => {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <Icon icon={icon} color="iconDecorative" size={64} strokeWidth={1} />
      <AppText role="heading" variant="sheetTitle" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} variant="tinted" />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    padding: SPACING.section,
  },
});
