import {DeviceEventEmitter, Linking, Platform} from 'react-native';
import type {IncomingFiles} from '../../types/services';

/** Must equal `EVENT_NAME` in IncomingFileQueue.kt. */
const ANDROID_EVENT_NAME = 'incomingFileQueued';

export const incomingFiles: IncomingFiles = {
  subscribe(listener) {
    const subscription =
      Platform.OS === 'ios'
        ? Linking.addEventListener('url', () => listener())
        : DeviceEventEmitter.addListener(ANDROID_EVENT_NAME, () => listener());
    return () => subscription.remove();
  },
};
