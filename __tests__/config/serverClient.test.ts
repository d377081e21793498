import { createServerClient } from '../../src/config/serverClient';
import { createObservable } from '../../src/helpers/observable.helper';
import { FakeServer } from '../support/userData/FakeServer';

const API_URL = 'https://api.example.test';

test('sends the token that is current at the time of each request', async () => {
  const { adapter, requests } = new FakeServer();
  const token = createObservable<string | null>(null);
  const client = createServerClient(API_URL, token);

  await client.post('/auth/request', {}, { adapter });
  token.setValue('secret');
  await client.post('/auth/request', {}, { adapter });

  expect(requests.map(request => request.token)).toEqual([undefined, 'secret']);
});

test('resolves an absolute URL against the API, so the token reaches no other host', () => {
  const client = createServerClient(API_URL, createObservable('secret'));
  const uri = client.getUri({ url: 'https://other.example.test/sync' });
  expect(new URL(uri).origin).toBe(API_URL);
});

test('makes no request when the build has no server', async () => {
  const { adapter, requests } = new FakeServer();
  const client = createServerClient(null, createObservable(null));

  await expect(client.get('/sync', { adapter })).rejects.toThrow(
    'apiUrl is null',
  );
  expect(requests).toEqual([]);
});
