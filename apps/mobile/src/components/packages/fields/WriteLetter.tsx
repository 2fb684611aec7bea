import { NewLetter, useWriting } from '@/components/items';
import { Row } from '@/components/kit';

interface WriteLetterProps {
  /** Tells this list from every other, so that a letter which a lock cut short cannot go to someone else. */
  place: string;
  label?: string;
  onSaved: (itemId: string) => void;
}

/** The row of a list of items that writes a new one straight into it. */
export function WriteLetter({ place, label = 'Write a letter', onSaved }: WriteLetterProps) {
  const { writing, hasDraft, start, stop } = useWriting(place);
  return (
    <>
      {hasDraft ? (
        <Row
          icon="create-outline"
          tone="warning"
          title="Finish your letter"
          subtitle="It is a draft, and not inside yet"
          onPress={start}
        />
      ) : (
        <Row icon="create-outline" title={label} onPress={start} />
      )}
      {writing && <NewLetter place={place} onSaved={onSaved} onClose={stop} />}
    </>
  );
}
