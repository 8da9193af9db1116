import { InputError } from '@domain/InputError';
import { RemoteError } from '@/services/RemoteError';
import { StorageError } from '@/store/errors';
import { formatError } from '@/ui/errorText';

test.each([
  [new InputError('End the trip first.'), 'End the trip first.'],
  [new StorageError(new Error('SQLITE_FULL')), 'storage is full'],
  [new Error('Write failed', { cause: new Error('ENOSPC') }), 'storage is full'],
  [new RemoteError('unavailable', 'fetch failed'), 'Check your connection'],
  [new TypeError('record is undefined'), 'Something went wrong'],
])('%s is described as %j', (error, expected) => {
  expect(formatError(error)).toContain(expected);
});
