import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { providerClient } from '../../config/providerClient';
import { classifyRequestError } from '../../helpers/requestError.helper';
import type { AppDependencies, Endpoints } from '../../types/device.type';
import type { LookupFailure } from '../../types/lookup.type';
import type { Observable } from '../../types/observable.type';
import { createRateLimiter } from './rateLimiter';

/** The providers' published limits for one IP address. */
export const READS_PER_MINUTE = 15;
export const SEARCHES_PER_MINUTE = 10;

export const SEARCH_TIMEOUT_MS = 20_000;

export type ProviderEndpoints = Omit<Endpoints, 'apiUrl'>;

export interface ProviderDependencies extends Pick<
  AppDependencies,
  'isOnline' | 'locale'
> {
  endpoints: ProviderEndpoints;
}

type ProviderResponse<Body> = { status: 'ok'; body: Body } | LookupFailure;

export interface ProviderApi {
  /** Never rejects. A body that does not match `schema` is a `provider` failure. */
  fetchJson<Body>(
    path: string,
    schema: z.ZodType<Body>,
    config: Pick<AxiosRequestConfig, 'params' | 'signal' | 'timeout'>,
  ): Promise<ProviderResponse<Body>>;
}

interface ProviderApiOptions {
  baseUrl: string;
  requestsPerMinute: number;
  isOnline: Observable<boolean>;
}

/** Sends requests to one provider API. Offline or at the rate limit, it fails without a request. */
export function createProviderApi({
  baseUrl,
  requestsPerMinute,
  isOnline,
}: ProviderApiOptions): ProviderApi {
  const rateLimiter = createRateLimiter(requestsPerMinute);

  function getRateLimitFailure(): LookupFailure {
    const retryAfterMs = rateLimiter.getWaitMs();
    return { status: 'failed', cause: 'rate_limit', retryAfterMs };
  }

  function handleError(error: unknown): LookupFailure {
    switch (classifyRequestError(error)) {
      case 'rate_limited':
        rateLimiter.startBackOff();
        return getRateLimitFailure();
      case 'cancelled':
      case 'offline':
      case 'timeout':
        return { status: 'failed', cause: 'connection' };
      default:
        return { status: 'failed', cause: 'provider' };
    }
  }

  return {
    fetchJson: async (path, schema, config) => {
      if (!isOnline.getValue() || config.signal?.aborted) {
        return { status: 'failed', cause: 'connection' };
      }
      if (rateLimiter.getWaitMs() > 0) return getRateLimitFailure();

      rateLimiter.recordRequest();
      try {
        const response = await providerClient.get<unknown>(
          baseUrl + path,
          config,
        );
        return { status: 'ok', body: schema.parse(response.data) };
      } catch (error) {
        return handleError(error);
      }
    },
  };
}
