import { inboxMessageSchema, type InboxMessage } from '../../dev/backend/inboxMessage';
import { INBOX_URL } from '../../dev/backend/settings';

/**
 * `address` is an E.164 number or a lower-case e-mail address. The message is in the inbox by the
 * time that `requestCode` responds.
 */
export async function readLatestMessage(address: string): Promise<InboxMessage> {
  const response = await fetch(`${INBOX_URL}/messages/${encodeURIComponent(address)}`);
  if (!response.ok) throw new Error(`the inbox has no message for address ${address}`);
  return inboxMessageSchema.parse(await response.json());
}

export async function readLatestCode(address: string): Promise<string> {
  const { code } = await readLatestMessage(address);
  if (!code) throw new Error(`the latest message for address ${address} has no code`);
  return code;
}
