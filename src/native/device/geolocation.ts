import NativeGeolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

import type {Geolocation, PositionResult} from '../../shared/dependencies/deviceServices';

const PERMISSION_DENIED_CODE = 1;

// The defaults wait 10 minutes and accept a position of any age. High accuracy finds no provider
// on Android when the user has allowed only the approximate position.
const POSITION_OPTIONS = {enableHighAccuracy: false, timeout: 20_000, maximumAge: 60_000};

const hasAndroidPermission = async (): Promise<boolean> =>
  Platform.OS === 'android' &&
  PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION);

const getCurrentPosition = async (): Promise<PositionResult> => {
  NativeGeolocation.setRNConfiguration({
    // Otherwise Android asks for the precise position again after the user chose approximate.
    skipPermissionRequests: await hasAndroidPermission(),
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  return new Promise<PositionResult>(resolve =>
    NativeGeolocation.getCurrentPosition(
      ({coords}) =>
        resolve({kind: 'located', coordinates: {lat: coords.latitude, lon: coords.longitude}}),
      ({code}) => resolve({kind: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable'}),
      POSITION_OPTIONS,
    ),
  );
};

export const geolocation: Geolocation = {
  getCurrentPosition,
  // Only Android repeats its permission dialog after a refusal.
  refreshPosition: async () =>
    Platform.OS === 'ios' || (await hasAndroidPermission())
      ? getCurrentPosition()
      : {kind: 'denied'},
};
