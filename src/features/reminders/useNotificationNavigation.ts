import {
  CommonActions,
  type NavigationAction,
  type NavigationProp,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import type {NotificationContent} from '../../shared/dependencies/notifier';
import {useServices} from '../core/services/ServicesContext';
import {useSaveSetting} from '../core/settings/useSetting';
import type {RootStackParams} from '../navigation/routes';
import {ACTIVE_PROFILE_SETTING} from '../profiles/activeProfileSetting';
import {useProfiles} from '../profiles/useProfiles';
import type {ReminderRoute} from './kinds/reminderKind';
import {REMINDER_KINDS} from './kinds/reminderKinds';
import {handleNotificationEvent} from './notificationHandler';
import {isReminderKind, parsePayload} from './notificationPayload';
import {getReminderState} from './reminderState';

const createNavigationAction = ({stack, screen, params}: ReminderRoute): NavigationAction => {
  if (stack === 'root') {
    // `navigate` would give what was typed into an open form to another record.
    return StackActions.push(screen, params);
  }
  // With `initial: false`, My Health stays below the screen, so that Back has a destination.
  const healthRoute = {screen, params, initial: false, pop: true};
  return CommonActions.navigate('Tabs', {screen: 'HealthTab', params: healthRoute}, {pop: true});
};

/** Opens the screen and profile of a tapped notification, including one that launched the app. */
export const useNotificationNavigation = (): void => {
  const services = useServices();
  const navigation = useNavigation<NavigationProp<RootStackParams>>();
  const profiles = useProfiles();
  const saveActiveProfileId = useSaveSetting(ACTIVE_PROFILE_SETTING);

  const openNotification = useEffectEvent((notification: NotificationContent) => {
    if (!services.notifier.canIdentifyResponses) {
      // The payload may be another notification's. My Health shows what is open for everyone.
      navigation.dispatch(createNavigationAction({stack: 'health', screen: 'MyHealth'}));
      return;
    }
    const payload = parsePayload(notification);
    // A failure report carries the doses that the user still has to mark.
    const kind = payload?.kind === 'actionFailure' ? 'intake' : payload?.kind;
    if (!payload || !kind || !isReminderKind(kind)) {
      return;
    }
    const targets = payload.targets.filter(
      ({profileId}) => profileId === null || profiles.some(({id}) => id === profileId),
    );
    if (targets.length === 0) {
      return;
    }
    if (targets[0].profileId !== null) {
      saveActiveProfileId(targets[0].profileId);
    }
    navigation.dispatch(createNavigationAction(REMINDER_KINDS[kind].getRoute(targets)));
  });

  useEffect(() => {
    const {notifier} = services;
    const reminderState = getReminderState(services);
    const handleTap = (): void => {
      const notification = reminderState.unhandledTap;
      reminderState.unhandledTap = null;
      if (notification) {
        openNotification(notification);
      }
    };
    handleTap();
    notifier
      .getLaunchEvent()
      .then(event => event && handleNotificationEvent(services, event))
      .catch(error => console.warn('Handling the launch notification failed', error));
    return reminderState.tapEvents.addListener(handleTap);
  }, [services]);
};
