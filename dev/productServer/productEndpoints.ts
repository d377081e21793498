import type { ProviderEndpoints } from '../../src/services/provider/providerApi';

/** Each `clientId` has its own faults and request log. */
export function getClientUrl(serverUrl: string, clientId = 'default'): string {
  return `${serverUrl}/clients/${encodeURIComponent(clientId)}`;
}

export function getProductEndpoints(
  serverUrl: string,
  clientId?: string,
): ProviderEndpoints {
  const clientUrl = getClientUrl(serverUrl, clientId);
  return {
    foodDatabaseUrl: `${clientUrl}/food`,
    cosmeticsDatabaseUrl: `${clientUrl}/cosmetics`,
    nameSearchUrl: `${clientUrl}/names`,
  };
}
