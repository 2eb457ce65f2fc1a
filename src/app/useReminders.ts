import type {NavigationContainerRefWithCurrent} from '@react-navigation/native';

import type {RootStackParams} from '../features/navigation/routes';

export const useReminders = (
  _navigationRef: NavigationContainerRefWithCurrent<RootStackParams>,
): void => {};
