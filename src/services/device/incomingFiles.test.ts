import {DeviceEventEmitter, Linking, Platform} from 'react-native';
import {incomingFiles} from './incomingFiles';

afterEach(() => jest.restoreAllMocks());

test('on Android, reports the native event until it is unsubscribed', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listener = jest.fn();
  const unsubscribe = incomingFiles.subscribe(listener);

  DeviceEventEmitter.emit('incomingFileQueued');
  unsubscribe();
  DeviceEventEmitter.emit('incomingFileQueued');

  expect(listener).toHaveBeenCalledTimes(1);
});

test("on iOS, reports Linking's url event", () => {
  const listener = jest.fn();
  incomingFiles.subscribe(listener);
  const [eventName, handleEvent] = Linking.addEventListener.mock.lastCall;

  handleEvent({url: 'file:///Inbox/a.srt'});

  expect(eventName).toBe('url');
  expect(listener).toHaveBeenCalledTimes(1);
});
