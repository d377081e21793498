import {
  runCommand,
  startServerProcess,
  type Command,
  type OutputListener,
  type RunningServer,
} from './childProcess';
import { getLocalUrl } from './network';

export interface PreviewOptions {
  host: string;
  port: number;
  /** `null` runs the app local-only. A build always has an API. */
  apiUrl: string | null;
  inboxUrl: string;
  productServerUrl: string;
  /** Serves this output of `buildPreview` instead of the sources. */
  buildDirectory?: string;
  usesLiveDatabases?: boolean;
  onOutput?: OutputListener;
}

function buildViteCommand(args: string[], env?: NodeJS.ProcessEnv): Command {
  return {
    executable: 'vite',
    args: [...args, '--config=dev/preview/vite.config.mts', '--logLevel=error'],
    env,
  };
}

export function buildPreview(buildDirectory: string): Promise<void> {
  return runCommand(
    buildViteCommand(['build', `--outDir=${buildDirectory}`], {
      NODE_ENV: 'production',
    }),
  );
}

/** Starts Vite with a proxy to the API, the inbox and the product server. */
export function startPreview(options: PreviewOptions): Promise<RunningServer> {
  const { host, port, apiUrl, buildDirectory } = options;
  const command = buildViteCommand(
    [
      ...(buildDirectory ? ['preview', `--outDir=${buildDirectory}`] : ['dev']),
      `--host=${host}`,
      `--port=${port}`,
      '--strictPort',
    ],
    {
      PREVIEW_API_URL: apiUrl ?? '',
      PREVIEW_INBOX_URL: options.inboxUrl,
      PREVIEW_PRODUCT_SERVER_URL: options.productServerUrl,
      VITE_LOCAL_ONLY: apiUrl ? '' : '1',
      VITE_LIVE_DATABASES: options.usesLiveDatabases ? '1' : '',
    },
  );
  return startServerProcess(
    command,
    { url: getLocalUrl(host, port), healthPath: '/' },
    options.onOutput,
  );
}
