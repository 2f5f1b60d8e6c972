import {I18nManager, Platform, Settings} from 'react-native';

/** `Intl` is not used: on iOS it reports the app's language rather than the device's. */
export function getDeviceLocale(): string {
  const locale: unknown =
    Platform.OS === 'ios'
      ? Settings.get('AppleLanguages')?.[0]
      : I18nManager.getConstants().localeIdentifier;
  return typeof locale === 'string' ? locale : '';
}
