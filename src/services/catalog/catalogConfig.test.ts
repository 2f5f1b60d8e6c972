import {parseCatalogConfig} from './catalogConfig';

test('trims the values and a final slash', () => {
  expect(parseCatalogConfig(' https://catalog.test/v1/ ', 'key\n')).toEqual({
    baseUrl: 'https://catalog.test/v1',
    apiKey: 'key',
  });
});

test.each([
  [undefined, undefined],
  ['https://catalog.test', ''],
  ['', 'key'],
  ['http://catalog.test', 'key'],
])('baseUrl %j with apiKey %j means no catalog', (baseUrl, apiKey) => {
  expect(parseCatalogConfig(baseUrl, apiKey)).toBeNull();
});
