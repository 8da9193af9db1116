import { shareAsync } from 'expo-sharing';
import type { Sharing } from '@/services/files';

export function createSharing(): Sharing {
  return { shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }) };
}
