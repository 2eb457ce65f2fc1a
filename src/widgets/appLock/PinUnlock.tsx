import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppLock} from '../../features/appLock/useAppLock';
import {SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {LogoMark} from '../brand/LogoMark';
import {PinVerification} from './PinVerification';

export const PinUnlock = (): ReactElement => {
  const {t} = useTranslation(['appLock', 'common']);
  const {colorScheme} = useTheme();
  const insets = useSafeAreaInsets();
  const {appLock, method} = useAppLock();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  useAnnouncement(isHelpVisible ? t('pin.recovery') : undefined);

  const handleForgottenPin = (): void => {
    if (method === 'device') {
      void appLock.authenticateWithDevice('unlock');
    } else {
      setIsHelpVisible(true);
    }
  };

  return (
    <Gutter style={[styles.page, {paddingTop: insets.top + SPACING.card}]}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View aria-hidden style={styles.logo}>
        <LogoMark size={56} color="accent" />
      </View>
      <AppText role="heading" variant="pageTitle" isCentered>
        {t('locked.title')}
      </AppText>
      {isHelpVisible ? (
        <>
          <Banner title={t('pin.forgotten')} message={t('pin.recovery')} />
          <Button title={t('common:back')} variant="link" onPress={() => setIsHelpVisible(false)} />
        </>
      ) : (
        <>
          {method === 'unreadablePin' ? (
            <>
              <Banner tone="warning" message={t('pin.unreadable')} />
              <Button title={t('common:retry')} onPress={appLock.refreshMethod} />
            </>
          ) : (
            <PinVerification />
          )}
          <Button title={t('pin.forgotten')} variant="link" onPress={handleForgottenPin} />
        </>
      )}
    </Gutter>
  );
};

const styles = StyleSheet.create({
  page: {flexGrow: 1, justifyContent: 'center'},
  logo: {alignItems: 'center'},
});
