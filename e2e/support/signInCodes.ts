import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { fetchInboxMessages } from '../../dev/preview/inboxClient';

const lastReadCodes = new Map<string, string>();

/** Returns an address that no other test uses. All tests share one database. */
export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@labelight.test`;
}

/** Waits until the newest code sent to `email` differs from the last one returned for it. */
export async function waitForSignInCode(
  previewUrl: string,
  email: string,
): Promise<string> {
  const recipient = email.trim().toLowerCase();
  const lastReadCode = lastReadCodes.get(recipient) ?? '';

  async function fetchNewestCode(): Promise<string> {
    const messages = await fetchInboxMessages(previewUrl);
    return (
      messages.findLast(message => message.recipient === recipient)
        ?.signInCode ?? ''
    );
  }

  await expect
    .poll(fetchNewestCode, `No new sign-in code for ${recipient}`)
    .not.toBe(lastReadCode);
  const code = await fetchNewestCode();
  lastReadCodes.set(recipient, code);
  return code;
}
