import { availableParallelism } from 'node:os';
import { PassThrough } from 'node:stream';
import { exitOf, launch } from './run.js';

export const cores = availableParallelism();
const LAST_LINES = 60;

// Compilers make much short-lived garbage, and spend less on collecting it when they are given more room.
const env = { NODE_OPTIONS: process.env.NODE_OPTIONS ?? '--max-semi-space-size=64' };

async function runStep(step) {
  const began = Date.now();
  const child = launch(`${step.command} 2>&1`, [], {
    env,
    shell: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout.pipe(step.output);
  step.passed = (await exitOf(child)) === 0;
  step.seconds = Math.round((Date.now() - began) / 1000);
}

/**
 * Runs shell commands side by side, beginning them in order, and fails this process once all have ended if any
 * failed. Their output is shown whole and in the same order: one as it comes, while the later ones are kept.
 */
export async function runSideBySide(commands, atOnce = commands.length) {
  const steps = commands.map((command) => ({
    command,
    chunks: [],
    output: new PassThrough({ highWaterMark: 2 ** 30 }),
  }));
  const waiting = [...steps];
  const lanes = Array.from({ length: atOnce }, async () => {
    while (waiting.length > 0) await runStep(waiting.shift());
  });
  for (const step of steps) {
    console.log(`\n━━ ${step.command}`);
    for await (const chunk of step.output) {
      process.stdout.write(chunk);
      step.chunks.push(chunk);
    }
  }
  await Promise.all(lanes);

  // A log that is cut short keeps its end, so that is where a failure must be.
  for (const { command, chunks } of steps.filter(({ passed }) => !passed)) {
    const lines = Buffer.concat(chunks).toString().trimEnd().split('\n');
    console.log(`\n━━ How it ended: ${command}\n${lines.slice(-LAST_LINES).join('\n')}`);
  }

  console.log();
  for (const { command, passed, seconds } of steps) {
    console.log(`${passed ? 'passed' : 'FAILED'} ${String(seconds).padStart(4)} s  ${command}`);
  }
  // Not `process.exit`, which would drop output that is still on its way down a pipe.
  if (!steps.every(({ passed }) => passed)) process.exitCode = 1;
}
