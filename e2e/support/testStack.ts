import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startApi } from '../../dev/launcher/api';
import {
  getTestDatabaseUrl,
  prepareDatabase,
} from '../../dev/launcher/database';
import { startInbox } from '../../dev/launcher/inbox';
import { findFreePort, LOOPBACK_HOST } from '../../dev/launcher/network';
import { buildPreview, startPreview } from '../../dev/launcher/preview';
import { startProductService } from '../../dev/launcher/productService';
import { ServiceGroup } from '../../dev/launcher/serviceGroup';

export interface TestStackOptions {
  /** Names the database, which is erased first. Concurrent stacks need different suffixes. */
  databaseSuffix: string;
  /** A JSON Lines file that replaces the sample products. */
  productsFile?: string;
}

export interface TestStack {
  /** The preview's origin, which also proxies the API, the inbox and the product server. */
  url: string;
  stop(): Promise<void>;
}

/** Builds the preview for production and serves it with the real API, all on free ports. */
export async function startTestStack({
  databaseSuffix,
  productsFile,
}: TestStackOptions): Promise<TestStack> {
  const services = new ServiceGroup();
  const databaseUrl = getTestDatabaseUrl(databaseSuffix);
  const buildDirectory = await mkdtemp(
    path.join(tmpdir(), 'labelight-preview-'),
  );

  async function stop(): Promise<void> {
    await services.stopAll();
    await rm(buildDirectory, { recursive: true, force: true });
  }

  try {
    await Promise.all([
      buildPreview(buildDirectory),
      prepareDatabase(databaseUrl, { shouldReset: true }),
    ]);
    const productServer = await services.startService(() =>
      startProductService(productsFile),
    );
    const inbox = await services.startService(startInbox);
    const api = await services.startService(() =>
      startApi({
        databaseUrl,
        smtpPort: inbox.smtpPort,
        onOutput: console.error,
      }),
    );
    const preview = await services.startService(async () =>
      startPreview({
        host: LOOPBACK_HOST,
        port: await findFreePort(),
        apiUrl: api.url,
        inboxUrl: inbox.url,
        productServerUrl: productServer.url,
        buildDirectory,
      }),
    );
    return { url: preview.url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
