import {AccessibilityInfo} from 'react-native';

import type {ScreenReader} from '../../shared/dependencies/deviceServices';

export const screenReader: ScreenReader = {
  announceText: text => AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true}),
  moveFocus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
