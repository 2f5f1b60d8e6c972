import {AccessibilityInfo} from 'react-native';
import type {ScreenReader} from '../../types/services';
import {ignoreRejection} from '../../utils/ignoreRejection';

export const screenReader: ScreenReader = {
  subscribe(listener) {
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    void ignoreRejection(AccessibilityInfo.isScreenReaderEnabled().then(listener));
    return () => subscription.remove();
  },
  announce: message =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true}),
};
