import { idSchema } from '@sealpost/contract';
import * as z from 'zod';

const PREFIX = 'message.';

export const draftSchema = z.object({
  title: z.string(),
  text: z.string(),
  /** For an edit, the message as it was when the draft began. Release 0.1.0 did not note it. */
  base: z.object({ versionId: z.string(), title: z.string() }).optional(),
});
export type MessageDraft = z.infer<typeof draftSchema>;

/** Takes the id of the message that is being edited, or the place where a new one is being written. */
export const draftKeyOf = (subject: string) => PREFIX + subject;

export const editedItemIds = (drafts: Record<string, unknown>) =>
  Object.keys(drafts)
    .filter((key) => key.startsWith(PREFIX) && drafts[key] !== undefined)
    .map((key) => key.slice(PREFIX.length))
    .filter((subject) => idSchema.safeParse(subject).success);
