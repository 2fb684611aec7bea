import { idSchema } from '@sealpost/contract';
import { newId } from '@sealpost/sealing';
import * as z from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { useDrafts } from '@/store/drafts';

// A draft's subject is the id of the message that is being edited, or the place where a new one is being written.
// A place in a package begins with the package's id and a full stop.

const PREFIX = 'message.';

export const draftSchema = z.object({
  title: z.string(),
  text: z.string(),
  /** For an edit, the message as it was when the draft began. Release 0.1.0 did not note it. */
  base: z.object({ versionId: z.string(), title: z.string() }).optional(),
  /** The owner left it. One that a lock or a restart cut short opens again by itself. */
  setAside: z.boolean().optional(),
});
export type MessageDraft = z.infer<typeof draftSchema>;

export const draftKeyOf = (subject: string) => PREFIX + subject;

export const isEdit = (subject: string) => idSchema.safeParse(subject).success;

/** The one place that a package's page, its editor and the wizard share, so that each finds what the others left. */
export const placeInPackage = (packageId: string) => `${packageId}.inside`;

export const isInPackage = (subject: string, packageId?: string) =>
  packageId ? subject.startsWith(`${packageId}.`) : subject.includes('.');

const draftIn = (drafts: Record<string, unknown>, subject: string) =>
  draftSchema.optional().safeParse(drafts[draftKeyOf(subject)]).data;

export const draftOf = (subject: string) => draftIn(useDrafts.getState(), subject);

export const useHasDraft = (subject: string) =>
  useDrafts((drafts) => drafts[draftKeyOf(subject)] !== undefined);

/** What to call a draft in a list. */
export const useDraftName = (subject: string) =>
  useDrafts((drafts) => {
    const { title = '', text = '' } = draftIn(drafts, subject) ?? {};
    return title.trim() || /\S.{0,79}/u.exec(text)?.[0] || 'A message';
  });

export const useDraftSubjects = () =>
  useDrafts(
    useShallow((drafts) =>
      Object.keys(drafts)
        .filter((key) => key.startsWith(PREFIX) && drafts[key] !== undefined)
        .map((key) => key.slice(PREFIX.length)),
    ),
  );

export function wasCutShort(place: string) {
  const draft = draftOf(place);
  return draft !== undefined && !draft.setAside;
}

/** With `vacating`, the draft gets a place of its own, and the next letter begun at this one starts blank. */
export function setAside(subject: string, { vacating = false } = {}) {
  const draft = draftOf(subject);
  if (!draft) return;
  useDrafts.setState({
    [draftKeyOf(subject)]: undefined,
    [draftKeyOf(vacating ? `draft-${newId()}` : subject)]: { ...draft, setAside: true },
  });
}
