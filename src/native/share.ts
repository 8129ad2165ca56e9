import {Base64} from 'js-base64';
import Share from 'react-native-share';
import type {ShareService} from '../types/platformServices';

export const shareService: ShareService = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },

  async shareFile({name, mimeType, text}) {
    await Share.open({
      // With `urls` and `filenames`, both platforms use the name verbatim.
      urls: [`data:${mimeType};base64,${Base64.encode(text)}`],
      filenames: [name],
      type: mimeType,
      // The library's Android file provider does not expose the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
