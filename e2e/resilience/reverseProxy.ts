import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { getLocalUrl, LOOPBACK_HOST } from '../../dev/launcher/network';

/** Serves the run's preview on a second origin, with another API and inbox. */
export async function startReverseProxy(
  apiUrl: string,
  inboxUrl: string,
): Promise<{ url: string; stop(): Promise<void> }> {
  const previewUrl = process.env.LABELIGHT_PREVIEW_URL;
  if (!previewUrl) throw new Error('LABELIGHT_PREVIEW_URL is not set');
  const proxy = createProxyMiddleware({
    router: ({ url = '' }) => {
      if (url.startsWith('/api/')) return apiUrl;
      return url === '/inbox' ? inboxUrl : previewUrl;
    },
    pathRewrite: { '^/api/': '/' },
    ws: true,
  });
  const server = express().use(proxy).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    url: getLocalUrl(LOOPBACK_HOST, (server.address() as AddressInfo).port),
    async stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
