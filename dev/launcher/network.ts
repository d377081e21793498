import { createServer } from 'node:net';
import getPort from 'get-port';

export const LOOPBACK_HOST = '127.0.0.1';

export function findFreePort(host = LOOPBACK_HOST): Promise<number> {
  return getPort({ host });
}

/** Rejects when `host` is not an address of this machine. */
export function isPortFree(host: string, port: number): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const server = createServer()
      .on('error', (error: NodeJS.ErrnoException) =>
        error.code === 'EADDRINUSE' ? resolve(false) : reject(error),
      )
      .listen(port, host, () => server.close(() => resolve(true)));
  });
}

/** Returns the URL at which this machine reaches a server that is bound to `host`. */
export function getLocalUrl(host: string, port: number): string {
  return `http://${host === '0.0.0.0' ? LOOPBACK_HOST : host}:${port}`;
}
