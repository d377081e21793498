import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import express from 'express';
import { loadCatalog, type CatalogFiles } from './catalog';
import { createClientRouter } from './clientRouter';
import { createImageHandler } from './packageImage';

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface ProductServerOptions extends CatalogFiles {
  /** 0 selects a free port. */
  port: number;
  host?: string;
}

export interface ProductServer {
  url: string;
  close(): Promise<void>;
}

/** Starts an HTTP server that answers as Open Food Facts and Open Beauty Facts do. */
export async function startProductServer({
  port,
  host = LOOPBACK_ADDRESS,
  ...files
}: ProductServerOptions): Promise<ProductServer> {
  const catalog = loadCatalog(files);
  const app = express()
    .use(
      cors({ allowedHeaders: ['User-Agent', 'X-User-Agent', 'Content-Type'] }),
    )
    .use('/clients/:clientId', createClientRouter(catalog))
    .get('/images/:code/:size.png', createImageHandler(catalog));

  const server = createServer(app).listen(port, host);
  await once(server, 'listening');

  const urlHost = host === '0.0.0.0' ? LOOPBACK_ADDRESS : host;
  return {
    url: `http://${urlHost}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
