import { ESLint } from 'eslint';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const RULE = 'import/no-restricted-paths';

const eslint = new ESLint({
  cwd: join(import.meta.dirname, '../../..'),
  // The other rules need the types of the whole server, which take long to load.
  ruleFilter: ({ ruleId }) => ruleId === RULE,
  overrideConfig: { languageOptions: { parserOptions: { projectService: false } } },
});

async function brokenRules(folder: string, code: string) {
  const [result] = await eslint.lintText(code, { filePath: join(import.meta.dirname, folder, 'new.ts') });
  return result.messages.map(({ ruleId }) => ruleId);
}

test.each([
  ['platform/http', "import { users } from '../../features/accounts/tables';"],
  ['platform/http', "import type { Owner } from '../../features/accounts/tables';"],
  ['platform/database', "import type { Context } from '../context';"],
  ['features/accounts', "export { items } from '../items/tables';"],
  ['features/items', "await import('../../workflows/features');"],
  ['workflows/packages', "import '../people/people';"],
  ['workflows/packages', "import '../../cli/server';"],
  ['workflows/packages', "import '../../courier/key-file';"],
  ['courier', "import '../features/accounts/tables';"],
])('the linter refuses in %s: %s', async (folder, code) => {
  expect(await brokenRules(folder, code)).toEqual([RULE]);
});

test.each([
  ['platform/http', "import '../context';"],
  ['features/items', "import '../accounts/tables';"],
  ['workflows/people', "import '../../features/packages/tables';"],
  ['courier', "import '../platform/log';"],
  ['cli', "import '../courier/key-file';"],
])('the linter allows in %s: %s', async (folder, code) => {
  expect(await brokenRules(folder, code)).toEqual([]);
});
