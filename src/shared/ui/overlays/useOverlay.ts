import {type RefObject, useContext, useEffect, useEffectEvent, useId, useRef} from 'react';
import {BackHandler, Keyboard, Platform, type View} from 'react-native';

import {useDependencies} from '../../dependencies/DependenciesContext';
import {useRequiredContext} from '../../react/useRequiredContext';
import {TRANSITION_DURATION_MS} from '../../theme/metrics';
import {OverlayRegistryContext, TopOverlayContext} from './OverlayContext';

type Overlay = {isTopmost: boolean; titleRef: RefObject<View | null>};

/** Gives a sheet or dialog modal behaviour: screen-reader focus, and Android's Back button. */
export const useOverlay = (isOpen: boolean, onClose: () => void): Overlay => {
  const {screenReader} = useDependencies();
  const {registerOverlay} = useRequiredContext(OverlayRegistryContext, 'OverlayRegistryContext');
  const id = useId();
  const titleRef = useRef<View>(null);
  const closeOverlay = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    const unregisterOverlay = registerOverlay(id);
    const focusTimer = setTimeout(
      () => titleRef.current && screenReader.moveFocus(titleRef.current),
      2 * TRANSITION_DURATION_MS,
    );
    return () => {
      clearTimeout(focusTimer);
      unregisterOverlay();
    };
  }, [id, isOpen, registerOverlay, screenReader]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  return {isTopmost: useContext(TopOverlayContext) === id, titleRef};
};
