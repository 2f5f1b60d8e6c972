import NetInfo from '@react-native-community/netinfo';
import {createNetworkMonitor} from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('turns off the reachability request to a third party', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %j means isOnline %j', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({isConnected, isInternetReachable: false});

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test("returns NetInfo's function to unsubscribe", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);

  expect(createNetworkMonitor().subscribe(jest.fn())).toBe(unsubscribe);
});
