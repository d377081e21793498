import { startTestStack } from './testStack';

/** Starts the stack unless LABELIGHT_PREVIEW_URL names a running preview. Returns the teardown. */
export default async function setUpTestStack(): Promise<
  (() => Promise<void>) | undefined
> {
  if (process.env.LABELIGHT_PREVIEW_URL) return undefined;
  const stack = await startTestStack({ databaseSuffix: 'browser_test' });
  process.env.LABELIGHT_PREVIEW_URL = stack.url;
  return stack.stop;
}
