import { Button } from '@/components/kit';
import { EntryStep } from './EntryStep';
import { useWordsCheck, WORDS_CHECK_LEAD } from './useWordsCheck';

interface WordsCheckProps {
  words: string[];
  onBack: () => void;
  onPassed: () => Promise<void>;
}

export function WordsCheck({ words, onBack, onPassed }: WordsCheckProps) {
  const { fields, submit, busy } = useWordsCheck(words, onPassed);
  return (
    <EntryStep
      icon="checkmark-done-outline"
      title="Check your copy"
      lead={WORDS_CHECK_LEAD}
      onBack={onBack}
      footer={<Button label="Open my vault" busy={busy} onPress={submit} />}
    >
      {fields}
    </EntryStep>
  );
}
