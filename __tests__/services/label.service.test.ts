import axios, { AxiosError, type AxiosResponse } from 'axios';
import { createObservable } from '../../src/helpers/observable.helper';
import { createLabelService } from '../../src/services/label.service';

const PHOTO = { uri: 'file:///label.jpg', width: 4000, height: 3000 };
const REGION = { x: 0, y: 0, width: 4000, height: 3000 };

function buildFile(byteCount: number) {
  return {
    byteCount,
    appendToForm: (form: FormData, name: string) =>
      form.append(name, `${byteCount} bytes`),
  };
}

function buildServerError(status: number, code: string) {
  const response = { status, data: { code, message: code } } as AxiosResponse;
  return new AxiosError(
    'Request failed',
    undefined,
    undefined,
    undefined,
    response,
  );
}

function createService() {
  const adapter = jest
    .fn()
    .mockResolvedValue({ data: { ingredientsText: 'Oats, milk' } });
  const encodeJpeg = jest.fn().mockResolvedValue(buildFile(1000));
  const service = createLabelService({
    photos: { encodeJpeg, pickPhoto: jest.fn() },
    locale: createObservable({
      language: 'es',
      countryCode: 'ES',
      formatTag: 'es-ES',
    } as const),
    serverClient: axios.create({ adapter }),
  });
  const readLabel = (signal = new AbortController().signal) =>
    service.readLabel(PHOTO, REGION, signal);
  return { adapter, encodeJpeg, readLabel };
}

test("sends the app's language", async () => {
  const { adapter, readLabel } = createService();
  await readLabel();
  expect(adapter.mock.lastCall[0].params).toEqual({ language: 'es' });
});

test('returns the recognised text', async () => {
  expect(await createService().readLabel()).toEqual({
    ingredientsText: 'Oats, milk',
  });
});

test('the upload has a 30 s timeout', async () => {
  const { adapter, readLabel } = createService();
  await readLabel();
  expect(adapter.mock.lastCall[0]).toMatchObject({
    url: '/labels',
    timeout: 30_000,
  });
});

test('a file over 4 MB is encoded again', async () => {
  const { adapter, encodeJpeg, readLabel } = createService();
  encodeJpeg.mockResolvedValueOnce(buildFile(4_000_001));
  await readLabel();
  expect(adapter.mock.lastCall[0].data.get('photo')).toBe('1000 bytes');
});

test('a file that stays over 4 MB is not sent', async () => {
  const { adapter, encodeJpeg, readLabel } = createService();
  encodeJpeg.mockResolvedValue(buildFile(4_000_001));
  expect(await readLabel()).toEqual({ failure: 'invalid_photo' });
  expect(adapter).not.toHaveBeenCalled();
});

test('empty text is unreadable', async () => {
  const { adapter, readLabel } = createService();
  adapter.mockResolvedValue({ data: { ingredientsText: '' } });
  expect(await readLabel()).toEqual({ failure: 'unreadable' });
});

test('an aborted upload has no reading', async () => {
  expect(await createService().readLabel(AbortSignal.abort())).toBeNull();
});

test.each([
  ['timeout', new AxiosError('Timeout', 'ECONNABORTED')],
  ['offline', new AxiosError('Network Error', 'ERR_NETWORK')],
  ['premium_required', buildServerError(403, 'premium_required')],
  ['invalid_photo', buildServerError(415, 'not_an_image')],
  ['rate_limited', buildServerError(429, 'rate_limited')],
  ['server', buildServerError(503, 'reader_busy')],
])('classifies a failure as %s', async (failure, error) => {
  const { adapter, readLabel } = createService();
  adapter.mockRejectedValue(error);
  expect(await readLabel()).toEqual({ failure });
});
