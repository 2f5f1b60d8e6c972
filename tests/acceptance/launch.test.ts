import {screen} from '@testing-library/react-native';
import {renderPlayer} from '../support/viewerSteps';

jest.mock('iconv-lite', () => {
  throw new Error('iconv-lite was loaded');
});
jest.mock('../../node_modules/jschardet/dist/jschardet.esm.min.js', () => {
  throw new Error('jschardet was loaded');
});

test('launching, and adding and opening a UTF-8 file, load no encoding tables', async () => {
  await renderPlayer({files: [{name: 'Harbor.srt'}]});

  expect(screen.getByText('“First line”')).toBeOnTheScreen();
});
