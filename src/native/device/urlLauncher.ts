import {Linking, Platform} from 'react-native';

import type {UrlLauncher} from '../../shared/dependencies/deviceServices';

const openMapsApp = (destination: string): Promise<void> =>
  Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${destination}`
      : `geo:0,0?q=${destination}`,
  );

/** Parentheses delimit the label of a `geo:` URL, and `encodeURIComponent` keeps them. */
const formatGeoLabel = (label: string): string =>
  `(${encodeURIComponent(label.replace(/[()]/g, ''))})`;

export const urlLauncher: UrlLauncher = {
  openUrl: url => Linking.openURL(url),
  openDirections: ({lat, lon}, label) =>
    openMapsApp(`${lat},${lon}${Platform.OS === 'android' ? formatGeoLabel(label) : ''}`),
  openAddressDirections: address => openMapsApp(encodeURIComponent(address)),
  openAppSettings: () => Linking.openSettings(),
};
