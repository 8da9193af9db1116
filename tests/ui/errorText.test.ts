import { InputError } from '@domain/InputError';
import { RemoteError } from '@/services/RemoteError';
import { StorageError } from '@/store/errors';
import { formatError } from '@/ui/errorText';

test.each([
  ['End the trip first.', new InputError('End the trip first.')],
  ['storage is full', new StorageError(new Error('SQLITE_FULL'))],
  ['storage is full', new Error('Write failed', { cause: new Error('ENOSPC') })],
  ['Check your connection', new RemoteError('unavailable', 'fetch failed')],
  ['Something went wrong', new TypeError('record is undefined')],
])('the text for error %# contains %j', (expected, error) => {
  expect(formatError(error)).toContain(expected);
});
