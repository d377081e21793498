import type { Command } from './childProcess';
import { LOOPBACK_HOST } from './network';

export interface ServerSettings {
  databaseUrl: string;
  /** The port of the local inbox. */
  smtpPort?: number;
  /** Further environment variables for the server. */
  env?: NodeJS.ProcessEnv;
}

/** Returns the command that runs `args` in the server's Poetry environment. */
export function buildServerCommand(
  args: string[],
  { databaseUrl, smtpPort, env }: ServerSettings,
): Command {
  return {
    executable: 'poetry',
    args: ['-C', 'server', 'run', ...args],
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: smtpPort?.toString(),
      SMTP_TLS: 'none',
      ...env,
    },
  };
}
