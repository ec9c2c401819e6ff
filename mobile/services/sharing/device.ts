import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from './types';

const getShareDirectory = () => new Directory(Paths.cache, 'shared');

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, mimeType, content }) {
    const directory = getShareDirectory();
    directory.create({ idempotent: true });
    // The file is not deleted here: on Android, the receiving app may read it after `shareAsync` resolves.
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  deleteSharedFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
