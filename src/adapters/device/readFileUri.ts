import { File } from 'expo-file-system';

export function readFileUri(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}
