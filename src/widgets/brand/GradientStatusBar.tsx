import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';

/** Makes the status bar light while a screen whose gradient runs under it has the focus. */
export const GradientStatusBar = (): ReactElement | null =>
  useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
