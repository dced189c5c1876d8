import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {FileSharer} from '../ports/delivery';
import {convertPathToUrl} from './fileUrls';

export const nativeFileSharer: FileSharer = {
  async shareFiles(files, subject) {
    const urls = files.map(file => convertPathToUrl(file.path));
    const {success} = await Share.open({
      // On Android, `urls` sends SEND_MULTIPLE, which fewer apps accept than SEND.
      ...(urls.length === 1 ? {url: urls[0]} : {urls}),
      type: files[0]?.mimeType,
      subject,
      failOnCancel: false,
    });
    if (Platform.OS === 'android') {
      // `success` is the chooser's result, and is often false after a successful share.
      return 'opened';
    }
    return success ? 'shared' : 'cancelled';
  },
};
