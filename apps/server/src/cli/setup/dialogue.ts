import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { OperatorError } from '../../platform/operator-error';

class Ended extends OperatorError {}

interface Asking {
  /** What Enter alone gives. */
  usual?: string;
  /** Then Enter gives nothing where there is no `usual`, and “none” always does. */
  optional?: boolean;
  secret?: boolean;
}

export type Dialogue = Parameters<Parameters<typeof withDialogue>[0]>[0];

/** Questions at the terminal. Answers may as well be piped in, one a line. */
export async function withDialogue<T>(
  work: (dialogue: {
    ask(question: string, how?: Asking): Promise<string>;
    /** Says why a step failed, and takes it again. */
    insist<Result>(step: () => Promise<Result>): Promise<Result>;
  }) => Promise<T>,
): Promise<T> {
  let isMuted = false;
  const output = new Writable({
    write(chunk, _encoding, done) {
      if (!isMuted) process.stdout.write(chunk);
      done();
    },
  });
  const terminal = createInterface({
    input: process.stdin,
    output,
    terminal: process.stdin.isTTY,
    historySize: 0,
  });
  const lines = terminal[Symbol.asyncIterator]();
  let isOpen = true;
  terminal.on('close', () => (isOpen = false));

  async function ask(question: string, how: Asking = {}): Promise<string> {
    const { usual, optional, secret } = how;
    const prompt = `${question}${usual ? ` [${secret ? 'as before' : usual}]` : ''}: `;
    terminal.setPrompt(prompt);
    if (isOpen) terminal.prompt();
    isMuted = secret ?? false;
    const { value, done } = await lines.next();
    if (isMuted || !process.stdin.isTTY) console.log();
    isMuted = false;
    if (done) throw new Ended('Stopped, with nothing changed.');
    const answer = value.trim() || usual || '';
    if (optional) return answer.toLowerCase() === 'none' ? '' : answer;
    return answer || ask(question, how);
  }

  async function insist<Result>(step: () => Promise<Result>): Promise<Result> {
    try {
      return await step();
    } catch (error) {
      if (error instanceof Ended || !(error instanceof Error)) throw error;
      console.log(`\nThat did not work. ${error.message}\nTry again, or press Ctrl+C to stop.\n`);
      return insist(step);
    }
  }
  return work({ ask, insist }).finally(() => terminal.close());
}
