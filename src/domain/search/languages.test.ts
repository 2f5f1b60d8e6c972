import {getDefaultLanguageCode} from './languages';

test.each([
  ['fr-CA', 'fr'],
  ['zh_TW_#Hant', 'zh'],
  ['nb-NO', 'no'],
  ['iw_IL', 'he'],
  ['haw-US', 'en'],
  ['', 'en'],
])('the locale %j selects %j', (locale, expectedCode) => {
  expect(getDefaultLanguageCode(locale)).toBe(expectedCode);
});
