import { runCommand } from './childProcess';
import { buildServerCommand } from './serverCommand';

const DEFAULT_DATABASE_URL = 'postgresql://localhost/labelight';

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the URL of `<development database>_<suffix>` on the same PostgreSQL server. */
export function getTestDatabaseUrl(suffix: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname += `_${suffix}`;
  return url.href;
}

/** Creates the database if it is missing and migrates it. `shouldReset` erases it first. */
export function prepareDatabase(
  databaseUrl: string,
  { shouldReset = false } = {},
): Promise<void> {
  const args = ['python', '-m', 'dev.prepare_database'];
  if (shouldReset) args.push('--reset');
  return runCommand(buildServerCommand(args, { databaseUrl }));
}
