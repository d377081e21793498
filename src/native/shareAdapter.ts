import { encode as encodeBase64 } from 'js-base64';
import Share from 'react-native-share';
import type { ShareAdapter } from '../types/device.type';

export const shareAdapter: ShareAdapter = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareCsvFile(fileName, content) {
    await Share.open({
      // With the singular `url` and `filename`, Android appends an extension and iOS does not.
      urls: [`data:text/csv;base64,${encodeBase64(content)}`],
      filenames: [fileName],
      type: 'text/csv',
      // The library's FileProvider does not cover its default, the external cache directory.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
