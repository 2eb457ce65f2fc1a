import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type AppLock, createAppLock} from '../features/appLock/appLock';
import {APP_LOCK_SETTING} from '../features/appLock/appLockSetting';
import {useSetting} from '../features/core/settings/useSetting';
import {useDependencies} from '../shared/dependencies/DependenciesContext';

/** Creates the app lock. It is locked from the first render when the setting is on. */
export const useMonitoredAppLock = (): AppLock => {
  const {i18n} = useTranslation();
  const dependencies = useDependencies();
  const isEnabled = useSetting(APP_LOCK_SETTING);
  const [appLock] = useState(() =>
    createAppLock(dependencies, isEnabled, reason => ({
      prompt: i18n.t(`appLock:prompt.${reason}`),
      cancel: i18n.t('common:cancel'),
      passcodeFallback: i18n.t('appLock:prompt.passcode'),
    })),
  );
  useEffect(() => {
    void appLock.applySetting(isEnabled);
  }, [appLock, isEnabled]);
  useEffect(() => appLock.startMonitoring(), [appLock]);
  return appLock;
};
