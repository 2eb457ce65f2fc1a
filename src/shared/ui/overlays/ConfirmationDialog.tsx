import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {RADIUS, SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AppText} from '../AppText';
import {Button} from '../buttons/Button';
import {WrapRow} from '../layout/WrapRow';
import {OverlayPortal} from './OverlayPortal';
import {useOverlay} from './useOverlay';

export type ConfirmationRequest = {
  title: string;
  message?: string;
  confirmTitle: string;
  cancelTitle?: string;
  variant?: 'danger' | 'primary';
};

type ConfirmationDialogProps = ConfirmationRequest & {onAnswer: (isConfirmed: boolean) => void};

export const ConfirmationDialog = ({
  title,
  message,
  confirmTitle,
  cancelTitle,
  variant = 'danger',
  onAnswer,
}: ConfirmationDialogProps): ReactElement => {
  const {t} = useTranslation('common');
  const {colors} = useTheme();
  const cancelDialog = (): void => onAnswer(false);
  const {titleRef} = useOverlay(true, cancelDialog);

  return (
    <OverlayPortal>
      <View
        style={[StyleSheet.absoluteFill, styles.backdrop, {backgroundColor: colors.backdrop}]}
      />
      <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.page}>
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={cancelDialog}
          style={[styles.card, {backgroundColor: colors.surface}]}>
          <View ref={titleRef} accessible role="heading">
            <AppText variant="sheetTitle" isCentered>
              {title}
            </AppText>
          </View>
          {message !== undefined && (
            <AppText color="textSecondary" isCentered>
              {message}
            </AppText>
          )}
          <WrapRow style={styles.buttons}>
            <Button
              title={cancelTitle ?? t('cancel')}
              variant="secondary"
              style={styles.button}
              onPress={cancelDialog}
            />
            <Button
              title={confirmTitle}
              variant={variant}
              style={styles.button}
              onPress={() => onAnswer(true)}
            />
          </WrapRow>
        </View>
      </ScrollView>
    </OverlayPortal>
  );
};

const styles = StyleSheet.create({
  backdrop: {opacity: 0.5},
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 64,
  },
  card: {gap: SPACING.gutter, padding: SPACING.row, borderRadius: RADIUS.control},
  buttons: {marginTop: SPACING.chip},
  button: {flexGrow: 1, minWidth: '45%'},
});
