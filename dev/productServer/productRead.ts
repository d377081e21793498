import type { RequestHandler } from 'express';
import type { DatabaseSource } from '../../src/services/provider/parseProviderProduct';
import { normalizeCode, type Catalog } from './catalog';
import { getQuery, selectFields } from './recordResponse';

const VALID_CODE = /^0*[1-9]\d{3,39}$/;
const UNSUPPORTED_TYPES: unknown[] = ['petfood', 'product'];
const SITES = {
  off: { productType: 'food', path: '/food/api/', sibling: 'obf' },
  obf: { productType: 'beauty', path: '/cosmetics/api/', sibling: 'off' },
} as const;

/** `GET /api/v2/product/{code}` on the database `source`. */
export function createProductReadHandler(
  { databases }: Catalog,
  source: DatabaseSource,
): RequestHandler {
  const site = SITES[source];
  const siblingSite = SITES[site.sibling];

  return (request, response) => {
    const code = normalizeCode(request.params.code);
    const sendNoProduct = (httpStatus: number, message: string): unknown =>
      response
        .status(httpStatus)
        .json({ code, status: 0, status_verbose: message });
    const sendDifferentType = (productType: unknown): unknown =>
      sendNoProduct(
        404,
        `product found with a different product type: ${productType}`,
      );

    if (!VALID_CODE.test(code)) {
      return sendNoProduct(200, 'no code or invalid code');
    }
    const record = databases[source].get(code);
    if (record && UNSUPPORTED_TYPES.includes(record.product_type)) {
      return sendDifferentType(record.product_type);
    }
    if (record) {
      const product = selectFields(record, request);
      return response.json({
        code,
        status: 1,
        status_verbose: 'product found',
        product,
      });
    }
    if (!databases[site.sibling].has(code)) {
      return sendNoProduct(404, 'product not found');
    }
    const requestedType = getQuery(request).product_type;
    return requestedType === 'all' || requestedType === siblingSite.productType
      ? response.redirect(
          request.originalUrl.replace(site.path, siblingSite.path),
        )
      : sendDifferentType(siblingSite.productType);
  };
}
