import fc from 'fast-check';
import {createFileRecord} from '../../../tests/support/factories';
import {createShareFileName} from './shareFileName';

test('names the episode and the language', () => {
  expect(createShareFileName(createFileRecord({title: 'Dark', season: 1, episode: 3}))).toBe(
    'Dark S01E03.en.srt',
  );
});

test('falls back when nothing of the title is usable', () => {
  expect(createShareFileName(createFileRecord({title: '../..'}))).toBe('Subtitle.en.srt');
});

test('any title gives a visible name that is valid on both platforms', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'/\\:*?"<>|. \0\n語😀'),
    fc.string({unit: 'grapheme', maxLength: 1}),
  );
  fc.assert(
    fc.property(fc.string({unit, maxLength: 150, size: 'max'}), title => {
      const name = createShareFileName(createFileRecord({title}), 'synced');
      expect(name).toMatch(/^[^./\\:*?"<>|\p{Cc}\p{Cs}][^/\\:*?"<>|\p{Cc}\p{Cs}]*\.srt$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});
