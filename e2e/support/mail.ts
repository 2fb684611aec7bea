import { setTimeout as sleep } from 'node:timers/promises';

export interface ReadableMail {
  to: string;
  subject: string;
  text: string;
}

/** All mail accepted so far, oldest first. */
export type ReadMail = () => Promise<readonly ReadableMail[]>;

/** `r` is a delivery; the others are a verifier's link, "I'm alive", "stop mail", an event's hold and a check-in. */
export type LinkKind = 'r' | 'v' | 'alive' | 'stop' | 'hold' | 'here';

const WAIT_MS = 90_000;

export const linkIn = (mail: ReadableMail, kind: LinkKind = 'r') =>
  new RegExp(`https?://[^\\s/]+/${kind}/[\\w#-]+`).exec(mail.text)?.[0];

const codeIn = (mail: ReadableMail) => /^\s*(\d{3} ?\d{3})\s*$/m.exec(mail.text)?.[1]?.replace(' ', '');

/** Reads a mailbox as its owner would. */
export function inbox(readMail: ReadMail) {
  const mailTo = async (address: string) => (await readMail()).filter(({ to }) => to === address);
  const found = async (address: string, find: (mail: ReadableMail) => string | undefined) =>
    (await mailTo(address)).flatMap((mail) => find(mail) ?? []);

  async function newest(what: string, list: () => Promise<string[]>, after = 0): Promise<string> {
    for (const deadline = Date.now() + WAIT_MS; Date.now() < deadline; await sleep(20)) {
      const last = (await list()).slice(after).at(-1);
      if (last !== undefined) return last;
    }
    throw new Error(`No mail came with ${what}.`);
  }

  const linksTo = (address: string, kind: LinkKind = 'r') => found(address, (mail) => linkIn(mail, kind));

  return {
    mailTo,
    /** Every link of a kind so far, oldest first; reminders repeat a delivery's. */
    linksTo,
    /** The newest link of a kind, waiting for one if there is none yet. */
    linkTo: (address: string, kind: LinkKind = 'r') =>
      newest(`a link to ${address}`, () => linksTo(address, kind)),
    /** Does something that asks for a code, and gives the code that then arrives. */
    async codeAfter(address: string, ask: () => Promise<unknown>) {
      const before = (await found(address, codeIn)).length;
      await ask();
      return newest(`a code to ${address}`, () => found(address, codeIn), before);
    },
  };
}

export type Inbox = ReturnType<typeof inbox>;
