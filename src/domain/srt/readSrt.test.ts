import iconv from 'iconv-lite';
import {createDialogueSrt} from '../../../dev/fixtures/createDialogueSrt';
import {createSrtText} from '../../../tests/support/factories';
import {MAX_FILE_SIZE_BYTES} from '../../types/limits';
import {ENCODINGS} from './encodings';
import {parseSrt} from './parseSrt';
import {previewEncodings} from './previewEncodings';
import {readSrtDetectingEncoding} from './readSrt';

const CHINESE_TEXT = createSrtText([
  [1000, 2000, '你知道现在几点了吗？最后一班火车马上就要开了。'],
  [3000, 4000, '我们在车站见面，就在午夜之前。不要迟到。'],
]);

function encode(text: string, encoding: string, addBOM = false): Uint8Array {
  return new Uint8Array(iconv.encode(text, encoding, {addBOM}));
}

/** Legacy code pages lack the en dash, or give it another meaning. */
function createText(languageCode: string): string {
  return createDialogueSrt(languageCode).replaceAll('–', '-');
}

test.each([
  ['French', 'utf-8', createText('fr'), true],
  ['French', 'windows-1252', createText('fr'), false],
  ['Russian', 'windows-1251', createText('ru'), false],
  ['Russian', 'koi8-r', createText('ru'), false],
  ['Arabic', 'windows-1256', createText('ar'), false],
  ['Japanese', 'shift_jis', createText('ja'), false],
  ['Chinese', 'gb18030', CHINESE_TEXT, false],
  ['Japanese', 'utf-16le', createText('ja'), true],
  ['Japanese', 'utf-16be', createText('ja'), true],
  ['Russian', 'utf-16le', createText('ru'), false],
  ['English', 'utf-16be', createSrtText(), false],
  ['French', 'utf-32le', createText('fr'), true],
])('reads %s in %s, case %#', (_language, encoding, text, hasByteOrderMark) => {
  const document = readSrtDetectingEncoding(encode(text, encoding, hasByteOrderMark));

  expect(document.cues).toEqual(parseSrt(text).cues);
  expect(ENCODINGS.map(({id}) => id)).toContain(document.encoding);
});

test.each([
  ['no bytes', new Uint8Array()],
  ['prose', encode('Buy milk.', 'utf-8')],
  ['binary data', Uint8Array.from({length: 2000}, (_, index) => (index * 151) % 256)],
])('rejects %s', (_description, bytes) => {
  expect(() => readSrtDetectingEncoding(bytes)).toThrow(
    expect.objectContaining({code: 'invalidSrt'}),
  );
});

test('accepts exactly 5 MB', () => {
  const bytes = encode(createSrtText().padEnd(MAX_FILE_SIZE_BYTES), 'utf-8');

  expect(readSrtDetectingEncoding(bytes).cues).toHaveLength(3);
});

test('rejects one byte above 5 MB', () => {
  const bytes = new Uint8Array(MAX_FILE_SIZE_BYTES + 1);

  expect(() => readSrtDetectingEncoding(bytes)).toThrow(
    expect.objectContaining({code: 'fileTooLarge'}),
  );
});

test('previews a line that is not ASCII, however late it comes', () => {
  const text = createSrtText([...Array(900).fill([0, 1000, 'Hello']), [2000, 3000, 'Привет']]);

  const previews = previewEncodings(encode(text, 'windows-1251'), 'windows-1252');

  expect(previews).toContainEqual(
    expect.objectContaining({id: 'windows-1251', sampleLine: 'Привет'}),
  );
});
