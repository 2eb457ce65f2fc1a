import {
  type NavigationProp,
  type NavigatorScreenParams,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {useServices} from '../core/services/ServicesContext';
import {useSaveSetting} from '../core/settings/useSetting';
import type {HealthStackParams, RootStackParams} from '../navigation/routes';
import {ACTIVE_PROFILE_SETTING} from '../profiles/activeProfileSetting';
import {useProfiles} from '../profiles/useProfiles';
import {listTargets} from './notificationContent';
import {handleNotificationEvent} from './notificationHandler';
import type {ReminderTarget} from './reminder';
import {getReminderState} from './reminderState';

const LIST_SCREENS = {
  refill: 'MedicationList',
  vaccination: 'Vaccinations',
  measurement: 'Diaries',
} as const;

const getHealthRoute = (targets: ReminderTarget[]): NavigatorScreenParams<HealthStackParams> => {
  const [{kind, date, profileId}] = targets;
  // With `initial: false`, My Health stays below the screen, so that Back has a destination.
  const stackOptions = {initial: false, pop: true};
  if (kind !== 'intake') {
    return {screen: LIST_SCREENS[kind], ...stackOptions};
  }
  const scope = targets.every(target => target.profileId === profileId) ? 'profile' : 'family';
  return {screen: 'Today', params: {date, scope}, ...stackOptions};
};

/** Opens the screen and profile of a tapped notification, including one that launched the app. */
export const useNotificationNavigation = (): void => {
  const services = useServices();
  const navigation = useNavigation<NavigationProp<RootStackParams>>();
  const profiles = useProfiles();
  const saveActiveProfileId = useSaveSetting(ACTIVE_PROFILE_SETTING);

  const openTargets = useEffectEvent((allTargets: ReminderTarget[]) => {
    const targets = allTargets.filter(({profileId}) => profiles.some(({id}) => id === profileId));
    if (targets.length === 0) {
      return;
    }
    const [{kind, profileId, recordId}] = targets;
    saveActiveProfileId(profileId);
    if (kind === 'refill' && targets.length === 1) {
      // `navigate` would give an amount typed for another medication to this one.
      navigation.dispatch(StackActions.push('Refill', {medicationId: recordId}));
    } else {
      navigation.navigate(
        'Tabs',
        {screen: 'HealthTab', params: getHealthRoute(targets)},
        {pop: true},
      );
    }
  });

  useEffect(() => {
    const {notifier} = services;
    const reminderState = getReminderState(services);
    const handleTap = (): void => {
      const notification = reminderState.unhandledTap;
      reminderState.unhandledTap = null;
      if (notification) {
        openTargets(listTargets(notification));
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
