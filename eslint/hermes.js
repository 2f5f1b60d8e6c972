// Jest runs on Node and the preview in a browser, so both pass where Hermes on a phone throws.

const MISSING_GLOBALS = ['Buffer', 'Iterator', 'TextDecoder', 'crypto', 'structuredClone'];
const DOM_GLOBALS = [
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];
/** React Native's versions are approximations that mangle some input. */
const INCOMPLETE_GLOBALS = ['URL', 'URLSearchParams'];

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
};
const MISSING_INSTANCE_MEMBERS = ['toSorted', 'reason', 'throwIfAborted'];

const ITERATOR_SOURCE = '/^(entries|keys|matchAll|values)$/';
const ITERATOR_HELPER = '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/';

const message = 'Hermes on a phone does not provide this.';

module.exports = {
  files: ['index.js', 'src/**/*.{ts,tsx}'],
  ignores: ['**/*.test.{ts,tsx}'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...[...MISSING_GLOBALS, ...DOM_GLOBALS, ...INCOMPLETE_GLOBALS].map(name => ({name, message})),
      {name: '__DEV__', message: 'Development code belongs in dev/.'},
    ],
    'no-restricted-properties': [
      'error',
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
        properties.map(property => ({object, property, message})),
      ),
      ...MISSING_INSTANCE_MEMBERS.map(property => ({property, message})),
      {property: 'localeCompare', message: 'Slow on Android. Compare the results of foldText.'},
    ],
    'no-restricted-syntax': [
      'error',
      {selector: 'Literal[regex.flags=/v/]', message},
      {
        selector: `MemberExpression[property.name=${ITERATOR_HELPER}][object.callee.property.name=${ITERATOR_SOURCE}][object.callee.object.name!="Object"]`,
        message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
      },
      {selector: 'Literal[value="web"]', message: 'src/ must not branch on the preview.'},
    ],
  },
};
