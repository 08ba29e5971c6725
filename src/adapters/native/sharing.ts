import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../adapters';

export const sharing: Sharing = {
  shareFile: ({ uri, fileName, mimeType, uti }) =>
    shareAsync(uri, { mimeType, UTI: uti, dialogTitle: fileName }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
