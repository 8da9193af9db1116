import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '@/services/files';

export function createSharing(): Sharing {
  return {
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

    async shareText(subject, text) {
      // Android takes an email's subject from `title`, and iOS from `subject`.
      const { action } = await Share.share({ title: subject, message: text }, { subject });
      return action === Share.sharedAction;
    },
  };
}
