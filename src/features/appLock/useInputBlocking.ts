import {useEffect} from 'react';
import {BackHandler, Keyboard, Platform} from 'react-native';

/** Keeps the keyboard and Android's Back button from reaching the screens behind the lock. */
export const useInputBlocking = (): void => {
  useEffect(() => {
    Keyboard.dismiss();
    // A field behind the lock can take the focus later, through `autoFocus`.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    // The listener that was added last runs first.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
};
