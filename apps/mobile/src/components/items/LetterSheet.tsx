import { useState, type ReactNode } from 'react';
import { confirmDiscard, Sheet } from '@/components/kit';
import { useVault } from '@/hooks/useVault';
import { useDrafts } from '@/store/drafts';
import { uploads } from '@/store/items/uploads';
import { draftKeyOf } from './messageDrafts';
import { useCanAdd } from './useCanAdd';
import { useMessageForm } from './useMessageForm';

interface LetterSheetProps {
  /** Where the letter is being written. What is typed comes back only there. */
  place: string;
  title?: string;
  suggestedTitle?: string;
  /** Above the fields. */
  children?: ReactNode;
  /** Under the Save button, for as long as nothing has been typed. */
  otherAction?: ReactNode;
  onSaved: (itemId: string) => void;
  onClose: () => void;
}

export const hasLetterAt = (place: string) => useDrafts.getState()[draftKeyOf(place)] !== undefined;

/** Whether the sheet for a place is open. It reopens by itself if a lock cut the letter short. */
export function useWriting(place: string) {
  const canAdd = useCanAdd();
  const [writing, setWriting] = useState(() => hasLetterAt(place));
  return { writing, start: () => setWriting(canAdd()), stop: () => setWriting(false) };
}

/** Writes a new message in place. */
export function LetterSheet(props: LetterSheetProps) {
  const { place, title = 'New message', suggestedTitle = '', onSaved, onClose } = props;
  const vault = useVault();
  const form = useMessageForm(
    {
      draftKey: draftKeyOf(place),
      saved: { title: suggestedTitle, text: '' },
      focus: suggestedTitle ? 'text' : 'title',
    },
    (message) => uploads.addMessage(vault, message),
    (itemId) => {
      onSaved(itemId);
      onClose();
    },
  );
  async function close() {
    if (form.unsaved && !(await confirmDiscard())) return;
    form.discard();
    onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={close}
      footer={
        <>
          {form.saveButton}
          {!form.unsaved && props.otherAction}
        </>
      }
    >
      {props.children}
      {form.fields}
    </Sheet>
  );
}
