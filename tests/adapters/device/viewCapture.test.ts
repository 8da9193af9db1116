import { captureRef } from 'react-native-view-shot';
import { createViewCapture } from '@/adapters/device/viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('decodes every byte value of the captured JPEG', async () => {
  const jpeg = Uint8Array.from({ length: 256 }, (_, index) => index);
  captureRef.mockResolvedValue(Buffer.from(jpeg).toString('base64'));

  expect(await createViewCapture().captureJpeg({})).toEqual(jpeg);
});
