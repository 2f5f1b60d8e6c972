import {createFileRecord} from '../../../tests/support/factories';
import {createUniqueTitle} from './titles';

test('a duplicate gets the first free suffix', () => {
  const files = [createFileRecord({title: 'Heat'}), createFileRecord({title: 'Heat (3)'})];

  expect(createUniqueTitle(createFileRecord({title: 'heat'}), files)).toBe('heat (2)');
});

test.each([{episode: 2}, {languageCode: 'de'}])(
  'a file that differs by %j is not a duplicate',
  difference => {
    const file = createFileRecord({title: 'Dark', season: 1, episode: 1});

    expect(createUniqueTitle({...file, ...difference}, [file])).toBe('Dark');
  },
);

test('the suffix fits within 120 characters', () => {
  const file = createFileRecord({title: 'x'.repeat(120)});

  expect(createUniqueTitle(file, [file])).toBe(`${'x'.repeat(116)} (2)`);
});
