import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import execa from 'execa';
import killProcessTree from 'tree-kill';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

const STARTUP_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 5_000;
const POLL_INTERVAL_MS = 100;
const RETAINED_LINE_COUNT = 30;

export interface Command {
  executable: string;
  args: string[];
  /** Added to this process's environment. */
  env?: NodeJS.ProcessEnv;
}

export interface RunningProcess {
  /** Resolves when the process has ended, to its exit status and last output lines. */
  exited: Promise<string>;
  /** Sends `signal` to the process and its descendants, and SIGKILL after a timeout. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export interface RunningServer extends RunningProcess {
  url: string;
}

export type OutputListener = (line: string) => void;

function spawnCommand(
  { executable, args, env }: Command,
  options?: execa.Options,
): execa.ExecaChildProcess {
  return execa(executable, args, {
    cwd: PROJECT_ROOT,
    preferLocal: true,
    stdin: 'ignore',
    all: true,
    env,
    ...options,
  });
}

/** Runs `command` to its end. Rejects with an `ExecaError` unless it exits with 0. */
export async function runCommand(command: Command): Promise<void> {
  await spawnCommand(command);
}

export function startProcess(
  command: Command,
  onOutput?: OutputListener,
): RunningProcess {
  const child = spawnCommand(command, { buffer: false, reject: false });
  let lastLines: string[] = [];
  if (child.all) {
    createInterface({ input: child.all }).on('line', line => {
      lastLines = [...lastLines, line].slice(-RETAINED_LINE_COUNT);
      onOutput?.(line);
    });
  }
  const exited = child.then(result =>
    [
      `"${result.command}" exited with ${result.signal ?? result.exitCode}`,
      ...lastLines,
    ].join('\n'),
  );

  function sendSignal(signal: NodeJS.Signals): void {
    const isRunning = child.exitCode === null && child.signalCode === null;
    if (child.pid && isRunning) killProcessTree(child.pid, signal);
  }

  return {
    exited,
    stop: async (signal = 'SIGTERM') => {
      sendSignal(signal);
      const timer = setTimeout(
        () => sendSignal('SIGKILL'),
        SHUTDOWN_TIMEOUT_MS,
      );
      await exited;
      clearTimeout(timer);
    },
  };
}

async function isResponding(url: string): Promise<boolean> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(5_000) });
    await response.arrayBuffer();
    return response.ok;
  } catch {
    return false;
  }
}

/** Starts `command` and resolves once `url` answers a GET of `healthPath` with a 2xx. */
export async function startServerProcess(
  command: Command,
  { url, healthPath }: { url: string; healthPath: string },
  onOutput?: OutputListener,
): Promise<RunningServer> {
  const server = startProcess(command, onOutput);
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  let hasExited = false;
  void server.exited.then(() => {
    hasExited = true;
  });

  while (!(await isResponding(url + healthPath))) {
    if (hasExited || Date.now() > deadline) {
      await server.stop();
      throw new Error(`No answer from ${url}: ${await server.exited}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { ...server, url };
}
