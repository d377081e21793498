import axios, { type AxiosInstance } from 'axios';
import type { Observable } from '../types/observable.type';

const REQUEST_TIMEOUT_MS = 20_000;

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

/** The only client that holds the token. Every request goes to `apiUrl`. */
export function createServerClient(
  apiUrl: string | null,
  token: Observable<string | null>,
): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl ?? undefined,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
  });

  client.interceptors.request.use(config => {
    if (apiUrl === null) {
      throw new Error(`Cannot request ${config.url}: apiUrl is null`);
    }
    const currentToken = token.getValue();
    if (currentToken) {
      config.headers.Authorization ??= formatAuthorization(currentToken);
    }
    return config;
  });

  return client;
}
