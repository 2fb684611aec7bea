import { fireEvent, screen } from '@testing-library/react-native';

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const wordsOnScreen = async (): Promise<string[]> =>
  (await screen.findAllByTestId('recovery-word')).map(({ props }) => props.children);

/** Answers the check of the recovery words, as a keyboard with capitals and autocomplete would. */
export async function typeWordsBack(words: string[]) {
  for (const field of await screen.findAllByLabelText(/^Word \d+$/))
    fireEvent.changeText(field, `${words[field.props['aria-label'].slice(5) - 1].toUpperCase()} `);
}
