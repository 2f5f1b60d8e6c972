import * as nativeKeepAwake from '@sayem314/react-native-keep-awake';
import {keepAwake} from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test.each([
  ['activate', 'activateKeepAwake'],
  ['deactivate', 'deactivateKeepAwake'],
])('%s calls %s', (method, nativeMethod) => {
  keepAwake[method]();

  expect(nativeKeepAwake[nativeMethod]).toHaveBeenCalledTimes(1);
});
