import {type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppLock} from '../../features/appLock/useAppLock';
import {useInputBlocking} from '../../features/appLock/useInputBlocking';
import {SPACING} from '../../shared/theme/metrics';
import {DeviceUnlock} from './DeviceUnlock';
import {PinUnlock} from './PinUnlock';

/** Not a route: it lies above the navigators, so that no navigation can remove it. */
export const LockOverlay = (): ReactElement => {
  const insets = useSafeAreaInsets();
  const {method} = useAppLock();
  const [prefersPin, setPrefersPin] = useState(false);
  useInputBlocking();

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.page, {paddingBottom: insets.bottom + SPACING.card}]}>
      {method === 'pin' || method === 'unreadablePin' || (method === 'device' && prefersPin) ? (
        <PinUnlock />
      ) : (
        <DeviceUnlock onChoosePin={() => setPrefersPin(true)} />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: {flexGrow: 1},
});
