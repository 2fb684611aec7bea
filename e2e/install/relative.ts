// What a relative does by hand: answer a command's questions, and start what it wrote.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { programPath } from '../services/find';
import { startProgram, until } from '../support/programs';

/** A question's first words, and its answer. A function is called once the question has been put. */
export type Answers = [question: string, answer: string | (() => Promise<string>)][];

/** Ends the input after the last answer, as Ctrl+D would. */
export async function converse(command: string, args: string[], env: NodeJS.ProcessEnv, answers: Answers) {
  const program = startProgram(command, args, { env, waitsForInput: true });
  let read = 0;
  for (const [question, answer] of answers) {
    const prompt = () => /[^\n]*: $/.exec(program.output().slice(read))?.[0];
    const asked = await until(`“${question}”`, () => prompt() ?? (program.hasExited() && 'nothing'), 600_000);
    if (!asked || !asked.startsWith(question))
      throw new Error(`Expected “${question}”:\n${program.output()}`);
    read = program.output().length;
    program.input.write(`${typeof answer === 'string' ? answer : await answer()}\n`);
  }
  program.input.end();
  return { code: await program.exited, output: program.output() };
}

/** Runs what the unit file says to, as systemd would. */
export async function startUnit(folder: string, env: NodeJS.ProcessEnv) {
  const unit = readFileSync(join(folder, 'sealpost.service'), 'utf8');
  const words = (name: string) =>
    Array.from(
      new RegExp(`^${name}=(.*)`, 'm').exec(unit)?.[1]?.matchAll(/"([^"]*)"|\S+/g) ?? [],
      ([bare, quoted]) => quoted ?? bare,
    );
  const [program = '', ...args] = words('ExecStart');
  const own = Object.fromEntries(words('Environment').map((pair) => pair.split('=')));
  const server = startProgram(program, args, { cwd: '/', env: { ...env, ...own } });
  await server.ready(() => /^ {2}Sealpost .*http/m.test(server.output()));
  return server;
}

export async function startCaddy(folder: string, url: string) {
  const args = ['run', '--config', join(folder, 'Caddyfile')];
  const caddy = startProgram(await programPath('caddy', 'caddy'), args, {
    env: { HOME: join(folder, 'caddy') },
  });
  await caddy.ready(() => fetch(url));
  return caddy;
}
