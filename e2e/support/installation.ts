import { allOf, dateCondition, nowCondition } from '@sealpost/conditions';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { freePort } from './free-port';
import { signUp, type Owner, type OwnerOptions } from './owner';
import { mustRun, runProgram, scratchFolder, startProgram, type Program } from './programs';
import { openAs } from './recipient';
import { startSmtpSink } from './smtp-sink';

export const root = fileURLToPath(new URL('../..', import.meta.url));

type Variables = Record<string, string>;

let building: Promise<unknown> | undefined;

export async function builtCommand(nodeOptions: string[] = []): Promise<string[]> {
  await (building ??= mustRun(process.execPath, ['scripts/build.js', 'server'], { cwd: root }));
  return [process.execPath, ...nodeOptions, join(root, 'apps/server/dist/sealpost.js')];
}

/** The first whole minute that is at least this far off. Conditions are set to the minute. */
export const minuteAfter = (milliseconds: number) => Math.ceil((Date.now() + milliseconds) / 60_000) * 60_000;

export function treeDueAt(moment: number) {
  const iso = new Date(moment).toISOString();
  return allOf(dateCondition({ date: iso.slice(0, 10), time: iso.slice(11, 16), timeZone: 'UTC' }));
}

const photo = new Uint8Array(readFileSync(new URL('lake.jpg', import.meta.url)));

/** What `sendLetterAndPhoto` sends, in the shape that opening it gives. */
export const LETTER_AND_PHOTO = [{ text: 'With all my love.' }, { fileName: 'lake.jpg', bytes: photo }];

/** The main job's first half. Gives the recipient's address. */
export async function sendLetterAndPhoto(
  owner: Owner,
  conditionTree = allOf(nowCondition()),
): Promise<string> {
  const ana = await owner.addPerson('Ana');
  const items = [await owner.addMessage(), await owner.addFile('lake.jpg', photo, 'image/jpeg')];
  await owner.activatePackage({ conditionTree, recipientIds: [ana.id], itemIds: items.map(({ id }) => id) });
  return ana.email ?? '';
}

export type Installation = Awaited<ReturnType<typeof newInstallation>>;

/** The `sealpost` command as an operator has it: real processes, real clock, a folder of its own and a mail server. */
export async function newInstallation(settings: Variables = {}, command?: string[]) {
  const sealpost = command ?? (await builtCommand());
  const folder = scratchFolder();
  const smtp = await startSmtpSink();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const dataDir = join(folder.path, 'data');
  const keysDir = join(folder.path, 'keys');
  const env = {
    PORT: String(port),
    PUBLIC_URL: url,
    DATA_DIR: dataDir,
    KEYS_DIR: keysDir,
    SMTP_URL: smtp.url,
    ...settings,
  };
  const optionsWith = (more?: Variables) => ({
    cwd: folder.path,
    env: { PATH: process.env.PATH, ...env, ...more },
  });
  const started: Program[] = [];

  /** `under` is a command that runs the rest, such as a shell that first sets a limit. */
  function launch(args: string[], more?: Variables, under: string[] = []): Program {
    const [program = '', ...rest] = [...under, ...sealpost, ...args];
    const launched = startProgram(program, rest, optionsWith(more));
    started.push(launched);
    return launched;
  }

  async function start(args: string[], more?: Variables, under?: string[]): Promise<Program> {
    const program = launch(args, more, under);
    await program.ready(() => /^ {2}Sealpost .*http/m.test(program.output()));
    return program;
  }

  return {
    url,
    folder: folder.path,
    dataDir,
    keysDir,
    smtp,
    launch,
    start,
    serve: (more?: Variables, under?: string[]) => start(['serve'], more, under),
    run: (args: string[], more?: Variables) =>
      runProgram(sealpost[0] ?? '', [...sealpost.slice(1), ...args], optionsWith(more)),
    mustRun: (args: string[], more?: Variables) =>
      mustRun(sealpost[0] ?? '', [...sealpost.slice(1), ...args], optionsWith(more)),
    newOwner: (options?: OwnerOptions) => signUp(url, smtp, options),
    /** Waits for a link to the address, and gives the items that it opens. */
    receive: async (address: string) => (await openAs(smtp, address, await smtp.linkTo(address))).items,
    async close() {
      await Promise.all(started.map((program) => program.stop('SIGKILL')));
      await smtp.stop();
      folder.remove();
    },
  };
}
