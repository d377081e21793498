import getPort from 'get-port';

export const LOOPBACK_HOST = '127.0.0.1';

export function findFreePort(host = LOOPBACK_HOST): Promise<number> {
  return getPort({ host });
}

export async function isPortFree(host: string, port: number): Promise<boolean> {
  return (await getPort({ host, port })) === port;
}

/** Returns the URL at which this machine reaches a server that is bound to `host`. */
export function getLocalUrl(host: string, port: number): string {
  return `http://${host === '0.0.0.0' ? LOOPBACK_HOST : host}:${port}`;
}
