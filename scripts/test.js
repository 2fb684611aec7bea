import { build } from './ready.js';
import { runSideBySide } from './steps.js';

// The browser tests build the web app themselves, while the other two suites run.
await build(['server', 'recipient']);
await runSideBySide(['npx vitest run', 'npm test --workspace apps/mobile', 'npm run test:e2e']);
