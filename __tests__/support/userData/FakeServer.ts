import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Mutation } from '../../../src/api/schema';
import {
  getRecordId,
  type UserRecord,
} from '../../../src/storage/userData/userRecord';

export const SIGN_IN_CODE = '123456';
export const PREMIUM_ENTITLEMENT = {
  isPremium: true,
  plan: 'yearly',
  trialActive: false,
  expiresAt: '2028-01-04T10:00:00.000Z',
  checkedAt: '2027-01-04T10:00:00.000Z',
};

export interface Request {
  /** Method and path, such as `PUT /sync`. */
  route: string;
  token: string | undefined;
  since: number;
  body: { email: string; code: string; mutations: Mutation[] };
}

export interface Reply {
  status: number;
  data?: unknown;
}

type Handler = (request: Request) => Promise<Reply> | Reply;

interface Account {
  records: Map<string, { record: UserRecord; revision: number }>;
  revision: number;
  isDeleted: boolean;
}

export function buildError(status: number, code: string, fields = {}): Reply {
  return { status, data: { code, message: code, ...fields } };
}

/** The API as an axios adapter: accounts and last write wins, without the merge rules. */
export class FakeServer {
  readonly requests: Request[] = [];
  /** Replaces `handleRequest` for a route. */
  readonly overrides = new Map<string, Handler>();
  readonly accountsByToken = new Map<string, Account>();
  pageSize = 500;
  private readonly accountsByEmail = new Map<string, Account>();

  readonly adapter: AxiosAdapter = async config => {
    const request = parseRequest(config);
    this.requests.push(request);
    const handler = this.overrides.get(request.route) ?? this.handleRequest;
    const { status, data } = await handler(request);
    const response = { status, data, config, statusText: '', headers: {} };
    if (status < 400) return response;
    throw new AxiosError(`Status ${status}`, undefined, config, null, response);
  };

  readonly handleRequest = (request: Request): Reply => {
    const { route, token = '', body } = request;
    if (route === 'POST /auth/request') return { status: 204 };
    if (route === 'POST /auth/verify') return this.verifyCode(body);
    const account = this.accountsByToken.get(token);
    if (!account) return buildError(401, 'invalid_token');
    if (account.isDeleted) return buildError(401, 'account_deleted');
    if (route === 'GET /sync') return this.readPage(account, request.since);
    if (route === 'PUT /sync') return applyMutations(account, body.mutations);
    if (route.endsWith('/entitlement'))
      return { status: 200, data: PREMIUM_ENTITLEMENT };
    if (route === 'POST /auth/sign-out') this.accountsByToken.delete(token);
    if (route === 'DELETE /account') account.isDeleted = true;
    return { status: 204 };
  };

  getRequests(route: string): Request[] {
    return this.requests.filter(request => request.route === route);
  }

  getRecords(email: string): UserRecord[] {
    const rows = this.accountsByEmail.get(email)?.records.values() ?? [];
    return [...rows].map(({ record }) => record);
  }

  /** Runs `action` once, after the server has handled `route` and before the phone gets the reply. */
  runBeforeReply(route: string, action: () => Promise<unknown>): void {
    this.overrides.set(route, async request => {
      this.overrides.delete(route);
      const reply = this.handleRequest(request);
      await action();
      return reply;
    });
  }

  private verifyCode({ email, code }: Request['body']): Reply {
    if (code !== SIGN_IN_CODE) return buildError(401, 'invalid_code');
    const account = this.accountsByEmail.get(email) ?? {
      records: new Map(),
      revision: 0,
      isDeleted: false,
    };
    const token = `token-${this.requests.length}`;
    this.accountsByEmail.set(email, account);
    this.accountsByToken.set(token, account);
    return { status: 200, data: { token, email, accountId: `id-${email}` } };
  }

  private readPage(account: Account, since: number): Reply {
    const rows = [...account.records.values()]
      .filter(({ revision }) => revision > since)
      .sort((first, second) => first.revision - second.revision);
    const page = rows.slice(0, this.pageSize);
    const data = {
      records: page.map(({ record }) => record),
      revision: page.at(-1)?.revision ?? since,
      hasMore: rows.length > page.length,
    };
    return { status: 200, data };
  }
}

function parseRequest(config: InternalAxiosRequestConfig): Request {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    since: config.params?.since,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : {},
  };
}

function applyMutations(account: Account, mutations: Mutation[]): Reply {
  for (const { record } of mutations) {
    const stored = account.records.get(getRecordId(record))?.record;
    account.records.set(getRecordId(record), {
      record: stored && stored.updatedAt > record.updatedAt ? stored : record,
      revision: ++account.revision,
    });
  }
  return { status: 200, data: { revision: account.revision } };
}
