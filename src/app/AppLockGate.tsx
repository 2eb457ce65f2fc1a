import {type PropsWithChildren, type ReactElement, useMemo, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';

import type {AppLock} from '../features/appLock/appLock';
import {AppLockContext} from '../features/appLock/useAppLock';
import {IsAppLockedContext} from '../features/appLock/useIsAppLocked';
import {ServicesContext, useServices} from '../features/core/services/ServicesContext';
import {DependenciesContext} from '../shared/dependencies/DependenciesContext';
import type {ScreenReader} from '../shared/dependencies/deviceServices';
import {useTheme} from '../shared/theme/ThemeContext';
import {LockOverlay} from '../widgets/appLock/LockOverlay';
import {BrandHero} from '../widgets/brand/BrandHero';
import {useMonitoredAppLock} from './useMonitoredAppLock';

const muteWhileLocked = (screenReader: ScreenReader, appLock: AppLock): ScreenReader => {
  const isLocked = (): boolean => appLock.getState().status === 'locked';
  return {
    announceText: text => !isLocked() && screenReader.announceText(text),
    moveFocus: view => !isLocked() && screenReader.moveFocus(view),
  };
};

/** Covers its children while the app is locked. They stay mounted, so a form keeps its input. */
export const AppLockGate = ({children}: PropsWithChildren): ReactElement => {
  const services = useServices();
  const appLock = useMonitoredAppLock();
  const status = useSyncExternalStore(appLock.subscribeToState, () => appLock.getState().status);
  const isHidden = status !== 'unlocked';
  const contentServices = useMemo(
    () => ({...services, screenReader: muteWhileLocked(services.screenReader, appLock)}),
    [services, appLock],
  );
  const {colors} = useTheme();

  return (
    <AppLockContext value={appLock}>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hiddenContent]}>
        <IsAppLockedContext value={status === 'locked'}>
          <DependenciesContext value={contentServices}>
            <ServicesContext value={contentServices}>{children}</ServicesContext>
          </DependenciesContext>
        </IsAppLockedContext>
      </View>
      {isHidden && (
        <View style={[StyleSheet.absoluteFill, {backgroundColor: colors.surface}]}>
          {status === 'locked' ? <LockOverlay /> : <BrandHero style={styles.content} />}
        </View>
      )}
    </AppLockContext>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
  hiddenContent: {opacity: 0, pointerEvents: 'none'},
});
