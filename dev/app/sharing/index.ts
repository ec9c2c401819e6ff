import type { Sharing } from '@/services/sharing/types';

/** Desktop browsers have no share sheet, so text is shown for copying and a file is downloaded. */
export const browserSharing: Sharing = {
  shareText(text) {
    window.prompt('On a phone, this opens the share sheet with:', text);
    return Promise.resolve();
  },

  shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },

  // A download leaves no copy in the app.
  deleteSharedFiles: () => undefined,
};
