import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';

/** Screens draw their own header. None is a native modal, which would cover the app lock. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {headerShown: false};
