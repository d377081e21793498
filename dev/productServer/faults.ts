import { STATUS_CODES } from 'node:http';
import { isSameMinute } from 'date-fns/isSameMinute';
import type { Request, RequestHandler, Response } from 'express';
import type { Faults, LoggedRequest, ProviderRoute } from './protocol';
import { getQuery } from './recordResponse';

const SLOW_RESPONSE_DELAY_MS = 2000;
const PUBLISHED_LIMITS: Record<ProviderRoute, number> = {
  food: 15,
  cosmetics: 15,
  categorySearch: 10,
  nameSearch: 10,
};

export interface ClientState {
  faults: Faults;
  requests: LoggedRequest[];
}

export function sendHtml(response: Response, status: number): Response {
  return response
    .status(status)
    .send(`<!doctype html><h1>${STATUS_CODES[status]}</h1>`);
}

/** Logs each request to `route`, then applies the client's fault for that route. */
export function createFaultMiddleware(
  route: ProviderRoute,
  getClientState: (request: Request) => ClientState,
): RequestHandler {
  return (request, response, next) => {
    const { faults, requests } = getClientState(request);
    requests.push(describeRequest(route, request));

    switch (faults[route]) {
      case 'unavailable':
        return sendHtml(response, 503);
      case 'unavailable_without_cors':
        response.removeHeader('Access-Control-Allow-Origin');
        return sendHtml(response, 503);
      case 'rate_limited':
        return sendHtml(response, 429);
      case 'published_rate_limit':
        return isOverPublishedLimit(route, requests)
          ? sendHtml(response, 429)
          : next();
      case 'html_body':
        return sendHtml(response, 200);
      case 'truncated_json':
        return response.type('json').send('{"status":1,"product":{"code":"');
      case 'empty_body':
        return response.type('json').end();
      case 'database_error':
        return response.json({ products: [] });
      case 'slow':
        return setTimeout(next, SLOW_RESPONSE_DELAY_MS);
      case 'timeout':
        // The connection stays open until the client or `close` ends it.
        return undefined;
      case 'dropped_connection':
        return request.socket.destroy();
      case undefined:
        return next();
    }
  };
}

function describeRequest(
  route: ProviderRoute,
  request: Request,
): LoggedRequest {
  return {
    route,
    barcode: request.params.code?.toString() ?? null,
    query: getQuery(request),
    userAgent: request.get('User-Agent') ?? null,
    xUserAgent: request.get('X-User-Agent') ?? null,
    hasAuthorization: 'authorization' in request.headers,
    receivedAt: Date.now(),
  };
}

/** The providers count per clock minute, rejected requests included. */
function isOverPublishedLimit(
  route: ProviderRoute,
  requests: LoggedRequest[],
): boolean {
  const requestCount = requests.filter(
    request =>
      request.route === route && isSameMinute(request.receivedAt, Date.now()),
  ).length;
  return requestCount > PUBLISHED_LIMITS[route];
}
