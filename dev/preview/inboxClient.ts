import axios from 'axios';
import type { InboxMessage } from '../launcher/inbox';

/** Returns the local inbox's messages, oldest first. */
export async function fetchInboxMessages(
  previewUrl: string,
): Promise<InboxMessage[]> {
  return (await axios.get(`${previewUrl}/inbox`)).data;
}
