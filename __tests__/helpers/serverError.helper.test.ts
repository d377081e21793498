import { AxiosError, type AxiosResponse } from 'axios';
import { getServerErrorCode } from '../../src/helpers/serverError.helper';

function buildResponseError(data: unknown) {
  const response = { status: 429, data } as AxiosResponse;
  return new AxiosError('Status 429', undefined, undefined, null, response);
}

test("returns the server's error code", () => {
  const error = buildResponseError({ code: 'rate_limited', message: '' });
  expect(getServerErrorCode(error)).toBe('rate_limited');
});

test.each([
  ['an HTML body', buildResponseError('<html>Too many requests</html>')],
  ['a null body', buildResponseError(null)],
  ['a network error', new AxiosError('Network Error', 'ERR_NETWORK')],
  ['an error that is not from a request', new Error('Disk full')],
])('returns null for %s', (_, error) => {
  expect(getServerErrorCode(error)).toBeNull();
});
