import type { ExecaError } from 'execa';

const MISSING_PACKAGES_PATTERN = /ModuleNotFoundError|Command not found/;

/** Returns one line that says how to repair the cause of a failed server command. */
export function describeServerProblem(error: unknown): string {
  const { code, message } = error as ExecaError & NodeJS.ErrnoException;
  if (code === 'ENOENT') {
    return 'Poetry is missing: install it, then run "poetry -C server install".';
  }
  if (MISSING_PACKAGES_PATTERN.test(message)) {
    return 'The server\'s packages are missing: run "poetry -C server install".';
  }
  // The message ends with the command's output, whose last line names the cause.
  return message.trimEnd().split('\n').at(-1) ?? message;
}
