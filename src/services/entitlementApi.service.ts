import type { AxiosInstance, AxiosResponse } from 'axios';
import type { z } from 'zod';
import type {
  Entitlement as EntitlementResponse,
  ReceiptRequest,
} from '../api/schema';
import { subscribeToAll } from '../helpers/observable.helper';
import type { AccountState } from '../types/account.type';
import {
  entitlementSchema,
  type Entitlement,
  type EntitlementApi,
} from '../types/billing.type';
import type { Observable } from '../types/observable.type';

interface EntitlementApiDependencies {
  serverClient: AxiosInstance;
  accountState: Observable<AccountState>;
  liveUpdateCount: Observable<number>;
}

const responseSchema: z.ZodType<EntitlementResponse> = entitlementSchema;

function parseEntitlement(response: AxiosResponse<unknown>): Entitlement {
  return responseSchema.parse(response.data);
}

export function createEntitlementApi({
  serverClient,
  accountState,
  liveUpdateCount,
}: EntitlementApiDependencies): EntitlementApi {
  return {
    // With an expired session this rejects, so that the last entitlement still applies.
    async fetchEntitlement() {
      if (accountState.getValue().status === 'signed_out') return null;
      return parseEntitlement(await serverClient.get('/entitlement'));
    },

    async submitReceipt(receipt) {
      if (accountState.getValue().status !== 'signed_in') return null;
      const body: ReceiptRequest = { receipt };
      return parseEntitlement(await serverClient.put('/entitlement', body));
    },

    subscribe: listener =>
      subscribeToAll([accountState, liveUpdateCount], listener),
  };
}
