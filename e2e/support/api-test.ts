import { test as base } from 'vitest';
import { builtCommand, type Installation, newInstallation } from './installation';
import type { Owner } from './owner';
import { addFamily, type Family } from './verifiers';
import { startWorld, type World } from './world';

export { describe, expect } from 'vitest';

// Left alone, Node spends a third of a start optimising database code that a test ends too soon to gain from.
const OPTIMISE_LATE = '--wasm-tiering-budget=2000000000';

/** vitest's `test`, with a server of its own as `world` and, if asked for, an `owner` on it and their `family`. */
export const test = base.extend<{ world: World; owner: Owner; family: Family; site: Installation }>({
  world: async ({ onTestFinished }, provide) => {
    const world = await startWorld();
    onTestFinished(() => world.close());
    await provide(world);
  },
  // The real command, in a folder of its own. Nothing is started yet.
  site: async ({ onTestFinished }, provide) => {
    const site = await newInstallation({}, await builtCommand([OPTIMISE_LATE]));
    onTestFinished(() => site.close());
    await provide(site);
  },
  owner: async ({ world }, provide) => provide(await world.newOwner()),
  family: async ({ owner }, provide) => provide(await addFamily(owner)),
});
