import Share from 'react-native-share';
import type {ShareSheet} from '../../types/services';
import {APPLICATION_ID} from '../../utils/appInfo';

export const shareSheet: ShareSheet = {
  async shareFile(path) {
    await Share.open({
      // An unencoded "#" or "?" would end the path.
      url: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
      type: 'application/x-subrip',
      failOnCancel: false,
      // On Android, media players accept a file to view rather than to send.
      showAppsToView: true,
      excludedActivityTypes: [APPLICATION_ID],
    });
  },
};
