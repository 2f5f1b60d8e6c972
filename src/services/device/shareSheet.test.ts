import Share from 'react-native-share';
import {shareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('shares one percent-encoded file URL with every app but this one', async () => {
  await shareSheet.shareFile('/caches/share/1/Amélie #1 100%.srt');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///caches/share/1/Am%C3%A9lie%20%231%20100%25.srt',
    type: 'application/x-subrip',
    failOnCancel: false,
    showAppsToView: true,
    excludedActivityTypes: ['app.cuelight'],
  });
});

test('resolves when the viewer cancels', async () => {
  Share.open.mockResolvedValueOnce({success: false, dismissedAction: true});

  await expect(shareSheet.shareFile('/caches/a.srt')).resolves.toBeUndefined();
});

test('rejects when the sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('No activity'));

  await expect(shareSheet.shareFile('/caches/a.srt')).rejects.toThrow('No activity');
});
