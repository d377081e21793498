import type { ShareAdapter } from '../../../src/types/device.type';

export interface SharedItem {
  /** `null` for plain text. */
  fileName: string | null;
  text: string;
}

/** Reports each item to `onShare`, and downloads files. */
export function createBrowserShare(
  onShare: (item: SharedItem) => void,
): ShareAdapter {
  return {
    shareText: async text => onShare({ fileName: null, text }),
    shareCsvFile: async (fileName, text) => {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
      link.download = fileName;
      link.click();
      onShare({ fileName, text });
    },
  };
}
