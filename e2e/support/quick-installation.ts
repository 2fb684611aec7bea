import { writeEmptyCluster } from '@sealpost/server/testing/stores';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { builtCommand, newInstallation, type Installation } from './installation';

// Left alone, Node spends a third of a start optimising database code that a test ends too soon to gain from.
const OPTIMISE_LATE = '--wasm-tiering-budget=2000000000';

/** An installation whose processes start in half the time. The install tests show a first start with no such help. */
export async function newQuickInstallation(): Promise<Installation> {
  const site = await newInstallation({}, await builtCommand([OPTIMISE_LATE]));
  return {
    ...site,
    async serve(more = {}, under) {
      const isFirstStart = readdirSync(site.folder).length === 0;
      if (isFirstStart && !more.DATA_DIR && !more.DATABASE_URL)
        await writeEmptyCluster(join(site.dataDir, 'database'));
      return site.serve(more, under);
    },
  };
}
