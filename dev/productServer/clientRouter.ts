import express, {
  type Request,
  type RequestHandler,
  type Router,
} from 'express';
import { z } from 'zod';
import type { Catalog, CatalogEntry } from './catalog';
import { createCategorySearchHandler } from './categorySearch';
import { createFaultMiddleware, sendHtml, type ClientState } from './faults';
import { createNameSearchHandler } from './nameSearch';
import { createProductReadHandler } from './productRead';
import {
  faultsSchema,
  type ProviderRoute,
  type SampleSummary,
} from './protocol';
import { getImageUrl } from './recordResponse';

const PRODUCT_PATH = '/api/v2/product/:code{.json}';

/** The routes under `/clients/:clientId`: the providers' APIs, then the control API. */
export function createClientRouter(catalog: Catalog): Router {
  const router = express.Router({ mergeParams: true });
  const clientStates = new Map<string, ClientState>();

  function getClientState(request: Request): ClientState {
    const clientId = String(request.params.clientId);
    const state = clientStates.get(clientId) ?? { faults: {}, requests: [] };
    clientStates.set(clientId, state);
    return state;
  }

  function addRoute(
    route: ProviderRoute,
    path: string,
    handler: RequestHandler,
  ): void {
    router.get(path, createFaultMiddleware(route, getClientState), handler);
  }

  addRoute(
    'food',
    `/food${PRODUCT_PATH}`,
    createProductReadHandler(catalog, 'off'),
  );
  addRoute(
    'cosmetics',
    `/cosmetics${PRODUCT_PATH}`,
    createProductReadHandler(catalog, 'obf'),
  );
  addRoute(
    'categorySearch',
    '/food/api/v2/search',
    createCategorySearchHandler(catalog),
  );
  addRoute('nameSearch', '/names/search', createNameSearchHandler(catalog));
  router.get('/food/cgi/search.pl', (_, response) => sendHtml(response, 503));

  router.get('/samples', (request, response) =>
    response.json(
      catalog.listedEntries.map(entry => summarizeEntry(entry, request)),
    ),
  );
  router.get('/requests', (request, response) =>
    response.json(getClientState(request).requests),
  );
  router.put('/faults', express.json(), (request, response) => {
    const { data: faults, error } = faultsSchema.safeParse(request.body);
    if (error) {
      return response.status(400).json({ detail: z.prettifyError(error) });
    }
    getClientState(request).faults = faults;
    return response.sendStatus(204);
  });
  return router;
}

function summarizeEntry(
  { record, source, description }: CatalogEntry,
  request: Request,
): SampleSummary {
  return {
    barcode: String(record.code),
    name: record.product_name ? String(record.product_name) : null,
    description,
    kind: source === 'obf' ? 'cosmetic' : 'food',
    thumbnailUrl: getImageUrl(record, request, 200),
  };
}
