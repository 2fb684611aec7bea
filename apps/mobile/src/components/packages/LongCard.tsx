import { useState, type ReactNode } from 'react';
import { Button, Card } from '@/components/kit';

const FIRST_ROWS = 6;
const MORE_ROWS = 25;

interface LongCardProps<Entry> {
  entries: readonly Entry[];
  renderRow: (entry: Entry, index: number) => ReactNode;
  /** A last row that is always shown. */
  children?: ReactNode;
}

/** A card of rows that draws the first few, since a package can hold a thousand items or people. */
export function LongCard<Entry>({ entries, renderRow, children }: LongCardProps<Entry>) {
  const [shown, setShown] = useState(FIRST_ROWS);
  const hidden = entries.length - shown;
  return (
    <Card rows>
      {entries.slice(0, shown).map(renderRow)}
      {hidden > 0 && (
        <Button
          variant="text"
          compact
          label={hidden > MORE_ROWS ? `Show ${MORE_ROWS} more of ${hidden}` : `Show ${hidden} more`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
      {children}
    </Card>
  );
}
