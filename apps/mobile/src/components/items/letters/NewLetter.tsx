import { useState } from 'react';
import { FullScreen } from '@/components/kit';
import { useVault } from '@/hooks/useVault';
import { uploads } from '@/store/items/uploads';
import { useCanAdd } from '../useCanAdd';
import { useHasDraft, wasCutShort } from './drafts';
import { LetterEditor, type LetterEditorProps } from './LetterEditor';

interface NewLetterProps extends Pick<
  LetterEditorProps<string>,
  'vacating' | 'prompt' | 'children' | 'otherAction'
> {
  /** Where the letter is being written. No other place's letter starts with what is typed here. */
  place: string;
  heading?: string;
  suggestedTitle?: string;
  onSaved: (itemId: string) => void;
  onClose: () => void;
}

/** Whether a place's letter is open. It reopens by itself if a lock cut it short. */
export function useWriting(place: string) {
  const canAdd = useCanAdd();
  const hasDraft = useHasDraft(place);
  const [writing, setWriting] = useState(() => wasCutShort(place));
  return { writing, hasDraft, start: () => setWriting(hasDraft || canAdd()), stop: () => setWriting(false) };
}

/** Writes a new message over the screen that will take it. */
export function NewLetter(props: NewLetterProps) {
  const { place, heading = 'New message', suggestedTitle = '', onSaved, onClose, ...editor } = props;
  const vault = useVault();
  return (
    <LetterEditor
      {...editor}
      Page={FullScreen}
      heading={heading}
      subject={place}
      saved={{ title: suggestedTitle, text: '' }}
      store={(message) => uploads.addMessage(vault, message)}
      onSaved={(itemId) => {
        onSaved(itemId);
        onClose();
      }}
      onLeave={onClose}
    />
  );
}
