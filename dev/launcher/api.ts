import {
  startServerProcess,
  type OutputListener,
  type RunningServer,
} from './childProcess';
import { findFreePort, getLocalUrl, LOOPBACK_HOST } from './network';
import { buildServerCommand, type ServerSettings } from './serverCommand';

export interface ApiOptions extends ServerSettings {
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  onOutput?: OutputListener;
}

/** Starts one process of the development API and resolves once `GET /health` succeeds. */
export async function startApi(options: ApiOptions): Promise<RunningServer> {
  const host = options.host ?? LOOPBACK_HOST;
  const port = options.port ?? (await findFreePort(host));
  const command = buildServerCommand(
    [
      'uvicorn',
      'dev.main:app',
      `--host=${host}`,
      `--port=${port}`,
      '--log-level=warning',
    ],
    options,
  );
  return startServerProcess(
    command,
    { url: getLocalUrl(host, port), healthPath: '/health' },
    options.onOutput,
  );
}
