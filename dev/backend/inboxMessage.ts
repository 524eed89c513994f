import { z } from 'zod';

export const inboxMessageSchema = z.object({
  channel: z.enum(['sms', 'email']),
  address: z.string(),
  text: z.string(),
  /** The sign-in code in `text`. */
  code: z.string().optional(),
  subject: z.string().optional(),
  html: z.string().optional(),
});

export type InboxMessage = z.infer<typeof inboxMessageSchema>;
