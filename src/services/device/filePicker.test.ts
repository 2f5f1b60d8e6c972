import {isKnownType, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {filePicker} from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  isKnownType: jest.fn(),
  types: {allFiles: 'all-files'},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS'},
  isErrorWithCode: error => 'code' in error,
}));

beforeEach(() => {
  pick.mockResolvedValue([]);
  isKnownType.mockReturnValue({UTType: 'org.videolan.srt'});
});
afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('offers several files of any type', async () => {
    await filePicker.pickFiles();

    expect(pick).toHaveBeenLastCalledWith({
      mode: 'import',
      allowMultiSelection: true,
      type: ['all-files'],
    });
  });

  test('passes a content URI on undecoded', async () => {
    pick.mockResolvedValue([{uri: 'content://files/a%3Ab', name: null, size: null}]);

    expect(await filePicker.pickFiles()).toEqual([
      {location: 'content://files/a%3Ab', name: null, sizeBytes: null, isTemporaryCopy: false},
    ]);
  });
});

describe('on iOS', () => {
  test('offers text and the identifier in effect for .srt', async () => {
    await filePicker.pickFiles();

    expect(pick.mock.lastCall[0].type).toEqual(['public.text', 'org.videolan.srt']);
  });

  test('offers all files if .srt has no identifier', async () => {
    isKnownType.mockReturnValue({UTType: null});

    await filePicker.pickFiles();

    expect(pick.mock.lastCall[0].type).toEqual(['all-files']);
  });

  test('decodes the URI of the copy exactly once', async () => {
    pick.mockResolvedValue([
      {uri: 'file:///tmp/100%2525%20Am%C3%A9lie.srt', name: 'a.srt', size: 9},
    ]);

    expect(await filePicker.pickFiles()).toEqual([
      {location: '/tmp/100%25 Amélie.srt', name: 'a.srt', sizeBytes: 9, isTemporaryCopy: true},
    ]);
  });
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('%s picks nothing', async code => {
  pick.mockRejectedValue({code});

  expect(await filePicker.pickFiles()).toEqual([]);
});

test('any other failure rejects', async () => {
  pick.mockRejectedValue({code: 'NULL_PRESENTER'});

  await expect(filePicker.pickFiles()).rejects.toEqual({code: 'NULL_PRESENTER'});
});
