import { startApi } from './launcher/api';
import {
  startProcess,
  type Command,
  type OutputListener,
  type RunningProcess,
} from './launcher/childProcess';
import {
  getDevelopmentDatabaseUrl,
  prepareDatabase,
} from './launcher/database';
import { startInbox } from './launcher/inbox';
import { findFreePort, isPortFree, LOOPBACK_HOST } from './launcher/network';
import { startPreview } from './launcher/preview';
import { startProductService } from './launcher/productService';
import { buildServerCommand } from './launcher/serverCommand';
import { describeServerProblem } from './launcher/serverProblem';
import { ServiceGroup } from './launcher/serviceGroup';

const PREVIEW_PORT = 5173;
const API_PORT = 8000;
const METRO_PORT = 8081;
const PARENT_POLL_INTERVAL_MS = 200;

const host = process.env.LABELIGHT_DEV_HOST || LOOPBACK_HOST;
const services = new ServiceGroup();

function printLine(line: string): void {
  if (!services.isStopping) console.log(line);
}

function createOutputPrinter(name: string): OutputListener {
  return line => {
    if (line.trim()) printLine(`[${name}] ${line}`);
  };
}

function reportExit(name: string, { exited }: RunningProcess): void {
  void exited.then(summary => printLine(`[${name}] ${summary}`));
}

/** Starts a process whose output is printed only if it exits by itself. */
async function startQuietProcess(
  name: string,
  command: Command,
): Promise<void> {
  reportExit(name, await services.startService(() => startProcess(command)));
}

async function startMetro(): Promise<void> {
  if (!(await isPortFree(host, METRO_PORT))) {
    printLine(
      `Port ${METRO_PORT} is in use: stop the program that uses it to run the app on a phone.`,
    );
    return;
  }
  await startQuietProcess('metro', {
    executable: 'react-native',
    args: [
      'start',
      `--host=${host}`,
      `--port=${METRO_PORT}`,
      '--no-interactive',
    ],
  });
}

/** Resolves to the API's URL. */
async function startServer(smtpPort: number): Promise<string> {
  if (!(await isPortFree(host, API_PORT))) {
    throw new Error(
      `Port ${API_PORT} is in use: stop the program that uses it.`,
    );
  }
  const settings = { databaseUrl: getDevelopmentDatabaseUrl(), smtpPort };
  await prepareDatabase(settings.databaseUrl);

  const onOutput = createOutputPrinter('api');
  const api = await services.startService(() =>
    startApi({ ...settings, host, port: API_PORT, onOutput }),
  );
  reportExit('api', api);
  for (const role of ['worker', 'beat']) {
    await startQuietProcess(
      `celery ${role}`,
      buildServerCommand(['celery', '-A', 'dev.worker', role], settings),
    );
  }
  return api.url;
}

async function startAll(): Promise<void> {
  const productServer = await services.startService(() =>
    startProductService(process.env.LABELIGHT_PRODUCTS_FILE || undefined),
  );
  const inbox = await services.startService(() =>
    startInbox(({ recipient, signInCode }) =>
      printLine(`Sign-in code for ${recipient}: ${signInCode}`),
    ),
  );
  const apiUrl = await startServer(inbox.smtpPort).catch(error => {
    printLine(`${describeServerProblem(error)} The app runs without accounts.`);
    return null;
  });

  let port = PREVIEW_PORT;
  if (!(await isPortFree(host, port))) {
    port = await findFreePort(host);
    printLine(
      `Port ${PREVIEW_PORT} is in use, so the preview uses port ${port}.`,
    );
  }
  const preview = await services.startService(() =>
    startPreview({
      host,
      port,
      apiUrl,
      inboxUrl: inbox.url,
      productServerUrl: productServer.url,
      usesLiveDatabases: process.env.LABELIGHT_LIVE_DATABASES === '1',
      onOutput: createOutputPrinter('preview'),
    }),
  );
  reportExit('preview', preview);
  await startMetro();
  printLine(`Labelight is running at ${preview.url} (Ctrl-C stops it)`);
}

async function stopAndExit(exitCode: number): Promise<void> {
  if (services.isStopping) return;
  await services.stopAll();
  process.exit(exitCode);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAndExit(0));
}

// npm forwards SIGTERM to the script's shell, and dash exits without forwarding it.
const parentProcessId = process.ppid;
setInterval(() => {
  if (process.ppid !== parentProcessId) void stopAndExit(0);
}, PARENT_POLL_INTERVAL_MS);

startAll().catch((error: Error) => {
  if (services.isStopping) return;
  console.error(error.message);
  return stopAndExit(1);
});
