import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/** Asks again until the answer is truthy, and gives it. A rejection counts as "not yet". */
export async function until<T>(
  what: string,
  ask: () => T | Promise<T>,
  timeoutMs = 90_000,
): Promise<NonNullable<T>> {
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await sleep(25)) {
    const answer = await Promise.resolve()
      .then(ask)
      .catch(() => undefined);
    if (answer) return answer;
  }
  throw new Error(`Gave up waiting for ${what}.`);
}

export function scratchFolder() {
  const path = mkdtempSync(join(tmpdir(), 'sealpost-'));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}

export type Program = ReturnType<typeof startProgram>;

/** A child process whose output is kept, and which does not outlive this one. */
export function startProgram(
  command: string,
  args: string[],
  { waitsForInput, ...options }: SpawnOptions & { waitsForInput?: boolean } = {},
) {
  const child = spawn(command, args, { ...options, stdio: 'pipe' });
  if (!waitsForInput) child.stdin.end();
  const chunks: string[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => chunks.push(text));
  const abandon = () => child.kill('SIGKILL');
  process.setMaxListeners(0).once('exit', abandon);
  const exited = once(child, 'close').then(([code]): number | null => {
    process.off('exit', abandon);
    return code;
  });
  const output = () => chunks.join('');
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;

  return {
    pid: child.pid,
    output,
    exited,
    input: child.stdin,
    hasExited,
    /** Waits for `isReady`, and fails with the program's own words if it ends first. */
    async ready(isReady: () => unknown): Promise<void> {
      await until(`${command} to start`, async () => hasExited() || (await isReady()));
      if (hasExited()) throw new Error(`${command} ended as it started:\n${output()}`);
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export async function runProgram(command: string, args: string[], options?: SpawnOptions) {
  const program = startProgram(command, args, options);
  return { code: await program.exited, output: program.output() };
}

export async function mustRun(command: string, args: string[], options?: SpawnOptions): Promise<string> {
  const { code, output } = await runProgram(command, args, options);
  if (code !== 0) throw new Error(`${command} ${args.join(' ')} failed:\n${output}`);
  return output;
}
