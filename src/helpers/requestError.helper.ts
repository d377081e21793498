import { isAxiosError, isCancel } from 'axios';

export type RequestErrorKind =
  | 'cancelled'
  | 'timeout'
  | 'offline'
  | 'unauthorised'
  | 'rate_limited'
  | 'refused'
  | 'server'
  /** Not a request error: a storage failure or an invalid response body, for example. */
  | 'unexpected';

export function classifyRequestError(error: unknown): RequestErrorKind {
  if (isCancel(error)) return 'cancelled';
  if (!isAxiosError(error)) return 'unexpected';
  if (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT')
    return 'timeout';
  if (!error.response) return 'offline';
  if (error.response.status === 401) return 'unauthorised';
  if (error.response.status === 429) return 'rate_limited';
  return error.response.status >= 500 ? 'server' : 'refused';
}
