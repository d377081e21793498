import { startApi } from '../../dev/launcher/api';
import {
  getTestDatabaseUrl,
  prepareDatabase,
} from '../../dev/launcher/database';
import { startInbox } from '../../dev/launcher/inbox';
import { findFreePort, LOOPBACK_HOST } from '../../dev/launcher/network';
import { ServiceGroup } from '../../dev/launcher/serviceGroup';
import { test as phoneTest } from '../support/fixtures';
import { startReverseProxy } from './reverseProxy';
import { TcpProxy } from './TcpProxy';

const DEFAULT_DATABASE_PORT = 5432;
const STARTUP_TIMEOUT_MS = 120_000;

/** One worker's own API, database and inbox, so that an outage affects no other test. */
interface Backend {
  /** Serves the shared preview, with this backend's API and inbox. */
  previewUrl: string;
  databaseProxy: TcpProxy;
  smtpProxy: TcpProxy;
  killApi(): Promise<void>;
  restartApi(): Promise<void>;
}

async function startBackend(
  services: ServiceGroup,
  databaseSuffix: string,
): Promise<Backend> {
  const databaseUrl = new URL(getTestDatabaseUrl(databaseSuffix));
  await prepareDatabase(databaseUrl.href, { shouldReset: true });
  const databasePort = Number(databaseUrl.port || DEFAULT_DATABASE_PORT);
  const databaseProxy = await services.startService(() =>
    new TcpProxy(databaseUrl.hostname, databasePort).start(),
  );
  // A password file names the host `localhost`, not its address.
  databaseUrl.host = `localhost:${databaseProxy.port}`;

  const inbox = await services.startService(startInbox);
  const smtpProxy = await services.startService(() =>
    new TcpProxy(LOOPBACK_HOST, inbox.smtpPort).start(),
  );

  const apiOptions = {
    port: await findFreePort(),
    databaseUrl: databaseUrl.href,
    smtpPort: smtpProxy.port,
    env: { DATABASE_TIMEOUT_SECONDS: '2' },
  };
  let api = await services.startService(() => startApi(apiOptions));
  const reverseProxy = await services.startService(() =>
    startReverseProxy(api.url, inbox.url),
  );

  return {
    previewUrl: reverseProxy.url,
    databaseProxy,
    smtpProxy,
    killApi: () => api.stop('SIGKILL'),
    async restartApi() {
      api = await services.startService(() => startApi(apiOptions));
    },
  };
}

/** A test whose phones use `backend`. */
export const test = phoneTest.extend<object, { backend: Backend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use, { parallelIndex }) => {
      const services = new ServiceGroup();
      try {
        await use(await startBackend(services, `outage_test_${parallelIndex}`));
      } finally {
        await services.stopAll();
      }
    },
    { scope: 'worker', timeout: STARTUP_TIMEOUT_MS },
  ],

  baseURL: ({ backend }, use) => use(backend.previewUrl),
});
