import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {isLockPaused} from '../../features/appLock/unlockMethod';
import {useAppLock} from '../../features/appLock/useAppLock';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {BrandHero} from '../brand/BrandHero';

type DeviceUnlockProps = {onChoosePin: () => void};

export const DeviceUnlock = ({onChoosePin}: DeviceUnlockProps): ReactElement => {
  const {t} = useTranslation('appLock');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {appLock, method, hasPin, hasPromptFailed} = useAppLock();
  const title = t(isLockPaused(method) ? 'paused.title' : 'locked.title');
  useAnnouncement(title);

  return (
    <>
      <StatusBar barStyle="light-content" />
      <BrandHero style={[styles.hero, {paddingTop: insets.top}]} />
      <Gutter style={[styles.panel, {backgroundColor: colors.surface}]}>
        <AppText role="heading" variant="pageTitle" isCentered>
          {title}
        </AppText>
        <AppText variant="value" color="textSecondary" isCentered style={styles.message}>
          {t(isLockPaused(method) ? `paused.${method}` : 'locked.message')}
        </AppText>
        {isLockPaused(method) ? (
          <Button title={t('locked.continue')} onPress={appLock.skipPausedLock} />
        ) : (
          <>
            {hasPromptFailed && <Banner tone="warning" message={t('authenticationFailed')} />}
            <Button
              title={t('locked.unlock')}
              onPress={() => appLock.authenticateWithDevice('unlock')}
            />
            {hasPin && <Button title={t('locked.usePin')} variant="link" onPress={onChoosePin} />}
          </>
        )}
      </Gutter>
    </>
  );
};

const styles = StyleSheet.create({
  hero: {flexGrow: 1, paddingBottom: RADIUS.card},
  panel: {
    marginTop: -RADIUS.card,
    paddingTop: RADIUS.card,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  message: {marginBottom: SPACING.card},
});
