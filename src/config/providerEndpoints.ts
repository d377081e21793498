import type { Endpoints } from '../types/device.type';

export const PROVIDER_ENDPOINTS: Omit<Endpoints, 'apiUrl'> = {
  foodDatabaseUrl: 'https://world.openfoodfacts.org',
  cosmeticsDatabaseUrl: 'https://world.openbeautyfacts.org',
  nameSearchUrl: 'https://search.openfoodfacts.org',
};
