import {I18nManager, Platform, Settings} from 'react-native';
import {getDeviceLocale} from './deviceLocale';

jest.mock('react-native/Libraries/Settings/Settings', () => ({default: {get: jest.fn()}}));
afterEach(() => jest.restoreAllMocks());

test('on iOS, is the first preferred language', () => {
  Settings.get.mockImplementation(key => key === 'AppleLanguages' && ['fr-CA', 'en']);

  expect(getDeviceLocale()).toBe('fr-CA');
});

test('on iOS, is empty without a preference', () => {
  Settings.get.mockReturnValue(undefined);

  expect(getDeviceLocale()).toBe('');
});

test("on Android, is the configuration's locale", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(I18nManager, 'getConstants').mockReturnValue({localeIdentifier: 'pt_BR'});

  expect(getDeviceLocale()).toBe('pt_BR');
});
