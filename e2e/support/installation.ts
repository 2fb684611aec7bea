import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { freePort } from './free-port';
import { signUp, type OwnerOptions } from './owner';
import { mustRun, runProgram, scratchFolder, startProgram, type Program } from './programs';
import { startSmtpSink } from './smtp-sink';

export const root = fileURLToPath(new URL('../..', import.meta.url));

type Variables = Record<string, string>;

let building: Promise<unknown> | undefined;

async function builtCommand(): Promise<string[]> {
  await (building ??= mustRun(process.execPath, ['scripts/build.js', 'server'], { cwd: root }));
  return [process.execPath, join(root, 'apps/server/dist/sealpost.js')];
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
    newOwner: (options?: OwnerOptions) => signUp(url, smtp, options),
    async close() {
      await Promise.all(started.map((program) => program.stop('SIGKILL')));
      await smtp.stop();
      folder.remove();
    },
  };
}
