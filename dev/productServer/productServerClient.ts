import axios from 'axios';
import { getClientUrl } from './productEndpoints';
import type { Faults, LoggedRequest, SampleSummary } from './protocol';

export interface ProductServerClient {
  listSamples(): Promise<SampleSummary[]>;
  /** Replaces this client's faults; `{}` clears them. */
  setFaults(faults: Faults): Promise<void>;
  /** This client's provider requests, oldest first. */
  listRequests(): Promise<LoggedRequest[]>;
}

/** Controls the local product server over HTTP, from a browser or from Node. */
export function createProductServerClient(
  serverUrl: string,
  clientId?: string,
): ProductServerClient {
  const client = axios.create({ baseURL: getClientUrl(serverUrl, clientId) });
  return {
    listSamples: async () => (await client.get('/samples')).data,
    setFaults: async faults => {
      await client.put('/faults', faults);
    },
    listRequests: async () => (await client.get('/requests')).data,
  };
}
