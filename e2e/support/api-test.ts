import { test as base } from 'vitest';
import type { Installation } from './installation';
import type { Owner } from './owner';
import { newQuickInstallation } from './quick-installation';
import { addFamily, type Family } from './verifiers';
import { startWorld, type World } from './world';

export { describe, expect } from 'vitest';

/** vitest's `test`, with a server of its own as `world` and, if asked for, an `owner` on it and their `family`. */
export const test = base.extend<{ world: World; owner: Owner; family: Family; site: Installation }>({
  world: async ({ onTestFinished }, provide) => {
    const world = await startWorld();
    onTestFinished(() => world.close());
    await provide(world);
  },
  // The real command, in a folder of its own. Nothing is started yet.
  site: async ({ onTestFinished }, provide) => {
    const site = await newQuickInstallation();
    onTestFinished(() => site.close());
    await provide(site);
  },
  owner: async ({ world }, provide) => provide(await world.newOwner()),
  family: async ({ owner }, provide) => provide(await addFamily(owner)),
});
